import { getPoint, interpolatePoint, measureDistance, measureLength, type Polyline } from '@tiantian/core';

/** Wide enough to cover the thickest part of any stroke outline. */
export const REVEAL_LINE_WIDTH = 200;

/**
 * Returns the line that reveals a stroke. It starts half a line width before `median`, so that the round cap
 * enters the outline gradually instead of appearing whole on the first frame.
 */
export function getRevealPath(median: Polyline): { pathData: string; length: number } {
  const first = getPoint(median, 0);
  const second = getPoint(median, 1);
  const leadFraction = REVEAL_LINE_WIDTH / 2 / Math.max(measureDistance(first, second), 1);
  const points = [interpolatePoint(first, second, -leadFraction), ...median];
  return { pathData: `M${points.map((point) => point.join(' ')).join('L')}`, length: measureLength(points) };
}
