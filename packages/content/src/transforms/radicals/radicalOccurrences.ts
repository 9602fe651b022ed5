import { expandNode, type IdsComposition, type IdsNode } from '../../sources/ids';
import { isIndivisible, loadStructures } from '../structure/structures';
import { findRadicalForm, type Position, type RadicalForm } from './radicalTable';

/** A radical form that is visible in a character. */
export interface RadicalOccurrence {
  radical: RadicalForm;
  position: Position | 'whole';
}

interface ComponentOccurrence extends RadicalOccurrence {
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

/** Lists the operands with their positions. 阝 becomes the alias of 邑 on the right, and that of 阜 elsewhere. */
export function listParts({ operator, operands }: IdsComposition): Part[] {
  return operands.map((operand, index) => {
    const sideAlias = index === operands.length - 1 ? '⻏' : '⻖';
    return { node: operand === '阝' ? sideAlias : operand, position: OPERAND_POSITIONS[operator]?.[index] ?? 'inner' };
  });
}

const occurrenceCache = new Map<IdsNode, ComponentOccurrence[]>();

function listPartOccurrences({ node, position }: Part): ComponentOccurrence[] {
  const radical = findRadicalForm(node);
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
  const [occurrence] = listOccurrences(character)
    .filter(({ radical }) => predicate(radical))
    .sort((left, right) => left.depth - right.depth);
  // An undivided character has no sides: the 大 of 太 is not 大字头.
  return occurrence && loadStructures().get(character) === 'single' ? { ...occurrence, position: 'inner' } : occurrence;
}
