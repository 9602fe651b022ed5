import { expandNode, type IdsComposition, type IdsNode } from '../../sources/ids';
import { loadSingleComponents } from '../structure/structures';
import { findRadicalForm, type Position, type RadicalForm } from './radicalTable';

/** A radical form that is visible in a character. */
export interface RadicalOccurrence {
  radical: RadicalForm;
  position: Position | 'whole';
}

export interface ComponentOccurrence extends RadicalOccurrence {
  /** 1 for an operand of the character's decomposition, 2 for an operand of that operand, and so on. */
  depth: number;
  /** True inside a radical or a single component, such as the 十 in 土. */
  isFragment: boolean;
}

interface Part {
  node: IdsNode;
  position: Position;
}

/** Operand positions as the spoken names treat them: the outer part of 屋 (⿸) is 尸字头, that of 起 (⿺) 走字旁. */
const OPERAND_POSITIONS: Record<string, readonly Position[]> = {
  '⿰': ['left', 'right'],
  '⿱': ['top', 'bottom'],
  '⿲': ['left', 'inner', 'right'],
  '⿳': ['top', 'inner', 'bottom'],
  '⿸': ['top', 'bottom'],
  '⿹': ['top', 'inner'],
  '⿺': ['left', 'inner'],
  '⿴': ['frame', 'inner'],
  '⿵': ['frame', 'inner'],
  '⿶': ['frame', 'inner'],
  '⿷': ['frame', 'inner'],
};

/** IDS has one 阝 for two radicals: 阜 on the left and 邑 on the right. */
function listParts({ operator, operands }: IdsComposition): Part[] {
  return operands.map((operand, index) => {
    const sideAlias = index === operands.length - 1 ? '⻏' : '⻖';
    return { node: operand === '阝' ? sideAlias : operand, position: OPERAND_POSITIONS[operator]?.[index] ?? 'inner' };
  });
}

function isIndivisible(node: IdsNode): boolean {
  return typeof node === 'string' && (loadSingleComponents().has(node) || findRadicalForm(node) !== undefined);
}

const occurrenceCache = new Map<IdsNode, ComponentOccurrence[]>();

function listPartOccurrences({ node, position }: Part): ComponentOccurrence[] {
  const radical = typeof node === 'string' ? findRadicalForm(node) : undefined;
  const nestedOccurrences = listOccurrences(node).map((nested): ComponentOccurrence => ({
    radical: nested.radical,
    position: nested.position === position ? position : 'inner',
    depth: nested.depth + 1,
    isFragment: nested.isFragment || isIndivisible(node),
  }));
  return radical ? [{ radical, position, depth: 1, isFragment: false }, ...nestedOccurrences] : nestedOccurrences;
}

/** Lists the radical forms among the components of `node` at every depth, in preorder. */
export function listOccurrences(node: IdsNode): ComponentOccurrence[] {
  let occurrences = occurrenceCache.get(node);
  if (occurrences === undefined) {
    const composition = expandNode(node);
    occurrences = composition === null ? [] : listParts(composition).flatMap(listPartOccurrences);
    occurrenceCache.set(node, occurrences);
  }
  return occurrences;
}

/** Returns the least nested occurrence in `character` of a form that satisfies `predicate`. */
export function findOccurrence(
  character: string,
  predicate: (radical: RadicalForm) => boolean,
): RadicalOccurrence | undefined {
  return listOccurrences(character)
    .filter((occurrence) => predicate(occurrence.radical))
    .sort((left, right) => left.depth - right.depth)[0];
}
