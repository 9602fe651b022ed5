import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseMarkedText } from './markedText';

it('indexes an override among the Han characters only', () => {
  expect(parseMarkedText('“草”长(zhǎng)高。')).toEqual({ text: '“草”长高。', overrides: new Map([[1, 'zhǎng']]) });
});

it('leaves full-width parentheses in the text', () => {
  expect(parseMarkedText('长（高）').text).toBe('长（高）');
});

it('recovers the text and every override', () => {
  const token = fc.tuple(fc.constantFrom('长', '𠳐', '的'), fc.constantFrom(undefined, 'zhǎng', 'lǜ', 'r'));
  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const { text, overrides } = parseMarkedText(
        tokens.map(([char, syllable]) => (syllable ? `${char}(${syllable})` : char)).join(''),
      );
      expect([...text].map((char, index) => [char, overrides.get(index)])).toEqual(tokens);
    }),
  );
});
