import { expect, it } from '@jest/globals';
import { measureDistance } from '@tiantian/core';

import { positionStrokeNumbers } from './positionStrokeNumbers';

const BADGE_SIZE = 20;

function createHorizontalStroke(x, y) {
  return [
    [x, y],
    [x + 50, y],
  ];
}

it('separates the badges of strokes that start at the same point', () => {
  const stroke = createHorizontalStroke(100, 100);
  expect(measureDistance(...positionStrokeNumbers([stroke, stroke], BADGE_SIZE, 300))).toBeGreaterThanOrEqual(
    BADGE_SIZE,
  );
});

it('keeps a badge inside the grid', () => {
  expect(positionStrokeNumbers([createHorizontalStroke(0, 0)], BADGE_SIZE, 300)).toEqual([[10, 10]]);
});
