import { z } from 'zod';

import { assertNoProblems, ContentError } from '../../ContentError';
import { memoize } from '../../memoize';
import { readDataFile } from '../../sources/dataFile';
import { getDecomposition, type IdsNode } from '../../sources/ids';
import { readStandardStrokeCounts, readStrokeSequenceTable } from '../../sources/strokeSequenceTable';
import { listCharacters } from '../characterSet';

const CORRECTIONS_FILE = 'corrections/strokeSequences.yaml';

/** Components whose stroke order changes on the left of a character, where their 提 is written last. */
const LEFT_FORM_SEQUENCES = new Map<IdsNode, string>([
  ['车', '1521'],
  ['牛', '3121'],
]);

const correctionsSchema = z.record(
  z.string(),
  z.strictObject({ sequence: z.string().regex(/^[1-5]+$/), reason: z.string().min(1) }),
);

/** Returns the corrected source table, which also has components that are not dictionary characters. */
export const loadSequenceTable = memoize((): Map<string, string> => {
  const sequences = readStrokeSequenceTable();
  const problems: string[] = [];
  for (const [character, { sequence }] of Object.entries(readDataFile(CORRECTIONS_FILE, correctionsSchema))) {
    if (deriveSequence(character, sequences) === sequence) {
      problems.push(`${CORRECTIONS_FILE}: ${character}: the correction changes nothing`);
    }
    sequences.set(character, sequence);
  }
  assertNoProblems(problems);
  return sequences;
});

/** Returns the sequence of `node` from `sequences`, else from its components; null if a component is unknown. */
export function deriveSequence(node: IdsNode, sequences: ReadonlyMap<string, string>): string | null {
  if (typeof node === 'string') {
    const sequence = sequences.get(node);
    if (sequence !== undefined) return sequence;
    const decomposition = getDecomposition(node);
    return decomposition && deriveSequence(decomposition, sequences);
  }
  const parts = node.operands.map((operand, index) => {
    const leftFormSequence = node.operator === '⿰' && index === 0 ? LEFT_FORM_SEQUENCES.get(operand) : undefined;
    return leftFormSequence ?? deriveSequence(operand, sequences);
  });
  if (parts.includes(null)) return null;
  // An enclosure that is open at the top, such as 凵, is written after its content.
  return (node.operator === '⿶' ? parts.reverse() : parts).join('');
}

function getSequence(character: string): string {
  const sequence = deriveSequence(character, loadSequenceTable());
  if (sequence === null) throw new ContentError([`${CORRECTIONS_FILE}: ${character}: a component has no sequence`]);
  return sequence;
}

/** Returns the stroke classes of every character, such as "531521" for 好. The length is the stroke count. */
export const loadStrokeSequences = memoize((): Map<string, string> => {
  const sequences = new Map(listCharacters().map((character) => [character, getSequence(character)]));
  assertNoProblems(
    [...readStandardStrokeCounts()]
      .filter(([character, strokeCount]) => sequences.get(character)?.length !== strokeCount)
      .map(([character, strokeCount]) => `${CORRECTIONS_FILE}: ${character}: expected ${strokeCount} strokes`),
  );
  return sequences;
});
