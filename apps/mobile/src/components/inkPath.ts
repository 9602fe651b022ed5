import type { Polyline } from '@tiantian/core';

/** Returns an SVG path that smooths `points` with quadratic curves through their midpoints. One point makes a dot. */
export function getInkPath(points: Polyline): string {
  'worklet';
  const first = points[0];
  if (!first) return '';
  let path = `M${first[0]} ${first[1]}`;
  let previous = first;
  for (const point of points) {
    path += `Q${previous[0]} ${previous[1]} ${(previous[0] + point[0]) / 2} ${(previous[1] + point[1]) / 2}`;
    previous = point;
  }
  // Android draws no cap for a path of zero length.
  return `${path}L${previous[0] + 0.01} ${previous[1]}`;
}
