import { groupBy } from '@tiantian/core';

import { memoize } from '../../memoize';
import { loadCncharRadicals } from '../../sources/cncharRadicals';
import { loadKangxiRadicals } from '../../sources/kangxiRadicals';
import { type FormRelation, loadFormRelations } from '../standardForms';
import { loadStrokeSequences } from '../strokes/strokeSequences';
import { loadStructures } from '../structure/structures';
import { findOccurrence, listOccurrences, type RadicalOccurrence } from './radicalOccurrences';
import { findRadicalForm, matchesKangxiRadical } from './radicalTable';

/** The radicals of stroke classes 1 to 5. */
const STROKE_RADICALS = '一丨丿丶乛';
/** The positions that GF 0012 tries first. */
const LEADING_POSITIONS: readonly RadicalOccurrence['position'][] = ['left', 'top', 'frame'];

const loadTraditionalRelations = memoize((): Map<string, FormRelation[]> => {
  const relations = [...loadFormRelations().values()].flat().filter((relation) => relation.kind === 'traditional');
  return groupBy(relations, (relation) => relation.standard);
});

function getFirstStrokeRadical(character: string): RadicalOccurrence {
  const strokeClass = Number(loadStrokeSequences().get(character)?.[0]);
  const radical = findRadicalForm(STROKE_RADICALS[strokeClass - 1] ?? '');
  if (radical === undefined) throw new RangeError(`character "${character}" has no stroke sequence`);
  return { radical, position: 'inner' };
}

/** Lists the radicals that older dictionaries assign to `character` and that are visible in its mainland glyph. */
function listDictionaryRadicals(character: string): RadicalOccurrence[] {
  // Unihan indexes 闻 under 门; only its traditional form 聞 has the semantic radical 耳.
  const traditionalForms = (loadTraditionalRelations().get(character) ?? []).map((relation) => relation.form);
  const kangxiForms = [character, ...traditionalForms].flatMap((key) => loadKangxiRadicals().get(key) ?? []);
  const forms = [loadCncharRadicals().get(character)?.radical ?? [], kangxiForms].flat();
  return forms.flatMap((form) => findOccurrence(character, (radical) => matchesKangxiRadical(radical, form)) ?? []);
}

function isSameRadical(left: RadicalOccurrence, right: RadicalOccurrence): boolean {
  return left.radical.radicalId === right.radical.radicalId;
}

/** Lists the distinct radicals of `character`, the primary one first. docs/radicals.md states the rules. */
export function deriveRadicals(character: string): RadicalOccurrence[] {
  const wholeRadical = findRadicalForm(character);
  if (wholeRadical) return [{ radical: wholeRadical, position: 'whole' }];

  const dictionaryRadicals = listDictionaryRadicals(character);
  const components =
    loadStructures().get(character) === 'single'
      ? []
      : listOccurrences(character).filter(({ radical, isFragment }) => radical.strokeCount > 1 && !isFragment);
  const leading = components.find(({ position }) => LEADING_POSITIONS.includes(position));
  const isLeadingPrimary =
    leading !== undefined && (leading.depth === 1 || dictionaryRadicals.some((other) => isSameRadical(other, leading)));
  const primary =
    (isLeadingPrimary ? leading : undefined) ??
    components.find(({ depth, position }) => depth === 1 && position !== 'inner') ??
    components.find(({ depth }) => depth === 1) ??
    components.find(({ position }) => position !== 'inner') ??
    components[0] ??
    getFirstStrokeRadical(character);

  return [primary, leading ?? primary, ...dictionaryRadicals].filter(
    (occurrence, index, all) => all.findIndex((other) => isSameRadical(other, occurrence)) === index,
  );
}
