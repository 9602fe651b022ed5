import { listHanCharacters } from '@tiantian/core';
import { z } from 'zod';

import { assertNoProblems } from '../../ContentError';
import { readDataFile } from '../../sources/dataFile';
import { findOccurrence, type RadicalOccurrence } from './radicalOccurrences';
import { findRadicalForm, type RadicalForm } from './radicalTable';

const CORRECTIONS_FILE = 'corrections/radicals.yaml';

const groupSchema = z.strictObject({
  action: z.enum(['promote', 'replace', 'add', 'remove']),
  reason: z.string().min(1),
  /** Characters by radical form. */
  radicals: z.record(z.string(), z.string().transform(listHanCharacters)),
});

export interface RadicalCorrection {
  action: z.infer<typeof groupSchema>['action'];
  form: string;
  character: string;
}

export function readRadicalCorrections(): RadicalCorrection[] {
  return readDataFile(CORRECTIONS_FILE, z.array(groupSchema)).flatMap(({ action, radicals }) =>
    Object.entries(radicals).flatMap(([form, characters]) =>
      characters.map((character) => ({ action, form, character })),
    ),
  );
}

/** Returns the corrected list, or null if the correction changes nothing. */
function applyCorrection(
  current: readonly RadicalOccurrence[],
  { action, character }: RadicalCorrection,
  radical: RadicalForm,
): RadicalOccurrence[] | null {
  const [primary] = current;
  const others = current.filter((occurrence) => occurrence.radical.radicalId !== radical.radicalId);
  const isListed = others.length < current.length;
  // A radical that overlaps other strokes, such as the 木 of 果, is not always a node of the decomposition.
  const occurrence = findOccurrence(character, (other) => other === radical) ?? { radical, position: 'inner' };
  switch (action) {
    case 'promote':
      return primary?.radical === radical ? null : [occurrence, ...others];
    case 'replace':
      return primary?.radical === radical ? null : [occurrence, ...others.filter((other) => other !== primary)];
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
