import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDictationState, getWritingTimeMs, isListening, reduceDictationState } from './dictationState';

const ITEMS = ['晴', '眼睛'].map((headword) => ({ headword, pinyin: '', phrases: [] }));

/** A Han string stands for the action that toggles that headword. */
function applyActions(...names) {
  const actions = names.map((name) =>
    /^[a-z]/.test(name) ? { type: name } : { type: 'toggleMissed', headword: name },
  );
  return actions.reduce(reduceDictationState, createDictationState(ITEMS));
}

it('waits for writing after an item is spoken', () => {
  expect(applyActions('speechEnded')).toMatchObject({ status: 'waiting', itemIndex: 0 });
});

it('speaks the same item on repeat', () => {
  expect(applyActions('next', 'speechEnded', 'repeat')).toMatchObject({ status: 'speaking', itemIndex: 1 });
});

it('stays paused when speech ends', () => {
  expect(applyActions('pause', 'speechEnded').status).toBe('paused');
});

it('moves to marking after the last item', () => {
  expect(applyActions('next', 'next').status).toBe('marking');
});

it('unmarks an item that is toggled twice', () => {
  expect(applyActions('next', 'next', '晴', '眼睛', '晴').missedHeadwords).toEqual(['眼睛']);
});

it('retries only the missed items', () => {
  expect(applyActions('next', 'next', '眼睛', 'finishMarking', 'retryMissed')).toEqual(
    createDictationState([ITEMS[1]]),
  );
});

it('always has a current item while listening', () => {
  const names = fc.constantFrom('speechEnded', 'next', 'repeat', 'pause', 'finishMarking', 'retryMissed', '晴', '水');
  fc.assert(
    fc.property(fc.array(names, { size: 'medium' }), (actionNames) => {
      const state = applyActions(...actionNames);
      expect(state.items[isListening(state) ? state.itemIndex : 0]).toBeDefined();
    }),
  );
});

it('allows writing time for each character', () => {
  expect(getWritingTimeMs(ITEMS[1], 'normal')).toBe(2 * getWritingTimeMs(ITEMS[0], 'normal'));
});
