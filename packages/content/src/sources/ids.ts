import { memoize } from '../memoize';
import { queryMojidata } from './mojidata';

/** An Ideographic Description Character with its operands: ⿰氵可 is `{ operator: '⿰', operands: ['氵', '可'] }`. */
export interface IdsComposition {
  operator: string;
  operands: IdsNode[];
}

/** A leaf is one character, or a placeholder such as "{56}" for a component that Unicode does not encode. */
export type IdsNode = string | IdsComposition;

const TOKEN_PATTERN = /\{\d+\}|[^〾]/gu; // 〾 only marks a sequence as approximate.
const UNARY_OPERATORS = '\u2ffe\u2fff';
const BINARY_OPERATORS = '⿰⿱⿴⿵⿶⿷⿸⿹⿺⿻\u2ffc\u2ffd';
const TERNARY_OPERATORS = '⿲⿳';
/** Describes a character as another one minus a stroke, so its operands are not components. */
const SUBTRACTION_OPERATOR = '\u31ef';

function getArity(token: string): number {
  return [UNARY_OPERATORS, BINARY_OPERATORS, TERNARY_OPERATORS].findIndex((operators) => operators.includes(token)) + 1;
}

/** Parses an Ideographic Description Sequence, which is in prefix notation. */
export function parseIds(sequence: string): IdsNode {
  const tokens: string[] = sequence.match(TOKEN_PATTERN) ?? [];
  const parseNode = (): IdsNode => {
    const token = tokens.shift();
    if (token === undefined) throw new SyntaxError(`sequence "${sequence}" lacks an operand`);
    const arity = getArity(token);
    return arity === 0 ? token : { operator: token, operands: Array.from({ length: arity }, parseNode) };
  };
  const root = parseNode();
  if (tokens.length > 0) throw new SyntaxError(`sequence "${sequence}" has trailing tokens "${tokens.join('')}"`);
  return root;
}

/** Source G is the mainland glyph. Later rows overwrite earlier ones, so the preferred row sorts last. */
const loadSequences = memoize((): Map<string, string> => {
  const rows = queryMojidata<{ UCS: string; IDS: string }>(
    `SELECT UCS, IDS FROM ids ORDER BY INSTR(source, 'G') > 0, rowid DESC`,
  );
  return new Map(rows.map((row) => [row.UCS, row.IDS]));
});

/** Returns the top-level decomposition of the mainland glyph of `character`, or null if it has no components. */
export function getDecomposition(character: string): IdsComposition | null {
  const sequence = loadSequences().get(character);
  if (sequence === undefined || sequence.includes(SUBTRACTION_OPERATOR)) return null;
  const root = parseIds(sequence);
  return typeof root === 'string' || UNARY_OPERATORS.includes(root.operator) ? null : root;
}

/** Returns `node` if it is a composition, and otherwise the decomposition of that leaf. */
export function expandNode(node: IdsNode): IdsComposition | null {
  return typeof node === 'string' ? getDecomposition(node) : node;
}

/** Lists the leaves of `node` in sequence order, without decomposing them. */
function listLeaves(node: IdsNode): string[] {
  return typeof node === 'string' ? [node] : node.operands.flatMap(listLeaves);
}

/** Lists the distinct components of `character` at every depth, in preorder: 湖 gives 氵, 胡, 古, 十, … */
export function listComponents(character: string): string[] {
  const decomposition = getDecomposition(character);
  if (decomposition === null) return [];
  return [...new Set(listLeaves(decomposition).flatMap((leaf) => [leaf, ...listComponents(leaf)]))];
}
