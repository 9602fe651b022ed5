import { groupBy, NEUTRAL_TONE, type Tone } from '@tiantian/core';

import { getClipKey } from './clipCatalog';
import { hasExpectedContour } from './defects';
import { deriveErhua } from './erhua';
import { deriveNeutralTone } from './neutralTone';
import type { Utterance } from './utterance';

/** What one clip is rendered from. */
export interface ClipSource {
  key: string;
  utterance: Utterance;
  isDerived: boolean;
}

/** The second tone needs the smallest change of pitch. The third is left out because its creak has no pitch periods. */
const NEUTRAL_SOURCE_TONES: readonly Tone[] = [2, 1, 4];

/** Derives the neutral tone of each syllable, in each voice that has no recording of it. */
function deriveMissingNeutralTones(utterances: readonly Utterance[]): Utterance[] {
  const groups = groupBy(utterances, ({ voice, syllable }) => `${voice.name} ${syllable.plain}`);
  return [...groups.values()].flatMap((group) => {
    const filterByTone = (tone: Tone): Utterance[] => group.filter(({ syllable }) => syllable.tone === tone);
    if (filterByTone(NEUTRAL_TONE).length > 0) return [];
    return NEUTRAL_SOURCE_TONES.flatMap(filterByTone).slice(0, 1).map(deriveNeutralTone);
  });
}

function deriveErhuaSources(utterances: readonly Utterance[], keys: ReadonlySet<string>): ClipSource[] {
  const erUtterances = utterances.filter(({ syllable }) => syllable.plain === 'er');
  return utterances.flatMap((base) => {
    const key = getClipKey({ ...base.syllable, hasErhua: true });
    const er = erUtterances.find(({ voice, syllable }) => voice === base.voice && syllable.tone === base.syllable.tone);
    if (er === undefined || !keys.has(key)) return [];
    const utterance = deriveErhua(base, er);
    return hasExpectedContour(utterance) ? [{ key, utterance, isDerived: true }] : [];
  });
}

/**
 * Returns the sources of `keys` in each voice. The first source of a key is its main clip: recordings precede derived
 * clips, and otherwise the order is that of `recorded`.
 */
export function listClipSources(recorded: readonly Utterance[], keys: ReadonlySet<string>): ClipSource[] {
  const neutral = deriveMissingNeutralTones(recorded);
  return [
    ...recorded.map((utterance) => ({ key: getClipKey(utterance.syllable), utterance, isDerived: false })),
    ...neutral.map((utterance) => ({ key: getClipKey(utterance.syllable), utterance, isDerived: true })),
    ...deriveErhuaSources([...recorded, ...neutral], keys),
  ].filter((source) => keys.has(source.key));
}
