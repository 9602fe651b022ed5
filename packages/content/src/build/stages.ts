// Each stage imports its code when it runs, so that checking an up-to-date build loads no data package.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Stage } from './updateStage';

/** package.json pins the version of every data package. */
const SOURCE_INPUTS = ['package.json', 'src/sources', 'src/transforms/characterSet.ts'];

function listCorePaths(...names: string[]): string[] {
  return names.map((name) => `../core/src/${name}`);
}

export const FONT_STAGE: Stage = {
  name: 'font',
  inputs: [...SOURCE_INPUTS, 'src/font'],
  outputs: ['font'],
  async run(outputDirectory) {
    const { writeFont } = await import('../font/writeFont');
    await writeFont(path.join(outputDirectory, 'font'));
  },
};

export const AUDIO_STAGE: Stage = {
  name: 'audio',
  inputs: [...SOURCE_INPUTS, 'src/audio', 'data/corrections/audio.yaml', ...listCorePaths('pinyin')],
  outputs: ['audio'],
  async run(outputDirectory) {
    const { writeClips } = await import('../audio/writeClips');
    await writeClips(path.join(outputDirectory, 'audio'));
  },
};

export const HANDWRITING_STAGE: Stage = {
  name: 'handwriting',
  inputs: [...SOURCE_INPUTS, 'src/handwriting', ...listCorePaths('geometry', 'handwriting', 'random')],
  outputs: ['handwriting.bin'],
  async run(outputDirectory) {
    const { buildHandwritingIndex } = await import('../handwriting/buildHandwritingIndex');
    await writeFile(path.join(outputDirectory, 'handwriting.bin'), buildHandwritingIndex());
  },
};

/** Reads the outputs of the audio and handwriting stages, so its inputs include theirs. */
export const DICTIONARY_STAGE: Stage = {
  name: 'dictionary',
  inputs: [
    'package.json',
    'src',
    'data',
    ...listCorePaths('content/strokeNames.ts', 'geometry', 'handwriting', 'pinyin', 'random', 'search', 'text'),
  ],
  // An interrupted writer leaves the SQLite driver's lock directory behind.
  outputs: ['dictionary.db', 'dictionary.db.lock', 'index.ts', 'credits.json'],
  async run(outputDirectory) {
    const { writeDictionary } = await import('../writers/writeDictionary');
    const { writeCredits } = await import('../writers/writeCredits');
    writeDictionary(outputDirectory);
    writeCredits(path.join(outputDirectory, 'credits.json'));
  },
};

export const STAGES = [FONT_STAGE, AUDIO_STAGE, HANDWRITING_STAGE, DICTIONARY_STAGE];
