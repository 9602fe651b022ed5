import { listHanCharacters, type Structure, STRUCTURES } from '@tiantian/core';
import { z } from 'zod';

import { assertNoProblems } from '../../ContentError';
import { memoize } from '../../memoize';
import { loadCncharRadicals } from '../../sources/cncharRadicals';
import { readDataFile } from '../../sources/dataFile';
import { expandNode, getDecomposition, type IdsNode } from '../../sources/ids';
import { listCharacters } from '../characterSet';
import { findRadicalForm } from '../radicals/radicalTable';

const SINGLE_COMPONENT_FILE = 'singleComponentCharacters.yaml';
const CORRECTIONS_FILE = 'corrections/structures.yaml';

const characterListSchema = z.string().transform(listHanCharacters);
const correctionSchema = z.strictObject({
  structure: z.enum(STRUCTURES),
  characters: characterListSchema,
  reason: z.string().min(1),
});

type StructureCorrection = z.infer<typeof correctionSchema>;

/** Returns the characters and components that school does not divide, although IDS describes most of them in parts. */
const loadSingleComponents = memoize((): Set<string> => {
  const lists = readDataFile(SINGLE_COMPONENT_FILE, z.record(z.string(), characterListSchema));
  return new Set(Object.values(lists).flat());
});

/** Returns true for a radical form or a single component. */
export function isIndivisible(node: IdsNode): boolean {
  return findRadicalForm(node) !== undefined || (typeof node === 'string' && loadSingleComponents().has(node));
}

function listColumns(node: IdsNode): IdsNode[] {
  const composition = expandNode(node);
  return composition !== null && '⿰⿲'.includes(composition.operator) ? composition.operands : [node];
}

function isSingleStroke(node: IdsNode): boolean {
  return findRadicalForm(node)?.strokeCount === 1;
}

/** A radical (羽) or a single component (川) counts as one column, and a single stroke (the 丨 of 引) as none. */
function hasMultipleColumns(node: IdsNode): boolean {
  return !isIndivisible(node) && listColumns(node).filter((column) => !isSingleStroke(column)).length > 1;
}

/** Maps the forms of a radical to one key, so that the 牜 in 犇 equals its 牛. */
function getComponentKey(node: IdsNode): IdsNode | number {
  return findRadicalForm(node)?.radicalId ?? node;
}

function isTriangular([top = '', ...rest]: readonly IdsNode[]): boolean {
  const bottomColumns = rest.flatMap(listColumns);
  return (
    bottomColumns.length === 2 && bottomColumns.every((column) => getComponentKey(column) === getComponentKey(top))
  );
}

function deriveStructure(character: string): Structure {
  const decomposition = getDecomposition(character);
  if (decomposition === null || loadSingleComponents().has(character)) return 'single';
  switch (decomposition.operator) {
    case '⿰':
      return decomposition.operands.some(hasMultipleColumns) ? 'leftMiddleRight' : 'leftRight';
    case '⿱':
      if (isTriangular(decomposition.operands)) return 'triangular';
      return loadCncharRadicals().get(character)?.structureName === '上中下结构' ? 'topMiddleBottom' : 'topBottom';
    case '⿲':
      return 'leftMiddleRight';
    case '⿳':
      return 'topMiddleBottom';
    case '⿴':
      return decomposition.operands[0] === '囗' ? 'enclosed' : 'framed';
    case '⿻':
      return 'single';
    default:
      return 'halfEnclosed';
  }
}

/** Returns `structures` with `corrections` applied. Throws a ContentError for a correction that changes nothing. */
export function applyStructureCorrections(
  structures: ReadonlyMap<string, Structure>,
  corrections: readonly StructureCorrection[],
): Map<string, Structure> {
  const corrected = new Map(structures);
  const problems: string[] = [];
  for (const { structure, characters } of corrections) {
    for (const character of characters) {
      if (!corrected.has(character) || corrected.get(character) === structure) {
        problems.push(`${CORRECTIONS_FILE}: ${character}: the correction to "${structure}" changes nothing`);
      }
      corrected.set(character, structure);
    }
  }
  assertNoProblems(problems);
  return corrected;
}

/** Returns the structure of every character. docs/radicals.md states the rules. */
export const loadStructures = memoize((): Map<string, Structure> =>
  applyStructureCorrections(
    new Map(listCharacters().map((character) => [character, deriveStructure(character)])),
    readDataFile(CORRECTIONS_FILE, z.array(correctionSchema)),
  ),
);
