import { parseSyllable } from '@tiantian/core';

/** After these, 一 is an ordinal, a digit or the end of a word, and keeps its first tone. */
const ORDINAL_PREFIX_PATTERN = /[第初周零十百千万统唯之]/;
const ORDINAL_SUFFIX_PATTERN = /[一二三四五六七八九月号]/;

function getChangedTone(characters: readonly string[], syllables: readonly string[], index: number): string | null {
  const character = characters[index];
  const nextSyllable = syllables[index + 1];
  const precedesFourthTone = nextSyllable !== undefined && parseSyllable(nextSyllable).tone === 4;
  if (character === '不' && syllables[index] !== 'bu') return precedesFourthTone ? 'bú' : 'bù';
  if (character !== '一' || syllables[index] === 'yi') return null;
  const isOrdinal =
    ORDINAL_PREFIX_PATTERN.test(characters[index - 1] ?? '') ||
    ORDINAL_SUFFIX_PATTERN.test(characters[index + 1] ?? '');
  if (nextSyllable === undefined || isOrdinal) return 'yī';
  return precedesFourthTone || nextSyllable === 'ge' ? 'yí' : 'yì';
}

/** Gives 一 and 不 the tones that textbooks print. `characters` is a run without punctuation. */
export function applyToneChanges(characters: readonly string[], syllables: readonly string[]): string[] {
  return syllables.map((syllable, index) => getChangedTone(characters, syllables, index) ?? syllable);
}
