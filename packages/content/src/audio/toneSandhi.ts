import type { Syllable } from '@tiantian/core';

/**
 * Changes each third tone before another third tone to a second tone, so 3+3+3 becomes 2+2+3. A four-syllable word is
 * two pairs, and the change inside its second pair comes first: 岂有此理 becomes 2+3+2+3.
 */
export function applyThirdToneSandhi<Item extends Syllable>(syllables: readonly Item[]): Item[] {
  const startsThirdTonePair = (index: number): boolean =>
    syllables[index]?.tone === 3 && syllables[index + 1]?.tone === 3;
  return syllables.map((syllable, index) => {
    const precedesChangedPair = syllables.length === 4 && index === 1 && startsThirdTonePair(2);
    return startsThirdTonePair(index) && !precedesChangedPair ? { ...syllable, tone: 2 } : syllable;
  });
}
