import { memoize } from '../../memoize';
import { listCharacters } from '../characterSet';
import { loadStrokeSequences } from '../strokes/strokeSequences';
import { applyRadicalCorrections, readRadicalCorrections } from './radicalCorrections';
import type { RadicalOccurrence } from './radicalOccurrences';
import { deriveRadicals } from './radicalRules';
import { getSpokenName } from './radicalTable';

export interface RadicalAssignment {
  radicalId: number;
  form: string;
  /** The spoken name of the form at its position in this character. */
  name: string;
  extraStrokes: number;
}

function createAssignment(character: string, { radical, position }: RadicalOccurrence): RadicalAssignment {
  const extraStrokes = (loadStrokeSequences().get(character)?.length ?? 0) - radical.strokeCount;
  if (extraStrokes < 0)
    throw new RangeError(`radical "${radical.form}" has more strokes than character "${character}"`);
  return { radicalId: radical.radicalId, form: radical.form, name: getSpokenName(radical, position), extraStrokes };
}

/** Returns the radicals of every character: the primary one first, then the alternatives. */
export const loadRadicalIndex = memoize((): Map<string, RadicalAssignment[]> => {
  const derived = new Map(listCharacters().map((character) => [character, deriveRadicals(character)]));
  const corrected = applyRadicalCorrections(derived, readRadicalCorrections());
  return new Map(
    [...corrected].map(([character, occurrences]) => [
      character,
      occurrences.map((occurrence) => createAssignment(character, occurrence)),
    ]),
  );
});
