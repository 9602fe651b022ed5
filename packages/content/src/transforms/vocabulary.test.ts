import { describe, expect, it } from 'vitest';

import { memoize } from '../memoize';
import { characterFileSchema, readLexicon, wordFileSchema } from '../sources/lexicon';
import { parseMarkedText } from '../sources/markedText';
import { collectVocabulary } from './vocabulary';

const loadVocabulary = memoize(() => collectVocabulary(readLexicon()));

function listPinyin(text: string) {
  return loadVocabulary()
    .words.filter((word) => word.text === text)
    .map((word) => word.pinyin);
}

function collectPinyin(characterFile: object, wordFile: object) {
  const { words } = collectVocabulary({
    characters: Object.entries(characterFileSchema.parse(characterFile)).map(([character, entry]) => ({
      fileName: 'characters.yaml',
      character,
      ...entry,
    })),
    words: Object.entries(wordFileSchema.parse(wordFile)).map(([word, entry]) => ({
      fileName: 'words.yaml',
      word: parseMarkedText(word),
      isIdiom: false,
      ...entry,
    })),
  });
  return words.map((word) => word.pinyin);
}

describe('the vocabulary of the lexicon', () => {
  describe.each([
    [
      'a neutral tone',
      { 桌子: 'zhuō zi', 衣服: 'yī fu', 蘑菇: 'mó gu', 名字: 'míng zi', 告诉: 'gào su', 石头: 'shí tou' },
    ],
    ['a full tone', { 太阳: 'tài yáng', 莲子: 'lián zǐ', 一个: 'yí gè', 熟悉: 'shú xī' }],
    ['a polyphone', { 爱好: 'ài hào', 中国: 'zhōng guó', 银行: 'yín háng', 出谋划策: 'chū móu huà cè' }],
    ['一', { 一定: 'yí dìng', 一起: 'yì qǐ', 第一: 'dì yī', 一心一意: 'yì xīn yí yì', 独一无二: 'dú yī wú èr' }],
    ['不', { 不错: 'bú cuò', 不同: 'bù tóng', 来不及: 'lái bu jí', 差不多: 'chà bu duō' }],
    ['儿', { 一会儿: 'yí huìr', 哪儿: 'nǎr', 女儿: 'nǚ ér', 托儿所: 'tuō ér suǒ' }],
    ['reduplication', { 妈妈: 'mā ma', 星星: 'xīng xing', 常常: 'cháng cháng', 看一看: 'kàn yi kàn' }],
  ])('words with %s', (_, expectedByWord) => {
    it.each(Object.entries(expectedByWord))('reads %s only as %s', (word, expected) => {
      expect(listPinyin(word)).toEqual([expected]);
    });
  });

  it.each([
    ['朝阳', ['cháo yáng', 'zhāo yáng']],
    ['大夫', ['dà fū', 'dài fu']],
    ['东西', ['dōng xi', 'dōng xī']],
  ])('has both pronunciations of %s', (word, expected) => {
    expect(listPinyin(word).sort()).toEqual(expected);
  });
});

describe('collectVocabulary', () => {
  it('applies an override to every mention of the word', () => {
    expect(collectPinyin({ 太: { tài: [['很大。', '太阳']] } }, { '太阳(yang)': null })).toEqual(['tài yang']);
  });

  it('applies the reading filed under one character to a mention under another', () => {
    const characterFile = { 稻: { dào: [['庄稼。', '种稻']] }, 种: { zhòng: [['栽。', '种稻']] } };
    expect(collectPinyin(characterFile, {})).toEqual(['zhòng dào']);
  });

  it('separates mentions that contradict each other', () => {
    expect(collectPinyin({}, { '播种(zhǒng)': null, '播种(zhòng)': null })).toEqual(['bō zhǒng', 'bō zhòng']);
  });

  it('composes a word that no source has from its parts', () => {
    expect(collectPinyin({}, { 一件衣服: null })).toEqual(['yí jiàn yī fu']);
  });
});
