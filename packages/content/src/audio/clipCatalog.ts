import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ERHUA_SUFFIX, groupBy, NEUTRAL_TONE, parseSyllable, type Syllable } from '@tiantian/core';

import { applyThirdToneSandhi } from './toneSandhi';
import { type Voice, VOICES } from './voices';

export interface Clip {
  /** The result of `getClipKey`. */
  key: string;
  fileName: string;
  voice: Voice['name'];
  /** Whether the clip was synthesised from recordings of other syllables. */
  isDerived: boolean;
}

/** The clips of each key, the main clip first. */
export type ClipCatalog = ReadonlyMap<string, readonly Clip[]>;

export interface SpokenSyllable extends Syllable {
  hasErhua?: boolean;
}

const CATALOG_FILE_NAME = 'catalog.json';
const DIRECTORY_PREFIX_LENGTH = 2;

/** Returns a name that is valid for an Android resource: "hao3", "lv4", "ma5", or "hua1r" for huār. */
export function getClipKey({ plain, tone, hasErhua = false }: SpokenSyllable): string {
  return `${plain.replace('ü', 'v')}${tone}${hasErhua ? ERHUA_SUFFIX : ''}`;
}

/**
 * Returns the path of a clip in the audio directory: "hao3.mp3" gives "ha/hao3.mp3". Metro parses every file name in an
 * asset's directory for each asset, so its bundling time is quadratic in the size of a directory.
 */
export function getClipPath(fileName: string): string {
  return `${fileName.slice(0, DIRECTORY_PREFIX_LENGTH)}/${fileName}`;
}

export function createClipCatalog(clips: readonly Clip[]): ClipCatalog {
  return groupBy(clips, (clip) => clip.key);
}

export function writeClipCatalog(directory: string, clips: readonly Clip[]): void {
  writeFileSync(path.join(directory, CATALOG_FILE_NAME), JSON.stringify(clips));
}

/** Reads the catalog that `writeClips` wrote to `directory`. */
export function readClipCatalog(directory: string): ClipCatalog {
  return createClipCatalog(JSON.parse(readFileSync(path.join(directory, CATALOG_FILE_NAME), 'utf8')) as Clip[]);
}

/** Returns the file name of the main clip of `pinyin` ("hǎo" gives "hao3.mp3"), or null if it has no clip. */
export function findSyllableClip(catalog: ClipCatalog, pinyin: string): string | null {
  return catalog.get(getClipKey(parseSyllable(pinyin)))?.[0]?.fileName ?? null;
}

/** Converts one syllable per character to the spoken syllables: "r" merges into its predecessor, and sandhi applies. */
export function listSpokenSyllables(syllables: readonly string[]): SpokenSyllable[] {
  const mergedSyllables = syllables.flatMap((pinyin, index) =>
    pinyin === ERHUA_SUFFIX ? [] : [{ ...parseSyllable(pinyin), hasErhua: syllables[index + 1] === ERHUA_SUFFIX }],
  );
  return applyThirdToneSandhi(mergedSyllables);
}

/** A rhotacised syllable without a clip of its own is spoken as its base syllable and a neutral er. */
function findVoiceClips(catalog: ClipCatalog, syllables: readonly SpokenSyllable[], voice: Voice): Clip[] | null {
  const findClip = (syllable: SpokenSyllable): Clip | undefined =>
    catalog.get(getClipKey(syllable))?.find((clip) => clip.voice === voice.name);
  const clips = syllables.flatMap((syllable) => {
    const clip = findClip(syllable);
    if (clip !== undefined || !syllable.hasErhua) return [clip];
    return [findClip({ ...syllable, hasErhua: false }), findClip({ plain: 'er', tone: NEUTRAL_TONE })];
  });
  return clips.every((clip) => clip !== undefined) ? clips : null;
}

function countDerivedClips(clips: readonly Clip[]): number {
  return clips.filter((clip) => clip.isDerived).length;
}

/**
 * Returns the file names that speak a word in one voice, or null if neither voice has all of its syllables. The voice
 * with fewer separate 儿 clips is preferred, then the one with fewer derived clips, then the female voice.
 *
 * `syllables` has one toned syllable per character, with 一 and 不 already changed, and "r" for a merged 儿.
 */
export function findWordClips(catalog: ClipCatalog, syllables: readonly string[]): string[] | null {
  const spokenSyllables = listSpokenSyllables(syllables);
  const [bestClips] = VOICES.map((voice) => findVoiceClips(catalog, spokenSyllables, voice))
    .filter((clips) => clips !== null)
    .sort((left, right) => left.length - right.length || countDerivedClips(left) - countDerivedClips(right));
  return bestClips?.map((clip) => clip.fileName) ?? null;
}
