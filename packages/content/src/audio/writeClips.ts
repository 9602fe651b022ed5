import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy } from '@tiantian/core';
import { createMp3Encoder } from 'wasm-media-encoders';

import { listAttestedKeys } from './attestedKeys';
import { type Clip, getClipPath, writeClipCatalog } from './clipCatalog';
import { type ClipSource, listClipSources } from './clipSources';
import { encodeMp3 } from './mp3';
import { listRecordings, loadRecordings } from './recordings';
import { readAudioCorrections, selectUtterances } from './selection';
import { renderClip } from './utterance';

/** Writes one MP3 file per source, then the catalog. Only the main clip of a key has no voice in its file name. */
export async function encodeClips(outputDirectory: string, sources: readonly ClipSource[]): Promise<void> {
  const encoder = await createMp3Encoder();
  const clips: Clip[] = [];
  for (const alternatives of groupBy(sources, (source) => source.key).values()) {
    for (const [index, { key, utterance, isDerived }] of alternatives.entries()) {
      const { name } = utterance.voice;
      const fileName = index === 0 ? `${key}.mp3` : `${key}_${name}.mp3`;
      const filePath = path.join(outputDirectory, getClipPath(fileName));
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, encodeMp3(encoder, renderClip(utterance)));
      clips.push({ key, fileName, voice: name, isDerived });
    }
  }
  writeClipCatalog(outputDirectory, clips);
}

/** Writes every clip and catalog.json to `outputDirectory`. docs/audio-and-font.md describes the method. */
export async function writeClips(outputDirectory: string): Promise<void> {
  const utterances = selectUtterances(await loadRecordings(listRecordings()), readAudioCorrections());
  await encodeClips(outputDirectory, listClipSources(utterances, listAttestedKeys()));
}
