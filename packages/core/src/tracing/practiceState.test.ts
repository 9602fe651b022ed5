import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parsePolyline } from '../geometry/parsePolyline.fixture';
import { createPracticeState, reducePracticeState } from './practiceState';

const createDrawAction = (points) => ({ type: 'draw', stroke: parsePolyline(points) });
const FIRST = createDrawAction('120,420 900,450');
const SECOND = createDrawAction('500,820 510,-40');
const MISS = createDrawAction('0,0 200,200');
const HINT = { type: 'requestHint' };
const RESTART = { type: 'restart' };
const INITIAL_STATE = createPracticeState([FIRST.stroke, SECOND.stroke], 'trace');
const applyActions = (...actions) => actions.reduce(reducePracticeState, INITIAL_STATE);

describe('reducePracticeState', () => {
  it('advances after a correct stroke', () => {
    expect(applyActions(FIRST)).toMatchObject({ status: 'writing', strokeIndex: 1, verdict: 'correct' });
  });

  it('completes after the last stroke', () => {
    expect(applyActions(FIRST, SECOND)).toMatchObject({ status: 'complete', strokeIndex: 2, helpedStrokeIndexes: [] });
  });

  it('reports one miss without a demonstration', () => {
    expect(applyActions(SECOND)).toMatchObject({ strokeIndex: 0, verdict: 'wrongOrder', demonstrationCount: 0 });
  });

  it('demonstrates after the second miss and each further one', () => {
    expect(applyActions(MISS, MISS).demonstrationCount).toBe(1);
    expect(applyActions(MISS, MISS, MISS).demonstrationCount).toBe(2);
  });

  it('demonstrates on each hint request and each miss after one', () => {
    expect(applyActions(HINT, HINT, MISS).demonstrationCount).toBe(3);
  });

  it('counts misses and demonstrations per stroke', () => {
    expect(applyActions(MISS, MISS, FIRST, MISS).demonstrationCount).toBe(0);
  });

  it('lists each demonstrated stroke once', () => {
    expect(applyActions(MISS, FIRST, HINT, MISS, SECOND).helpedStrokeIndexes).toEqual([1]);
  });

  it.each([[[]], [parsePolyline('500,400')], [parsePolyline('500,400 508,395 503,410')]])(
    'ignores the tap %j',
    (stroke) => {
      expect(applyActions({ type: 'draw', stroke })).toBe(INITIAL_STATE);
    },
  );

  it('ignores strokes and hint requests after completion', () => {
    expect(applyActions(FIRST, SECOND, MISS, HINT)).toEqual(applyActions(FIRST, SECOND));
  });

  it('returns to the initial state on restart', () => {
    expect(applyActions(HINT, FIRST, SECOND, RESTART)).toEqual(INITIAL_STATE);
  });

  it('keeps its invariants under any sequence of actions', () => {
    const coordinate = fc.integer({ min: -200, max: 1200 });
    const drawAction = fc.array(fc.tuple(coordinate, coordinate)).map((stroke) => ({ type: 'draw', stroke }));
    const action = fc.oneof(fc.constantFrom(FIRST, SECOND, HINT, RESTART), drawAction);
    fc.assert(
      fc.property(fc.array(action, { size: 'medium' }), (actions) => {
        const { status, strokeIndex, demonstrationCount, helpedStrokeIndexes } = applyActions(...actions);
        expect(status).toBe(strokeIndex < 2 ? 'writing' : 'complete');
        expect(strokeIndex).toBeLessThanOrEqual(2);
        expect(helpedStrokeIndexes.includes(strokeIndex)).toBe(demonstrationCount > 0);
      }),
      { seed: 1 },
    );
  });
});
