import { isHanCharacter } from '@tiantian/core';

/** Lexicon text with its inline pinyin overrides separated out. */
export interface MarkedText {
  text: string;
  /** Syllables by index among the Han characters of `text`. */
  overrides: ReadonlyMap<number, string>;
}

const CHARACTER_WITH_OVERRIDE_PATTERN = /(\p{Script=Han})\(([\p{Script=Latin}\p{Mark}]+)\)|[^]/gu;

/** Parses text in which a character may be followed by its syllable in ASCII parentheses: "长(zhǎng)得快". */
export function parseMarkedText(source: string): MarkedText {
  const overrides = new Map<number, string>();
  let text = '';
  let hanIndex = 0;
  for (const [match, character = match, syllable] of source.matchAll(CHARACTER_WITH_OVERRIDE_PATTERN)) {
    if (syllable !== undefined) overrides.set(hanIndex, syllable.normalize('NFC'));
    if (isHanCharacter(character)) hanIndex += 1;
    text += character;
  }
  return { text, overrides };
}
