import { getDecomposition, type IdsComposition, type IdsNode } from '../../sources/ids';
import { deriveSequence, loadSequenceTable } from './strokeSequences';

export interface ComponentStrokes {
  component: string;
  /** The operator and operand index that the component has in its parent, such as "⿰0"; empty for a whole character. */
  position: string;
  /** The component's strokes as ascending indexes into the character's sequence. */
  strokeIndexes: number[];
}

/** A component may change two classes with its position: 车 is 1512 alone and 1521 on the left. */
const MAX_CLASS_MISMATCHES = 2;

/** The middle one of three operands may be written first, as in 樂, or last, as in 爽. */
const TERNARY_ORDERS = [
  [0, 1, 2],
  [1, 0, 2],
  [0, 2, 1],
];

/** Operators whose first operand is rarely complete before the second starts, so operand order cannot break a tie. */
const INTERLEAVING_OPERATORS = '⿴⿷⿻';

interface OperandStroke {
  operandIndex: number;
  strokeClass: string;
}

/** Lists `outer` with `inner` inserted at each offset, last offset first. */
function listInsertions(outer: OperandStroke[], inner: OperandStroke[]): OperandStroke[][] {
  return outer.map((_, index) => {
    const offset = outer.length - index;
    return [...outer.slice(0, offset), ...inner, ...outer.slice(offset)];
  });
}

/** Lists the orders in which the operands may be written. One may interrupt the other: 国 closes 囗 after 玉. */
function listWritingOrders(operands: OperandStroke[][]): OperandStroke[][] {
  const [first = [], second = []] = operands;
  if (operands.length === 2) return [...listInsertions(first, second), ...listInsertions(second, first)];
  return TERNARY_ORDERS.map((order) => order.flatMap((operandIndex) => operands[operandIndex] ?? []));
}

/** Returns the sequence of each operand. An operand with no known sequence takes the remaining strokes as "?". */
function listOperandSequences({ operands }: IdsComposition, strokeCount: number): string[] {
  const sequences = operands.map((operand) => deriveSequence(operand, loadSequenceTable()));
  const remainingCount = Math.max(strokeCount - sequences.join('').length, 1);
  return sequences.map((sequence) => sequence ?? '?'.repeat(remainingCount));
}

/** Returns the operand index of each stroke of `sequence`, or null if the sequence does not determine them. */
function assignOperands(composition: IdsComposition, sequence: string): number[] | null {
  const sequences = listOperandSequences(composition, sequence.length);
  if (sequences.join('').length !== sequence.length) return null;
  const orders = listWritingOrders(
    sequences.map((classes, operandIndex) => [...classes].map((strokeClass) => ({ operandIndex, strokeClass }))),
  );
  const mismatchCounts = orders.map(
    (order) => order.filter(({ strokeClass }, index) => strokeClass !== '?' && strokeClass !== sequence[index]).length,
  );
  const minimum = Math.min(...mismatchCounts, MAX_CLASS_MISMATCHES);
  const [bestOrder, equalOrder] = orders.filter((_, index) => mismatchCounts[index] === minimum);
  const isAmbiguous = equalOrder !== undefined && INTERLEAVING_OPERATORS.includes(composition.operator);
  if (bestOrder === undefined || isAmbiguous) return null;
  return bestOrder.map((stroke) => stroke.operandIndex);
}

/** Lists `character` and its components at every depth with their strokes. A component precedes its own components. */
export function locateComponents(character: string, sequence: string): ComponentStrokes[] {
  const locateNode = (node: IdsNode, position: string, strokeIndexes: number[]): ComponentStrokes[] => {
    if (typeof node === 'string') {
      const decomposition = getDecomposition(node);
      const components = decomposition === null ? [] : locateNode(decomposition, position, strokeIndexes);
      return [{ component: node, position, strokeIndexes }, ...components];
    }
    const operandIndexes = assignOperands(node, strokeIndexes.map((index) => sequence[index]).join(''));
    if (operandIndexes === null) return [];
    return node.operands.flatMap((operand, operandIndex) => {
      const operandStrokeIndexes = strokeIndexes.filter((_, index) => operandIndexes[index] === operandIndex);
      return locateNode(operand, `${node.operator}${operandIndex}`, operandStrokeIndexes);
    });
  };
  return locateNode(character, '', [...[...sequence].keys()]);
}
