import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { loadStandardReadings } from '../transforms/readings';
import { listAttestedKeys } from './attestedKeys';
import {
  findSyllableClip,
  findWordClips,
  getClipKey,
  getClipPath,
  listSpokenSyllables,
  readClipCatalog,
} from './clipCatalog';
import { listClipSources } from './clipSources';
import { classifyTone } from './defects';
import { createMp3Decoder } from './mp3';
import { listRecordings, loadRecordings } from './recordings';
import { readAudioCorrections, selectUtterances } from './selection';
import { analyseUtterance } from './utterance';
import { FEMALE_VOICE } from './voices';
import { encodeClips } from './writeClips';

// Runs the steps of writeClips on the source recordings of a few syllables.
const SAMPLE_SYLLABLES = ['biao', 'er', 'hao', 'hua', 'lian', 'lü', 'ma', 'san', 'tiao', 'xi', 'xiu'];

const corrections = Object.entries(readAudioCorrections().recordings).filter(([recordingId]) =>
  SAMPLE_SYLLABLES.includes(path.basename(recordingId).slice(0, -1)),
);
const recordings = listRecordings().filter(({ syllable }) => SAMPLE_SYLLABLES.includes(syllable.plain));
const utterances = selectUtterances(await loadRecordings(recordings), {
  recordings: Object.fromEntries(corrections),
  substitutes: {},
});
const attestedKeys = listAttestedKeys();
const standardReadings = new Set([...loadStandardReadings().values()].flat());
const directory = mkdtempSync(path.join(tmpdir(), 'clips-'));
await encodeClips(directory, listClipSources(utterances, attestedKeys));
const catalog = readClipCatalog(directory);

afterAll(() => rmSync(directory, { recursive: true }));

describe('the written clips', () => {
  it.each([
    ['hǎo', 'hao3', 'female'],
    ['lǜ', 'lv4', 'female'],
    ['liàn', 'lian4', 'male'],
    ['biāo', 'biao1', 'male'],
    ['xiū', 'xiu1', 'male'],
    ['sān', 'san1', 'male'],
    ['tiāo', 'tiao1', 'male'],
    ['ma', 'ma5', 'male'],
  ])('give %s the main clip %s in the %s voice', (pinyin, key, voice) => {
    expect(findSyllableClip(catalog, pinyin)).toBe(`${key}.mp3`);
    expect(catalog.get(key)[0]).toMatchObject({ voice, isDerived: false });
  });

  it.each([
    ['liàn xí', ['lian4.mp3', 'xi2_male.mp3']],
    ['xiū xī', ['xiu1.mp3', 'xi1_male.mp3']],
    ['huā r', ['hua1r.mp3']],
  ])('speak %s in one voice', (pinyin, expected) => {
    expect(findWordClips(catalog, pinyin.split(' '))).toEqual(expected);
  });

  it('are the files in the catalog, with names that Android keeps distinct', () => {
    const fileNames = [...catalog.values()].flat().map((clip) => clip.fileName);
    const validNames = readdirSync(directory, { recursive: true })
      .map((filePath) => path.basename(filePath))
      .filter((fileName) => /^[a-z0-9_]+\.mp3$/.test(fileName));
    expect(fileNames.sort()).toEqual(validNames.sort());
  });

  it.each([
    ['ma1', 1],
    ['ma2', 2],
    ['ma3', 3],
    ['ma4', 4],
    ['hua4r', 4],
  ])('keep the contour of %s after encoding', async (key, tone) => {
    const decoder = await createMp3Decoder();
    const { channelData, sampleRate } = decoder.decode(readFileSync(path.join(directory, getClipPath(`${key}.mp3`))));
    const signal = { samples: channelData[0], sampleRate };
    expect(classifyTone(analyseUtterance(signal, { plain: key, tone }, FEMALE_VOICE))).toBe(tone);
  });
});

describe('listAttestedKeys', () => {
  it('includes every standard reading', () => {
    const keys = [...standardReadings].flatMap((reading) => listSpokenSyllables([reading])).map(getClipKey);
    expect(keys.filter((key) => !attestedKeys.has(key))).toEqual([]);
  });

  it('includes a second tone that occurs only through sandhi', () => {
    expect(attestedKeys.has('gei2')).toBe(true);
  });
});
