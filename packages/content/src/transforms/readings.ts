import { z } from 'zod';

import { assertNoProblems } from '../ContentError';
import { memoize } from '../memoize';
import { readDataFile } from '../sources/dataFile';
import { loadStandardLevels } from '../sources/mojidata';
import { loadUnihanReadings } from '../sources/unihanReadings';
import { loadFormRelations } from './standardForms';

const CORRECTIONS_FILE = 'corrections/readings.yaml';

const correctionSchema = z.strictObject({
  add: z.array(z.string()).default([]),
  remove: z.array(z.string()).default([]),
  reason: z.string().min(1),
});

const loadCorrections = memoize(
  () => new Map(Object.entries(readDataFile(CORRECTIONS_FILE, z.record(z.string(), correctionSchema)))),
);

function applyCorrection(character: string, sourceReadings: string[]): string[] {
  const { add = [], remove = [] } = loadCorrections().get(character) ?? {};
  const redundantReadings = [
    ...add.filter((reading) => sourceReadings.includes(reading)),
    ...remove.filter((reading) => !sourceReadings.includes(reading)),
  ];
  assertNoProblems(
    redundantReadings.map(
      (reading) => `${CORRECTIONS_FILE}: ${character}: the correction of "${reading}" changes nothing`,
    ),
  );
  return [...sourceReadings.filter((reading) => !remove.includes(reading)), ...add];
}

/** Returns the readings of each standard character. The lexicon, not this list, sets their order. */
export const loadStandardReadings = memoize((): Map<string, string[]> => {
  const { kTGHZ2013 } = loadUnihanReadings();
  const characters = [...loadStandardLevels().keys()];
  return new Map(
    characters.map((character) => [character, applyCorrection(character, kTGHZ2013.get(character) ?? [])]),
  );
});

/** Returns the readings that `character` has when the lexicon has no entry for it, the most customary first. */
export function getDefaultReadings(character: string): string[] {
  const { kXHC1983, kMandarin } = loadUnihanReadings();
  const customaryReadings = kMandarin.get(character)?.slice(0, 1) ?? [];
  const readings = loadStandardReadings().get(character) ?? kXHC1983.get(character) ?? customaryReadings;
  return [...new Set([...customaryReadings.filter((reading) => readings.includes(reading)), ...readings])];
}

function listNonStandardReadings(character: string): string[] {
  const { kXHC1983, kMandarin, kHanyuPinyin } = loadUnihanReadings();
  const relations = loadFormRelations().get(character) ?? [];
  const readings = new Set([
    ...[kXHC1983, kMandarin, kHanyuPinyin].flatMap((source) => source.get(character) ?? []),
    ...relations.flatMap(({ standard }) => loadStandardReadings().get(standard) ?? []),
  ]);
  return applyCorrection(character, [...readings]);
}

/** Returns the readings that a lexicon entry for `character` may define. */
export function getAttestedReadings(character: string): string[] {
  return loadStandardReadings().get(character) ?? listNonStandardReadings(character);
}
