import { alignPinyin, listHanCharacters } from '@tiantian/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseMarkedText } from '../sources/markedText';
import { annotateText } from './annotateText';
import { loadContextRules } from './contextRules';
import { getTextPinyin, loadLexiconDictionary } from './textPinyin';

function getPinyin(text: string, headword = '', headwordPinyin = '') {
  const syllables = headwordPinyin.split(' ');
  const filedReadings = [...headword].map((character, index) => ({ character, pinyin: syllables[index] ?? '' }));
  return getTextPinyin(parseMarkedText(text), filedReadings);
}

describe('getTextPinyin', () => {
  it.each([
    ['一个人', 'yí gè rén'],
    ['一棵树', 'yì kē shù'],
    ['第一次', 'dì yī cì'],
    ['十一天', 'shí yī tiān'],
    ['一年级', 'yī nián jí'],
    ['统一中国', 'tǒng yī zhōng guó'],
    ['同一个', 'tóng yí gè'],
    ['一、二、三', 'yī èr sān'],
    ['改一改', 'gǎi yi gǎi'],
    ['一步一步', 'yí bù yí bù'],
  ])('gives 一 its textbook tone in %s', (text, expected) => {
    expect(getPinyin(text)).toBe(expected);
  });

  it.each([
    ['不去', 'bú qù'],
    ['不高', 'bù gāo'],
    ['不，是我', 'bù shì wǒ'],
    ['能不能', 'néng bu néng'],
    ['一动不动', 'yí dòng bú dòng'],
    ['好得不得了', 'hǎo de bù dé liǎo'],
  ])('gives 不 its textbook tone in %s', (text, expected) => {
    expect(getPinyin(text)).toBe(expected);
  });

  it('reads a word as in its own entry', () => {
    expect(getPinyin('告诉我你的名字。')).toBe('gào su wǒ nǐ de míng zi');
  });

  it('joins 儿化 but not the syllable ér', () => {
    expect(getPinyin('女儿玩了一会儿。')).toBe('nǚ ér wán le yí huìr');
  });

  it('forms no rare word across a word boundary', () => {
    expect(getPinyin('水中的鱼都会游。')).toBe('shuǐ zhōng de yú dōu huì yóu');
  });

  it('prefers an override to every rule', () => {
    expect(getPinyin('路长(cháng)得很。')).toBe('lù cháng de hěn');
  });

  it('gives a quoted headword its filed reading', () => {
    expect(getPinyin('“好”是喜欢。', '好', 'hào')).toBe('hào shì xǐ huan');
  });

  it('keeps the particle in a definition of another reading of 的', () => {
    expect(getPinyin('箭靶的中心。', '的', 'dì')).toBe('jiàn bǎ de zhōng xīn');
  });

  it('selects the pronunciation of a word that has the filed reading', () => {
    expect(getPinyin('如“落下”。', '落', 'là')).toBe('rú là xià');
  });

  it('gives an earlier form of the headword the reading of the headword', () => {
    expect(getPinyin('古时写作“说”。', '悦', 'yuè')).toBe('gǔ shí xiě zuò yuè');
  });

  it("uses a word entry's pronunciation in its example sentence", () => {
    expect(getPinyin('房间朝阳。', '朝阳', 'cháo yáng')).toBe('fáng jiān cháo yáng');
  });

  it('returns a syllable for every Han character of any text', () => {
    const fragments = fc.constantFrom(...'一不地得长的，。“”𬀪國', '东西', '银行', '……');
    fc.assert(
      fc.property(fc.array(fragments), (parts) => {
        const text = `${parts.join('')}水`;
        expect(alignPinyin(text, getPinyin(text)).at(-1)?.pinyin).toBe('shuǐ');
      }),
      { seed: 1 },
    );
  });
});

describe('context rules', () => {
  const cases = Object.entries(loadContextRules()).flatMap(([word, rules]) =>
    rules.map(({ reading, example }) => ({ word, reading, example })),
  );

  it.each(cases)('read $word as $reading in $example', ({ word, reading, example }) => {
    const expected = reading.split(' ');
    const startIndex = listHanCharacters(example.slice(0, example.lastIndexOf(word))).length;
    const syllables = annotateText(example, [], loadLexiconDictionary());
    expect(syllables.slice(startIndex, startIndex + expected.length)).toEqual(expected);
  });
});
