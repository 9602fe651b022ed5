import { expect, it } from '@jest/globals';
import { alignPinyin } from '@tiantian/core';

import { groupLineUnits } from './groupLineUnits';

function splitIntoUnits(text, pinyin) {
  return groupLineUnits(alignPinyin(text, pinyin)).map((unit) => unit.map(({ character }) => character).join(''));
}

it('keeps closing punctuation with the character before it', () => {
  expect(splitIntoUnits('好，人。”', 'hǎo rén')).toEqual(['好，', '人。”']);
});

it('keeps opening punctuation with the character after it', () => {
  expect(splitIntoUnits('同“《诗》”', 'tóng shī')).toEqual(['同', '“《诗》”']);
});

it('keeps 儿化 in one unit', () => {
  expect(splitIntoUnits('一点儿', 'yì diǎnr')).toEqual(['一', '点儿']);
});
