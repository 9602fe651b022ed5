import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createPlayerState, reducePlayerState } from './playerState';

const STROKE_COUNT = 3;
const actionTypes = fc.array(fc.constantFrom('play', 'pause', 'next', 'previous', 'restart', 'strokeFinished'), {
  size: 'medium',
});

function applyActions(...types) {
  return types.reduce((state, type) => reducePlayerState(state, { type }), createPlayerState(1, STROKE_COUNT));
}

it('starts the first stroke on play', () => {
  expect(applyActions('play')).toMatchObject({ mode: 'playing', currentStroke: 1 });
});

it('resumes the paused stroke', () => {
  expect(applyActions('play', 'strokeFinished', 'pause', 'play')).toMatchObject({ mode: 'playing', currentStroke: 2 });
});

it('ignores a stroke that finishes while paused', () => {
  expect(applyActions('play', 'pause', 'strokeFinished')).toMatchObject({ mode: 'paused', currentStroke: 1 });
});

it('plays on from the stroke after a step', () => {
  expect(applyActions('next', 'play').currentStroke).toBe(2);
});

it('plays from the start after stepping to the end', () => {
  expect(applyActions('next', 'next', 'next', 'play').currentStroke).toBe(1);
});

it('stops playing on a step', () => {
  expect(applyActions('play', 'next').mode).toBe('stepping');
});

it('keeps currentStroke between 0 and the stroke count', () => {
  fc.assert(
    fc.property(actionTypes, (types) => {
      expect([0, 1, 2, 3]).toContain(applyActions(...types).currentStroke);
    }),
  );
});

it('returns to the start state on restart', () => {
  fc.assert(
    fc.property(actionTypes, (types) => {
      expect(applyActions(...types, 'restart')).toMatchObject({ mode: 'idle', currentStroke: 0 });
    }),
  );
});

it('ends uninterrupted playback at done', () => {
  fc.assert(
    fc.property(actionTypes, (types) => {
      const state = applyActions(...types, 'play', ...Array(STROKE_COUNT).fill('strokeFinished'));
      expect(state).toMatchObject({ mode: 'done', currentStroke: STROKE_COUNT });
    }),
  );
});
