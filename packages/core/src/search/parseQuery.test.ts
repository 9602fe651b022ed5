import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MAX_QUERY_LENGTH } from './limits';
import { parseQuery } from './parseQuery';

const pinyinInput = fc.stringMatching(/^[a-z]{1,8}[1-5]?$/);

function toFullWidth(text) {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

it.each([
  ['capitals', (text) => text.toUpperCase()],
  ['full-width forms', toFullWidth],
  ['U+2006 between letters', (text) => [...text].join('\u2006')],
  ['zero-width characters', (text) => `\ufeff${[...text].join('\u200b')}`],
  ['surrounding space and punctuation', (text) => `\u3000“${text}”。\n`],
  ['school-book letter shapes', (text) => text.replaceAll('a', 'ɑ').replaceAll('g', 'ɡ')],
])('ignores %s in pinyin', (_, distort) => {
  fc.assert(
    fc.property(pinyinInput, (text) => {
      expect(parseQuery(distort(text))).toEqual(parseQuery(text));
    }),
  );
});

it('puts only pinyin letters in a search key', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(parseQuery(text).searchKey ?? 'a').toMatch(/^[a-züê]+$/);
    }),
  );
});

it('puts only Han characters and wildcards in a phrase', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      expect(parseQuery(`${prefix}水${suffix}`).phrases.join('')).toMatch(/^[水?]+$/);
    }),
  );
});

it('lists each Han character once, in order', () => {
  expect(parseQuery('妈妈，你好！').characters).toEqual(['妈', '你', '好']);
});

it.each([
  ['\u2f54', '水'],
  ['\u2ee2', '马'],
  ['\uf9f4', '林'],
])('reads the lookalike %s as %s', (input, expected) => {
  expect(parseQuery(input).characters).toEqual([expected]);
});

it.each(['画?点?', '画？点？', '画（ ）点（　）', '画__点__', '画 * 点 *', '画□点□'])(
  'reads the gaps in %s as wildcards',
  (input) => {
    expect(parseQuery(input).phrases).toEqual(['画?点?']);
  },
);

it.each(["xi'an", 'xi’an', 'xi an', 'xi1an'])('records the syllable boundary in %s', (input) => {
  expect(parseQuery(input).boundaries).toEqual([2]);
});

it.each(['123', 'hao7', '???', 'привет', '😀'])('rejects %s', (input) => {
  expect(parseQuery(input).kind).toBe('invalid');
});

it('treats white space as an empty query', () => {
  expect(parseQuery(' \u3000\n').kind).toBe('empty');
});

it('refuses input past the length limit', () => {
  expect(parseQuery('水'.repeat(MAX_QUERY_LENGTH + 1)).kind).toBe('tooLong');
});
