import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDecomposition, type IdsNode, listComponents, parseIds } from './ids';

const { node: nodeArbitrary } = fc.letrec<{ node: IdsNode }>((tie) => ({
  node: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom('木', '𧾷', '{56}'),
    fc.record({ operator: fc.constantFrom('⿰', '⿸'), operands: fc.tuple(tie('node'), tie('node')) }),
    fc.record({ operator: fc.constant('⿳'), operands: fc.tuple(tie('node'), tie('node'), tie('node')) }),
  ),
}));

function formatIds(node: IdsNode): string {
  return typeof node === 'string' ? node : node.operator + node.operands.map(formatIds).join('');
}

describe('parseIds', () => {
  it('round-trips every tree', () => {
    fc.assert(
      fc.property(nodeArbitrary, (node) => {
        expect(parseIds(formatIds(node))).toEqual(node);
      }),
      { seed: 1 },
    );
  });

  it('rejects a missing operand', () => {
    expect(() => parseIds('⿰木')).toThrow('lacks an operand');
  });

  it('rejects trailing tokens', () => {
    expect(() => parseIds('⿰木木木')).toThrow('trailing tokens');
  });
});

describe('getDecomposition', () => {
  it('prefers the mainland glyph', () => {
    expect(getDecomposition('唇')).toEqual({ operator: '⿸', operands: ['辰', '口'] });
  });

  it('returns null for a character without components', () => {
    expect(getDecomposition('人')).toBeNull();
  });
});

describe('listComponents', () => {
  it('lists nested components in preorder', () => {
    expect(listComponents('湖').slice(0, 4)).toEqual(['氵', '胡', '古', '十']);
  });
});
