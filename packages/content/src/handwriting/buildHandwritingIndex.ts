import {
  createRandom,
  encodeHandwritingIndex,
  encodeStroke,
  extractFeatures,
  getCharId,
  type HandwritingTemplate,
  mapPoints,
  normalizeStrokes,
  type Polyline,
  projectFeatures,
  toPolyline,
} from '@tiantian/core';

import { loadCharacterRanks } from '../sources/frequency';
import { loadStandardLevels } from '../sources/mojidata';
import { readStrokeOutlines } from '../sources/strokeOutlines';
import { listCharacters } from '../transforms/characterSet';
import { distortCharacter } from './distortion';
import { averageFeatures, type FeatureClass, fitProjection } from './fitProjection';

/** More samples lengthen the build and barely improve accuracy. */
const SAMPLES_PER_CHARACTER = 3;
/** Characters up to this frequency rank are equally likely to be looked up: a child already knows the commonest. */
const COMMON_RANK = 500;
/** The rank of a character that is not standard or has no frequency. */
const RARE_RANK = 10000;
/** The frequency list counts adult text, which underrates some of the 3,500 characters taught in school. */
const MAX_LEVEL_1_RANK = 3500;
const MAX_RARITY = 100;

/** Returns the medians of `character` with y downward, as on a screen; none if it has no stroke data. */
export function readScreenMedians(character: string): Polyline[] {
  const medians = readStrokeOutlines(character)?.medians ?? [];
  return mapPoints(medians.map(toPolyline), ([x, y]) => [x, -y]);
}

function computeRarity(character: string): number {
  const level = loadStandardLevels().get(character);
  if (level === undefined) return MAX_RARITY;
  const maxRank = level === 1 ? MAX_LEVEL_1_RANK : RARE_RANK;
  const rank = Math.min(Math.max(loadCharacterRanks().get(character) ?? maxRank, COMMON_RANK), maxRank);
  return (MAX_RARITY * Math.log(rank / COMMON_RANK)) / Math.log(RARE_RANK / COMMON_RANK);
}

function sampleFeatures(medians: readonly Polyline[], random: () => number): FeatureClass {
  const createSample = (): Float32Array => extractFeatures(normalizeStrokes(distortCharacter(medians, random)));
  const sampleMean = averageFeatures(Array.from({ length: SAMPLES_PER_CHARACTER }, createSample));
  // The undistorted medians halve the sampling noise of so few samples.
  return { mean: averageFeatures([sampleMean, extractFeatures(normalizeStrokes(medians))]), sample: createSample() };
}

/** Builds the recognizer's index for those of `characters` that have stroke data. */
export function buildHandwritingIndex(characters: readonly string[] = listCharacters()): Uint8Array {
  const classes = characters.flatMap((character) => {
    const medians = readScreenMedians(character);
    if (medians.length === 0) return [];
    return { character, medians, ...sampleFeatures(medians, createRandom(getCharId(character))) };
  });
  const projection = fitProjection(classes);
  const templates = classes.map(({ character, medians, mean }): HandwritingTemplate => ({
    codePoint: getCharId(character),
    rarity: computeRarity(character),
    embedding: projectFeatures(projection, mean),
    strokeCoefficients: normalizeStrokes(medians).flatMap(encodeStroke),
  }));
  return encodeHandwritingIndex(projection, templates);
}
