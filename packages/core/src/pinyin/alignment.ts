import { isHanCharacter } from '../text/han';
import { hasErhuaSuffix } from './syllable';

/** The per-character syllable of a 儿 that merges into the previous syllable. */
export const ERHUA_SUFFIX = 'r';

export interface AnnotatedCharacter {
  character: string;
  /** Empty for punctuation, and for a 儿 that merges into the previous syllable. */
  pinyin: string;
}

/** Joins one syllable per Han character into the stored form: ["yí", "huì", "r"] becomes "yí huìr". */
export function joinSyllables(syllables: readonly string[]): string {
  return syllables.map((syllable, index) => (index === 0 || syllable === ERHUA_SUFFIX ? '' : ' ') + syllable).join('');
}

/** Pairs each code point of `text` with its syllable in `pinyin`, which is in the form that `joinSyllables` returns. */
export function alignPinyin(text: string, pinyin: string): AnnotatedCharacter[] {
  const syllables = pinyin.split(' ').flatMap((syllable) => (hasErhuaSuffix(syllable) ? [syllable, ''] : [syllable]));
  let syllableIndex = 0;
  return [...text].map((character) => ({
    character,
    pinyin: isHanCharacter(character) ? (syllables[syllableIndex++] ?? '') : '',
  }));
}
