import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listCharacters } from '../transforms/characterSet';
import { listFontCharacters } from './fontCharacters';
import { listFontSubsets, parseUnicodeRange } from './fontSubsets';

const fontCharacters = listFontCharacters();

describe('listFontCharacters', () => {
  it.each([
    ['the dictionary characters', listCharacters()],
    ['components', [...'𠂇龶㐬']],
    ['radical forms and strokes', [...'⺮⻊⺌㇀㇆']],
    ['punctuation', [...'，。、“”‘’《》…—·']],
    ['ASCII and pinyin', [...' Az0~ǚ']],
  ])('includes %s', (_, characters) => {
    expect(characters.filter((character) => !fontCharacters.has(character))).toEqual([]);
  });

  it('lists only characters that the source font has', () => {
    const sourceCharacters = new Set(listFontSubsets().flatMap((subset) => subset.characters));
    expect([...fontCharacters].filter((character) => !sourceCharacters.has(character))).toEqual([]);
  });
});

describe('parseUnicodeRange', () => {
  it('parses single code points and ranges', () => {
    expect(parseUnicodeRange('U+41-43,U+2c317')).toEqual([...'ABC𬌗']);
  });

  it('includes both ends of any range', () => {
    const property = fc.property(fc.nat(0x30000), fc.nat(50), (first, span) => {
      const characters = parseUnicodeRange(`U+${first.toString(16)}-${(first + span).toString(16)}`);
      expect(characters).toHaveLength(span + 1);
      expect(characters.at(-1)).toBe(String.fromCodePoint(first + span));
    });
    fc.assert(property, { seed: 1 });
  });
});
