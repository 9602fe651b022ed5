import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRandom, shuffleItems } from './random';

const generateNumbers = (seed) => Array.from({ length: 20 }, createRandom(seed));

describe('createRandom', () => {
  it('repeats its sequence for the same seed', () => {
    expect(generateNumbers(7)).toEqual(generateNumbers(7));
  });

  it('returns different sequences for consecutive timestamps', () => {
    expect(generateNumbers(1_800_000_000_000)).not.toEqual(generateNumbers(1_800_000_000_001));
  });

  it('stays in [0, 1)', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => generateNumbers(seed).every((value) => value >= 0 && value < 1)),
      { seed: 1 },
    );
  });
});

describe('shuffleItems', () => {
  it('returns a permutation without mutating its input', () => {
    expect(shuffleItems(Object.freeze([1, 2, 2, 3]), createRandom(1)).sort()).toEqual([1, 2, 2, 3]);
  });

  it('returns each permutation equally often', () => {
    const random = createRandom(1);
    const results = Array.from({ length: 6000 }, () => shuffleItems(['a', 'b', 'c'], random).join(''));
    for (const permutation of ['abc', 'acb', 'bac', 'bca', 'cab', 'cba']) {
      expect(Math.abs(results.filter((result) => result === permutation).length - 1000)).toBeLessThan(100);
    }
  });
});
