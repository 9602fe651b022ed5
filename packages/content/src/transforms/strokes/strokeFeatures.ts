import type { Median } from '../../sources/strokeOutlines';
import {
  getChord,
  listSegments,
  measureLength,
  measureStraightness,
  normalizeVector,
  resampleMedian,
  type Vector,
} from './geometry';

/** Twelve segments resolve the shortest hooks. */
const POINT_COUNT = 13;

/** Below this, a stroke turns, and its farthest point in the final direction need not be its tip. */
const MIN_STRAIGHTNESS = 0.9;

/** At this distance from the tip, 提 and 捺 are about 20 units wide, 横 35 and 点 45. */
const TIP_DEPTH = 22;

/** Makes the difference between a pointed and a blunt tip outweigh a difference of 15° in direction. */
const TIP_WIDTH_WEIGHT = 1 / 14;

/** Measures the polygon of the path's control points across `direction`, TIP_DEPTH before its end. */
function measureTipWidth(path: string, direction: Vector): number {
  const vertices = [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    along: Number(x) * direction.x + Number(y) * direction.y,
    across: Number(y) * direction.x - Number(x) * direction.y,
  }));
  const section = Math.max(...vertices.map((vertex) => vertex.along)) - TIP_DEPTH;
  const intersections = vertices.flatMap((end, index) => {
    const start = vertices.at(index - 1) ?? end;
    const fraction = (section - start.along) / (end.along - start.along);
    return fraction >= 0 && fraction <= 1 ? [start.across + (end.across - start.across) * fraction] : [];
  });
  return Math.max(...intersections) - Math.min(...intersections);
}

/** Returns the feature vector of a stroke's shape: its directions, its length and the width of its tip. */
export function extractFeatures(path: string, median: Median): number[] {
  const points = resampleMedian(median, POINT_COUNT);
  const directions = listSegments(points).map(normalizeVector);
  const isStraight = measureStraightness(median) >= MIN_STRAIGHTNESS;
  const tipWidth = isStraight ? measureTipWidth(path, normalizeVector(getChord(points.slice(-4)))) : 0;
  return [...directions.flatMap(({ x, y }) => [x, y]), Math.log(measureLength(median)), tipWidth * TIP_WIDTH_WEIGHT];
}
