import { expect, it } from 'vitest';

import { parseDataFile } from '../sources/dataFile';
import { characterFileSchema, wordFileSchema } from '../sources/lexicon';
import { parseMarkedText } from '../sources/markedText';
import { findLexiconProblems, findLexiconWarnings } from './lexicon';

const FILE_NAME = 'test.yaml';

function parseCharacters(yaml) {
  const entries = Object.entries(parseDataFile(FILE_NAME, yaml, characterFileSchema));
  return { characters: entries.map(([character, entry]) => ({ fileName: FILE_NAME, character, ...entry })), words: [] };
}

function parseWords(yaml) {
  const entries = Object.entries(parseDataFile(FILE_NAME, yaml, wordFileSchema));
  return {
    characters: [],
    words: entries.map(([word, entry]) => ({ fileName: FILE_NAME, word: parseMarkedText(word), ...entry })),
  };
}

function parseEntryWithSense(sense) {
  return parseCharacters(`好: { hǎo: [${sense}], hào: [喜欢。], etymology: [会意, 女 子, 本来指美。] }`);
}

it('accepts a complete entry', () => {
  expect(findLexiconProblems(parseEntryWithSense('[让人满意。, 好人 美好]'))).toEqual([]);
});

it('names the file and the entry of a problem', () => {
  expect(findLexiconProblems(parseEntryWithSense('让人满意'))[0]).toMatch(/^test\.yaml: 好: /);
});

it.each([
  ['an example word without the headword', '[让人满意。, 朋友]', 'does not contain the headword'],
  ['an example word with another reading', '[让人满意。, 爱好]', 'is read with "hào"'],
  ['a fifth example word', '[让人满意。, 好人 好事 美好 良好 好处]', 'expected at most 4'],
  ['a circular definition', '美好。', 'is circular'],
  ['Latin text', '就是good。', 'expected only Han characters'],
  ['a blocked term', '不是弱智。', 'blocked term'],
  ['an override that is not a reading', '让人(mao)满意。', 'not one of its readings'],
  ['a character that the font lacks', '同“𪜀”。', 'no glyph'],
])('rejects %s', (_, sense, expectedMessage) => {
  expect(findLexiconProblems(parseEntryWithSense(sense))).toContainEqual(expect.stringContaining(expectedMessage));
});

it.each([
  ['a reading that the character lacks', '鲈: { lú: [一种鱼。], mǎ: [一种马。] }', 'reading "mǎ" is not one of'],
  [
    'a standard reading without senses',
    '好: { hǎo: [让人满意。], etymology: [会意, ~, 本来指美。] }',
    '"hào" has no senses',
  ],
  ['a level-1 entry without an etymology', '水: { shuǐ: [一种液体。] }', 'requires an etymology'],
])('rejects %s', (_, yaml, expectedMessage) => {
  expect(findLexiconProblems(parseCharacters(yaml))).toEqual([expect.stringContaining(expectedMessage)]);
});

it.each([
  ['a misspelt idiom', '走头无路: 没有办法了。', 'is blocked'],
  ['an example without the word', '晴朗: [阳光很好。, 今天下雨。]', 'lacks the headword'],
  ['a word that is its own synonym', '晴朗: [阳光很好。, 天气晴朗。, 晴朗]', 'its own synonym'],
])('rejects %s', (_, yaml, expectedMessage) => {
  expect(findLexiconProblems(parseWords(yaml))).toEqual([expect.stringContaining(expectedMessage)]);
});

it('rejects a character that has two entries', () => {
  const { characters } = parseEntryWithSense('让人满意。');
  expect(findLexiconProblems({ characters: [...characters, ...characters], words: [] })).toEqual([
    expect.stringContaining('duplicates'),
  ]);
});

it('names the entry of a wrongly shaped record', () => {
  expect(() => parseCharacters('好: { hǎo: 让人满意。 }')).toThrow('test.yaml: 好.hǎo:');
});

it('reports an unknown word for review', () => {
  expect(findLexiconWarnings(parseEntryWithSense('[让人满意。, 好桌椅]'))).toEqual([expect.stringContaining('好桌椅')]);
});

it('reports a hard character in a level-1 definition for review', () => {
  expect(findLexiconWarnings(parseEntryWithSense('容貌姣丽。'))).toEqual([expect.stringContaining('姣')]);
});
