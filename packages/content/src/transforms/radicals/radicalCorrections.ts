import { listHanCharacters } from '@tiantian/core';
import { z } from 'zod';

import { assertNoProblems } from '../../ContentError';
import { readDataFile } from '../../sources/dataFile';
import { findOccurrence, type RadicalOccurrence } from './radicalOccurrences';
import { findRadicalForm, type Position, POSITIONS, type RadicalForm } from './radicalTable';

const CORRECTIONS_FILE = 'corrections/radicals.yaml';

const groupSchema = z.strictObject({
  action: z.enum(['promote', 'replace', 'add', 'remove']),
  /** Overrides the position that selects the spoken name. */
  position: z.enum(POSITIONS).optional(),
  reason: z.string().min(1),
  /** Characters by radical form. */
  radicals: z.record(z.string(), z.string().transform(listHanCharacters)),
});

interface RadicalCorrection {
  action: z.infer<typeof groupSchema>['action'];
  position?: Position;
  form: string;
  character: string;
}

export function readRadicalCorrections(): RadicalCorrection[] {
  return readDataFile(CORRECTIONS_FILE, z.array(groupSchema)).flatMap(({ action, position, radicals }) =>
    Object.entries(radicals).flatMap(([form, characters]) =>
      characters.map((character) => ({ action, position, form, character })),
    ),
  );
}

/** Returns the corrected list, or null if the correction changes nothing. */
function applyCorrection(
  current: readonly RadicalOccurrence[],
  { action, position, character }: RadicalCorrection,
  radical: RadicalForm,
): RadicalOccurrence[] | null {
  const [primary] = current;
  const others = current.filter((occurrence) => occurrence.radical.radicalId !== radical.radicalId);
  const isListed = others.length < current.length;
  // A radical that overlaps other strokes, such as the 木 of 果, is not always a node of the decomposition.
  const derivedPosition = findOccurrence(character, (other) => other === radical)?.position ?? 'inner';
  const occurrence: RadicalOccurrence = { radical, position: position ?? derivedPosition };
  const isPrimary = primary?.radical === radical && primary.position === occurrence.position;
  switch (action) {
    case 'promote':
      return isPrimary ? null : [occurrence, ...others];
    case 'replace':
      return isPrimary ? null : [occurrence, ...others.filter((other) => other !== primary)];
    case 'add':
      return isListed ? null : [...others, occurrence];
    case 'remove':
      return isListed && others.length > 0 ? others : null;
  }
}

/** Returns `index` with `corrections` applied in order. Throws a ContentError for each invalid or redundant one. */
export function applyRadicalCorrections(
  index: ReadonlyMap<string, RadicalOccurrence[]>,
  corrections: readonly RadicalCorrection[],
): Map<string, RadicalOccurrence[]> {
  const corrected = new Map(index);
  const problems: string[] = [];
  for (const correction of corrections) {
    const { action, form, character } = correction;
    const current = corrected.get(character);
    const radical = findRadicalForm(form);
    const occurrences = current && radical && applyCorrection(current, correction, radical);
    if (occurrences) corrected.set(character, occurrences);
    else if (radical) problems.push(`${CORRECTIONS_FILE}: ${character}: ${action} "${form}" changes nothing`);
    else problems.push(`${CORRECTIONS_FILE}: ${character}: "${form}" is not a radical form`);
  }
  assertNoProblems(problems);
  return corrected;
}
