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

/** Returns the readings of each standard character. The lexicon, not this list, sets their order. */
export const loadStandardReadings = memoize((): Map<string, string[]> => {
  const { kTGHZ2013 } = loadUnihanReadings();
  const readings = new Map([...loadStandardLevels().keys()].map((key) => [key, kTGHZ2013.get(key) ?? []]));
  const corrections = readDataFile(CORRECTIONS_FILE, z.record(z.string(), correctionSchema));
  const problems: string[] = [];
  for (const [character, { add, remove }] of Object.entries(corrections)) {
    const sourceReadings = readings.get(character) ?? [];
    const redundantReadings = [
      ...add.filter((reading) => sourceReadings.includes(reading)),
      ...remove.filter((reading) => !sourceReadings.includes(reading)),
    ];
    for (const reading of redundantReadings) {
      problems.push(`${CORRECTIONS_FILE}: ${character}: the correction of "${reading}" changes nothing`);
    }
    readings.set(character, [...sourceReadings.filter((reading) => !remove.includes(reading)), ...add]);
  }
  assertNoProblems(problems);
  return readings;
});

/** Returns the readings that `character` has when the lexicon has no entry for it, the most customary first. */
export function getDefaultReadings(character: string): string[] {
  const { kXHC1983, kMandarin } = loadUnihanReadings();
  const customaryReadings = kMandarin.get(character)?.slice(0, 1) ?? [];
  const readings = loadStandardReadings().get(character) ?? kXHC1983.get(character) ?? customaryReadings;
  return [...new Set([...customaryReadings.filter((reading) => readings.includes(reading)), ...readings])];
}

/** Returns the readings that a lexicon entry for `character` may define. */
export function getAttestedReadings(character: string): string[] {
  const standardReadings = loadStandardReadings();
  const { kXHC1983, kMandarin, kHanyuPinyin } = loadUnihanReadings();
  return (
    standardReadings.get(character) ?? [
      ...new Set([
        ...[kXHC1983, kMandarin, kHanyuPinyin].flatMap((readings) => readings.get(character) ?? []),
        ...(loadFormRelations().get(character) ?? []).flatMap(({ standard }) => standardReadings.get(standard) ?? []),
      ]),
    ]
  );
}
