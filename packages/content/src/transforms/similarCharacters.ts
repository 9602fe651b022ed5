import { groupBy } from '@tiantian/core';
import { z } from 'zod';

import { memoize } from '../memoize';
import { readDataFile } from '../sources/dataFile';
import { loadCharacterRanks } from '../sources/frequency';
import { getDecomposition, type IdsNode } from '../sources/ids';
import { loadKangxiRadicals } from '../sources/kangxiRadicals';
import { loadStandardLevels } from '../sources/mojidata';
import { listParts } from './radicals/radicalOccurrences';
import { findRadicalForm, matchesKangxiRadical } from './radicals/radicalTable';
import { loadStrokeSequences } from './strokes/strokeSequences';
import { isIndivisible } from './structure/structures';

/** More than a worksheet asks for, and few enough to compare on one screen. */
const MAX_SIMILAR_COUNT = 12;
/** The common component's minimum share of the strokes when the layout is equal: 叮 and 钉 have 2/7. */
const MIN_SAME_LAYOUT_SHARE = 0.25;
/** Its minimum share when the layouts differ: 晴 and 青 have 8/12, whereas 配 and 岂 have 3/10. */
const MIN_OTHER_LAYOUT_SHARE = 0.5;
/** Added to the share when ranking, so that 晴 lists 精 (8/14) before 青 (8/12). */
const SAME_LAYOUT_BONUS = 0.15;

/** The use of a component as the main part of `character`. */
interface ComponentUse {
  character: string;
  component: IdsNode;
  componentStrokeCount: number;
  /** The IDS operator and the component's position, or null if the component is the whole character. */
  layout: string | null;
}

const shapeGroupSchema = z
  .string()
  .transform((group) => [...group])
  .refine(
    (members) =>
      members.length > 1 &&
      members.every((member, index) => loadStandardLevels().has(member) && members.indexOf(member) === index),
    { error: (issue) => `group "${String(issue.input)}" must have two or more distinct standard characters` },
  );

export const shapeFileSchema = z.record(
  z.string(),
  z
    .string()
    .transform((section) => section.split(' '))
    .pipe(z.array(shapeGroupSchema)),
);

function countStrokes(character: string): number {
  return loadStrokeSequences().get(character)?.length ?? 0;
}

function getFrequencyRank(character: string): number {
  return loadCharacterRanks().get(character) ?? Number.MAX_SAFE_INTEGER;
}

/** Returns what remains of `character` without its Kangxi radical, which is nearly always the semantic component. */
function findMainComponent(character: string): ComponentUse | null {
  const decomposition = getDecomposition(character);
  if (decomposition?.operands.length !== 2 || isIndivisible(character)) return null;
  const kangxiRadicals = loadKangxiRadicals().get(character) ?? [];
  const parts = listParts(decomposition);
  for (const part of parts) {
    const radical = findRadicalForm(part.node);
    const mainPart = parts.find((other) => other !== part);
    if (radical && mainPart && kangxiRadicals.some((form) => matchesKangxiRadical(radical, form))) {
      return {
        character,
        component: mainPart.node,
        componentStrokeCount: countStrokes(character) - radical.strokeCount,
        layout: decomposition.operator + mainPart.position,
      };
    }
  }
  return null;
}

/** 胡 has two uses: as a whole it is the main component of 湖, and its own main component is 古. */
function listComponentUses(character: string): ComponentUse[] {
  const wholeUse: ComponentUse = {
    character,
    component: character,
    componentStrokeCount: countStrokes(character),
    layout: null,
  };
  const mainUse = findMainComponent(character);
  return mainUse ? [wholeUse, mainUse] : [wholeUse];
}

/** Returns the common component's share of the strokes of the longer character. */
function getStrokeShare(use: ComponentUse, other: ComponentUse): number {
  return use.componentStrokeCount / Math.max(countStrokes(use.character), countStrokes(other.character));
}

function isSimilarUse(use: ComponentUse, other: ComponentUse): boolean {
  if (use.layout === other.layout) return getStrokeShare(use, other) >= MIN_SAME_LAYOUT_SHARE;
  // A radical is too common to make two compounds with different layouts similar: 困 and 宋 share only 木.
  const isDistinctive = findRadicalForm(use.component) === undefined || use.layout === null || other.layout === null;
  return isDistinctive && getStrokeShare(use, other) >= MIN_OTHER_LAYOUT_SHARE;
}

/** Lists the characters that share a main component with `character`, by descending similarity and then frequency. */
function listComponentMatches(character: string, usesByComponent: ReadonlyMap<string, ComponentUse[]>): string[] {
  const matches = listComponentUses(character).flatMap((use) =>
    (usesByComponent.get(JSON.stringify(use.component)) ?? [])
      .filter((other) => isSimilarUse(use, other))
      .map((other) => ({
        character: other.character,
        score: getStrokeShare(use, other) + (other.layout === use.layout ? SAME_LAYOUT_BONUS : 0),
      })),
  );
  return matches
    .sort(
      (left, right) => right.score - left.score || getFrequencyRank(left.character) - getFrequencyRank(right.character),
    )
    .map((match) => match.character);
}

/** Returns the level-1 形近字 of each standard character, the most confusable first. */
export const loadSimilarCharacters = memoize((): Map<string, string[]> => {
  const levels = loadStandardLevels();
  const characters = [...levels.keys()];
  const isLevel1 = (character: string): boolean => levels.get(character) === 1;
  const usesByComponent = groupBy(characters.filter(isLevel1).flatMap(listComponentUses), (use) =>
    JSON.stringify(use.component),
  );
  const shapeGroups = Object.values(readDataFile('similarCharacters.yaml', shapeFileSchema)).flat();
  const membershipsByCharacter = groupBy(
    shapeGroups.flatMap((group) => group.map((member) => ({ member, group }))),
    ({ member }) => member,
  );

  return new Map(
    characters.map((character) => {
      const shapeMatches = (membershipsByCharacter.get(character) ?? []).flatMap(({ group }) => group.filter(isLevel1));
      const matches = new Set([...shapeMatches, ...listComponentMatches(character, usesByComponent)]);
      matches.delete(character);
      return [character, [...matches].slice(0, MAX_SIMILAR_COUNT)];
    }),
  );
});
