import { STROKE_GLYPHS, type StrokeName } from '@tiantian/core';
import { z } from 'zod';

import { assertNoProblems } from '../../ContentError';
import { readCncharStrokes } from '../../sources/cncharStrokes';
import { readDataFile } from '../../sources/dataFile';
import type { Glyph } from './glyph';

const CORRECTIONS_FILE = 'corrections/strokeNames.yaml';

const STROKE_NAMES = Object.keys(STROKE_GLYPHS) as StrokeName[];
const NON_TURNING_NAMES: readonly StrokeName[] = ['横', '提', '竖', '竖钩', '撇', '点', '捺'];

/** 弯钩 has two classes: the standard counts it as 竖 in 子 and 手, and as 折 in 狗 and 家. */
const NAMES_BY_CLASS: Record<string, readonly StrokeName[]> = {
  1: ['横', '提'],
  2: ['竖', '竖钩', '弯钩'],
  3: ['撇'],
  4: ['点', '捺'],
  5: STROKE_NAMES.filter((name) => !NON_TURNING_NAMES.includes(name)),
};

const correctionSchema = z.strictObject({
  /** Keys are stroke numbers within the component, starting at 1. */
  names: z.record(z.string().regex(/^[1-9]\d*$/), z.enum(STROKE_NAMES)),
  reason: z.string().min(1),
});

export type NameCorrections = Record<string, z.infer<typeof correctionSchema>>;

/** For each stroke of a character, the names that it may have. */
export type NameCandidates = (readonly StrokeName[])[];

export function readNameCorrections(): NameCorrections {
  return readDataFile(CORRECTIONS_FILE, z.record(z.string(), correctionSchema));
}

function listClassNames(sequence: string, strokeIndex: number): readonly StrokeName[] {
  return NAMES_BY_CLASS[sequence.charAt(strokeIndex)] ?? [];
}

/** Returns `sourceCandidates` if they agree with `sequence`, else every name of each stroke's class. */
function getInitialCandidates(sequence: string, sourceCandidates: NameCandidates = []): NameCandidates {
  const isConsistent =
    sourceCandidates.length === sequence.length &&
    sourceCandidates.every((names, index) => names.some((name) => listClassNames(sequence, index).includes(name)));
  return isConsistent ? [...sourceCandidates] : [...sequence].map((_, index) => listClassNames(sequence, index));
}

/**
 * Narrows the names of each glyph's strokes by class, by cnchar's codes and by `corrections`. A correction applies
 * wherever its component occurs with the name's class, and overrides those of the component's own components.
 */
export function listNameCandidates(glyphs: readonly Glyph[], corrections: NameCorrections): Map<Glyph, NameCandidates> {
  const sourceCandidates = readCncharStrokes();
  const effectiveCorrections = new Set<string>();

  const listCandidates = ({ character, sequence, components }: Glyph): NameCandidates => {
    const candidates = getInitialCandidates(sequence, sourceCandidates.get(character));
    for (const { component, strokeIndexes } of [...components].reverse()) {
      strokeIndexes.forEach((strokeIndex, index) => {
        const name = corrections[component]?.names[index + 1];
        if (name === undefined || !listClassNames(sequence, strokeIndex).includes(name)) return;
        if (candidates[strokeIndex]?.join() !== name) effectiveCorrections.add(`${component}${index + 1}`);
        candidates[strokeIndex] = [name];
      });
    }
    return candidates;
  };

  const candidatesByGlyph = new Map(glyphs.map((glyph) => [glyph, listCandidates(glyph)]));
  assertNoProblems(
    Object.entries(corrections).flatMap(([component, { names }]) =>
      Object.keys(names)
        .filter((strokeNumber) => !effectiveCorrections.has(component + strokeNumber))
        .map((strokeNumber) => `${CORRECTIONS_FILE}: ${component}: the name of stroke ${strokeNumber} changes nothing`),
    ),
  );
  return candidatesByGlyph;
}
