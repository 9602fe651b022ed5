import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { correctOutlines, type OrderCorrection } from './strokeOrder';

const outlines = {
  strokes: ['a', 'b', 'c', 'd'],
  medians: [0, 200, 400, 600].map((x) => [
    [x, 0],
    [x + 100, 0],
  ]),
};

function applyCorrection(correction: Partial<OrderCorrection>) {
  return correctOutlines('字', outlines, { join: [], reverse: [], order: [], ...correction });
}

describe('correctOutlines', () => {
  it('reorders only the listed strokes', () => {
    expect(applyCorrection({ order: [4, 2] }).strokes).toEqual(['a', 'd', 'c', 'b']);
  });

  it('keeps each path with its median under any order', () => {
    const orders = fc.shuffledSubarray([1, 2, 3, 4]).filter((order) => order.join() !== [...order].sort().join());
    const property = fc.property(orders, (order) => {
      const { strokes, medians } = applyCorrection({ order });
      expect(outlines.strokes.map((path) => medians[strokes.indexOf(path)])).toEqual(outlines.medians);
    });
    fc.assert(property, { seed: 1 });
  });

  it('reverses a median', () => {
    expect(applyCorrection({ reverse: [1] }).medians[0]?.map(([x]) => x)).toEqual([100, 0]);
  });

  it('joins two paths with a counterclockwise rectangle', () => {
    expect(applyCorrection({ join: [[1, 2]] }).strokes).toEqual([
      'a M 50 -20 L 225 -20 L 225 20 L 50 20 Z b',
      'c',
      'd',
    ]);
  });

  it('rejects a correction that changes nothing', () => {
    expect(() => applyCorrection({ order: [1, 2] })).toThrow('strokeOrder.yaml: 字: the correction changes nothing');
  });

  it('rejects a stroke number that does not exist', () => {
    expect(() => applyCorrection({ order: [5, 1] })).toThrow('strokeOrder.yaml: 字: stroke 5 does not exist');
  });
});
