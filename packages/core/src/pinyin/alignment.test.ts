import { expect, it } from 'vitest';

import { alignPinyin, joinSyllables } from './alignment';

function listAlignedSyllables(text, pinyin) {
  return alignPinyin(text, pinyin).map((annotated) => annotated.pinyin);
}

it('joins 儿化 to the previous syllable', () => {
  expect(joinSyllables(['yí', 'huì', 'r', 'jiàn'])).toBe('yí huìr jiàn');
});

it('gives a merged 儿 no syllable of its own', () => {
  expect(listAlignedSyllables('一会儿见', 'yí huìr jiàn')).toEqual(['yí', 'huìr', '', 'jiàn']);
});

it('skips punctuation', () => {
  expect(listAlignedSyllables('“好”，人。', 'hǎo rén')).toEqual(['', 'hǎo', '', '', 'rén', '']);
});

it('treats a character outside the BMP as one character', () => {
  expect(listAlignedSyllables('𠳐当', 'bāng dāng')).toEqual(['bāng', 'dāng']);
});
