import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { NEUTRAL_TONE, type Syllable, type Tone } from '@tiantian/core';

import { getPackagePath } from '../paths';
import { createMp3Decoder, decodeMp3 } from './mp3';
import { analyseUtterance, cleanRecording, type Utterance } from './utterance';
import { type Voice, VOICES } from './voices';

/** A source file, which may be unusable. */
export interface Recording {
  syllable: Syllable;
  voice: Voice;
  filePath: string;
}

function listVoiceRecordings(voice: Voice): Recording[] {
  const directory = getPackagePath(voice.directory);
  return readdirSync(directory)
    .sort()
    .flatMap((fileName) => {
      const [, letters, toneNumber = NEUTRAL_TONE] = voice.fileNamePattern.exec(fileName) ?? [];
      if (letters === undefined) return [];
      const syllable = { plain: letters.replace('v', 'ü'), tone: Number(toneNumber) as Tone };
      return [{ syllable, voice, filePath: path.join(directory, fileName) }];
    });
}

/** Lists the recordings of all voices, the preferred voice first. */
export function listRecordings(): Recording[] {
  return VOICES.flatMap(listVoiceRecordings);
}

/** Decodes, cleans and measures `recordings`, and drops the files that are not valid MP3. */
export async function loadRecordings(recordings: readonly Recording[]): Promise<Utterance[]> {
  const decoder = await createMp3Decoder();
  const utterances = recordings.flatMap(({ syllable, voice, filePath }) => {
    const signal = decodeMp3(decoder, readFileSync(filePath));
    return signal === null ? [] : [analyseUtterance(cleanRecording(signal, voice), syllable, voice)];
  });
  decoder.free();
  return utterances;
}
