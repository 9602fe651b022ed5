import { groupBy, listHanCharacters } from '@tiantian/core';
import { z } from 'zod';

import { assertNoProblems } from '../ContentError';
import { memoize } from '../memoize';
import { readDataFile } from '../sources/dataFile';
import { loadCharacterRanks } from '../sources/frequency';
import { getDecomposition, type IdsNode } from '../sources/ids';
import { loadStandardLevels } from '../sources/mojidata';
import { loadKangxiRadicals } from '../sources/kangxiRadicals';
import { findRadicalForm, matchesKangxiRadical } from './radicals/radicalTable';
import { loadStrokeSequences } from './strokes/strokeSequences';
import { loadStructures } from './structure/structures';

const GROUPS_FILE = 'similarCharacters.yaml';
/** More than a worksheet asks for, and few enough to compare at a glance. */
const MAX_SIMILAR_COUNT = 12;
/** A different layout (晴 and 菁) ranks like this many differing strokes. */
const LAYOUT_PENALTY = 4;

/** The part of a character that remains without its semantic radical: the 青 of 晴. */
interface MainComponent {
  node: IdsNode;
  /** The IDS operator and the index of the component among its operands. */
  layout: string;
}

function findMainComponent(character: string): MainComponent | null {
  const decomposition = getDecomposition(character);
  if (decomposition?.operands.length !== 2 || loadStructures().get(character) === 'single') return null;
  // The Kangxi radical is nearly always the semantic one, whereas GF 0012 selects by position.
  const radicalIndex = decomposition.operands.findIndex((operand) => {
    const radical = typeof operand === 'string' ? findRadicalForm(operand) : undefined;
    return (
      operand === '阝' ||
      (radical &&
        loadKangxiRadicals()
          .get(character)
          ?.some((form) => matchesKangxiRadical(radical, form)))
    );
  });
  const node = decomposition.operands[1 - radicalIndex];
  return node === undefined ? null : { node, layout: decomposition.operator + String(1 - radicalIndex) };
}

function readShapeGroups(): string[][] {
  const sections = readDataFile(GROUPS_FILE, z.record(z.string(), z.string()));
  const groups = Object.values(sections).flatMap((section) => section.split(/\s+/).map(listHanCharacters));
  assertNoProblems(
    groups
      .filter(
        (group) => new Set(group.filter((member) => loadStandardLevels().has(member))).size < Math.max(2, group.length),
      )
      .map((group) => `${GROUPS_FILE}: ${group.join('')}: expected two or more distinct standard characters`),
  );
  return groups;
}

/** Returns, for each member of `groups`, the members of its groups in order. */
function indexGroups(groups: readonly string[][]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const group of groups) {
    for (const member of group) index.set(member, [...(index.get(member) ?? []), ...group]);
  }
  return index;
}

/** Returns the level-1 形近字 of each standard character, the most confusable first. */
export const loadSimilarCharacters = memoize((): Map<string, string[]> => {
  const levels = loadStandardLevels();
  const characters = [...levels.keys()];
  const components = new Map(characters.map((character) => [character, findMainComponent(character)]));
  const families = groupBy(
    characters.filter((c) => components.get(c)),
    (character) => JSON.stringify(components.get(character)?.node),
  );
  const familyIndex = indexGroups([...families].map(([key, members]) => [key.slice(1, -1), ...members]));
  const shapeIndex = indexGroups(readShapeGroups());
  const countStrokes = (character: string): number => loadStrokeSequences().get(character)?.length ?? 0;
  const getRank = (character: string): number => loadCharacterRanks().get(character) ?? Number.MAX_SAFE_INTEGER;
  return new Map(
    characters.map((character) => {
      const getDistance = (other: string): number =>
        Math.abs(countStrokes(character) - countStrokes(other)) +
        (components.get(character)?.layout === components.get(other)?.layout ? 0 : LAYOUT_PENALTY);
      const family = [...(familyIndex.get(character) ?? [])].sort(
        (left, right) => getDistance(left) - getDistance(right) || getRank(left) - getRank(right),
      );
      const candidates = [...new Set([...(shapeIndex.get(character) ?? []), ...family])];
      return [
        character,
        candidates.filter((other) => other !== character && levels.get(other) === 1).slice(0, MAX_SIMILAR_COUNT),
      ];
    }),
  );
});
