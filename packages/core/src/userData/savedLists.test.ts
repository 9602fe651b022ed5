import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MAX_WORD_LENGTH } from '../search/limits';
import { createDefaultUserData } from './defaults';
import {
  addHeadwords,
  createList,
  deleteList,
  findSavedLimitError,
  getHeadword,
  MAX_NAMED_LISTS,
  MAX_SAVED_ITEMS,
  removeHeadword,
  renameList,
  restoreItem,
} from './savedLists';

const NOW = new Date(0);
const DEFAULT_LISTS = createDefaultUserData(NOW).savedLists;
const DEFAULT_ID = DEFAULT_LISTS[0].id;

function starHeadwords(headwords) {
  return headwords.reduce((lists, headword) => addHeadwords(lists, DEFAULT_ID, [headword], NOW), DEFAULT_LISTS);
}

/** Fills every list with the longest names and words that are allowed. */
function createFullLists() {
  const words = Array.from({ length: MAX_SAVED_ITEMS / MAX_NAMED_LISTS }, (_, index) =>
    String.fromCodePoint(0x20000 + index).repeat(MAX_WORD_LENGTH),
  );
  const listIds = Array.from({ length: MAX_NAMED_LISTS }, () => crypto.randomUUID());
  return listIds.reduce(
    (lists, id) => addHeadwords(createList(lists, id, '𠳐'.repeat(30), NOW), id, words, NOW),
    DEFAULT_LISTS,
  );
}

it('puts the newest item first', () => {
  expect(starHeadwords(['山', '晴天'])[0].items.map(getHeadword)).toEqual(['晴天', '山']);
});

it('ignores a headword that the list already has', () => {
  expect(starHeadwords(['山', '水', '山'])).toEqual(starHeadwords(['山', '水']));
});

it('stores a character outside the BMP by its code point', () => {
  expect(starHeadwords(['𠳐'])[0].items[0].charId).toBe(0x20cd0);
});

it('does not rename the default list', () => {
  expect(renameList(DEFAULT_LISTS, DEFAULT_ID, 'Other')).toEqual(DEFAULT_LISTS);
});

it('does not delete the default list', () => {
  expect(deleteList(DEFAULT_LISTS, DEFAULT_ID)).toEqual(DEFAULT_LISTS);
});

it('restores a removed item at its former index', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(['山', '水', '木', '晴天', '𠳐'], { minLength: 1 }),
      fc.nat(),
      (headwords, choice) => {
        const lists = starHeadwords(headwords);
        const index = choice % headwords.length;
        const item = lists[0].items[index];
        expect(restoreItem(removeHeadword(lists, DEFAULT_ID, getHeadword(item)), DEFAULT_ID, item, index)).toEqual(
          lists,
        );
      },
    ),
  );
});

it('does not restore an item that was added again', () => {
  const lists = starHeadwords(['山']);
  expect(restoreItem(lists, DEFAULT_ID, lists[0].items[0], 0)).toEqual(lists);
});

it('accepts lists that are exactly at both limits', () => {
  expect(findSavedLimitError(createFullLists())).toBeNull();
});

it('reports one item too many', () => {
  expect(findSavedLimitError(addHeadwords(createFullLists(), DEFAULT_ID, ['山'], NOW))).toBe('tooManyItems');
});

it('reports one list too many', () => {
  expect(findSavedLimitError(createList(createFullLists(), 'id', 'name', NOW))).toBe('tooManyLists');
});

it('serialises the largest allowed lists to under 2 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(createFullLists()))).toBeLessThan(2_000_000);
});
