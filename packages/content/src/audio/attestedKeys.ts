import { NEUTRAL_TONE, parseSyllable } from '@tiantian/core';

import { loadCedict } from '../sources/cedict';
import { loadUnihanReadings } from '../sources/unihanReadings';
import { getClipKey, listSpokenSyllables, type SpokenSyllable } from './clipCatalog';

/** Lists the tones that `syllable` can have in a word: its own, the neutral tone, and the result of tone sandhi. */
function listSpokenForms(syllable: SpokenSyllable): SpokenSyllable[] {
  const sandhiForms: SpokenSyllable[] = syllable.tone === 3 ? [{ ...syllable, tone: 2 }] : [];
  return [syllable, { ...syllable, tone: NEUTRAL_TONE }, ...sandhiForms];
}

/**
 * Returns the clip keys that a reading or a word can need. Both speakers recorded all four tones of every syllable,
 * including those that no character has. Rhotacised syllables are those that occur in CC-CEDICT.
 */
export function listAttestedKeys(): Set<string> {
  const { kTGHZ2013, kXHC1983, kMandarin } = loadUnihanReadings();
  const entries = [...loadCedict().values()].flat();
  const readings = new Set([
    ...[kTGHZ2013, kXHC1983, kMandarin].flatMap((property) => [...property.values()].flat()),
    ...entries.flatMap((entry) => entry.syllables),
  ]);
  const syllables = [
    ...[...readings].map(parseSyllable).flatMap(listSpokenForms),
    ...entries.filter((entry) => entry.word.includes('儿')).flatMap((entry) => listSpokenSyllables(entry.syllables)),
  ];
  return new Set(syllables.map(getClipKey));
}
