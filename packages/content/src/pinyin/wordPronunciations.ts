import { countCodePoints, ERHUA_SUFFIX, NEUTRAL_TONE, parseSyllable } from '@tiantian/core';

import { loadCedict } from '../sources/cedict';
import { loadModernWords } from '../sources/modernWords';

const TONE_CHANGING_CHARACTERS = new Set(['一', '不']);

/** Returns whether `syllable`, as spoken in a word, is `reading` or its neutral-tone, 儿化 or 一/不 form. */
export function isFormOfReading(character: string, syllable: string, reading: string): boolean {
  if (syllable === reading) return true;
  if (syllable === ERHUA_SUFFIX) return character === '儿';
  const { plain, tone } = parseSyllable(syllable);
  return plain === parseSyllable(reading).plain && (tone === NEUTRAL_TONE || TONE_CHANGING_CHARACTERS.has(character));
}

/** Lists the pronunciations of `word` in the word sources, each with one syllable per character. */
export function listSourcePronunciations(word: string): string[][] {
  const cedictPronunciations = (loadCedict().get(word) ?? []).map((entry) => entry.syllables);
  const pronunciations = [...cedictPronunciations, loadModernWords().get(word) ?? []];
  return pronunciations.filter((syllables) => syllables.length === countCodePoints(word));
}
