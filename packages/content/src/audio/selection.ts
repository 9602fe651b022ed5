import { z } from 'zod';

import { assertNoProblems } from '../ContentError';
import { readDataFile } from '../sources/dataFile';
import { getClipKey } from './clipCatalog';
import { findDefect } from './defects';
import type { Utterance } from './utterance';

const CORRECTIONS_FILE = 'corrections/audio.yaml';

const reasonSchema = z.string().min(1);
const correctionsSchema = z.strictObject({
  recordings: z.record(z.string(), z.strictObject({ usable: z.boolean(), reason: reasonSchema })),
  substitutes: z.record(z.string(), z.strictObject({ source: z.string(), reason: reasonSchema })),
});

type AudioCorrections = z.infer<typeof correctionsSchema>;

export function readAudioCorrections(): AudioCorrections {
  return readDataFile(CORRECTIONS_FILE, correctionsSchema);
}

function getRecordingId({ voice, syllable }: Utterance): string {
  return `${voice.name}/${getClipKey(syllable)}`;
}

/** Returns the usable `utterances`, and a copy for each substitute. Throws if a correction changes nothing. */
export function selectUtterances(
  utterances: readonly Utterance[],
  { recordings, substitutes }: AudioCorrections,
): Utterance[] {
  const unusedEntries = new Set([...Object.keys(recordings), ...Object.keys(substitutes)]);
  const selected: Utterance[] = [];
  for (const utterance of utterances) {
    const recordingId = getRecordingId(utterance);
    const passesChecks = findDefect(utterance) === null;
    const isUsable = recordings[recordingId]?.usable ?? passesChecks;
    if (isUsable !== passesChecks) unusedEntries.delete(recordingId);
    if (isUsable) selected.push(utterance);
  }
  for (const [plain, { source }] of Object.entries(substitutes)) {
    if (selected.some(({ syllable }) => syllable.plain === plain)) continue;
    for (const utterance of selected.filter(({ syllable }) => syllable.plain === source)) {
      selected.push({ ...utterance, syllable: { plain, tone: utterance.syllable.tone } });
      unusedEntries.delete(plain);
    }
  }
  assertNoProblems([...unusedEntries].map((entry) => `${CORRECTIONS_FILE}: ${entry}: the correction changes nothing`));
  return selected;
}
