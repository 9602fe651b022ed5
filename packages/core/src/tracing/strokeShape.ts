import {
  computeCentroid,
  getPoint,
  measureDistance,
  measureLength,
  type Point,
  type Polyline,
  resamplePolyline,
} from '../geometry/polyline';
import { findVertexIndexes } from '../geometry/simplify';

const SHAPE_POINT_COUNT = 16;
/** Movements shorter than this, in stroke-data units, are jitter. */
const JITTER_RADIUS = 40;
/** A hook follows the last corner of this depth, in stroke-data units. */
const HOOK_CORNER_DEPTH = 50;
/** A longer end, as a share of the stroke's length, is a main part such as the 竖 of 横折. */
const MAX_HOOK_SHARE = 0.28;

/** A sequence of points with its position separated from its form. */
export interface Shape {
  center: Point;
  /** Relative to `center`. */
  points: Polyline;
  /** The root mean square distance of `points` from `center`. */
  radius: number;
}

/** Returns the mean dot product of corresponding points. */
export function computeMeanDotProduct(left: Polyline, right: Polyline): number {
  return left.reduce((sum, point, index) => {
    const other = getPoint(right, index);
    return sum + (point[0] * other[0] + point[1] * other[1]) / left.length;
  }, 0);
}

export function createShape(points: Polyline): Shape {
  const center = computeCentroid(points);
  const centeredPoints = points.map((point): Point => [point[0] - center[0], point[1] - center[1]]);
  return { center, points: centeredPoints, radius: Math.sqrt(computeMeanDotProduct(centeredPoints, centeredPoints)) };
}

/** Drops inner points near the last retained one, since jitter adds arc length wherever the finger slows down. */
function removeJitter(stroke: Polyline): Polyline {
  const points: Point[] = [];
  stroke.forEach((point, index) => {
    const isEnd = index === 0 || index === stroke.length - 1;
    if (isEnd || measureDistance(getPoint(points, points.length - 1), point) >= JITTER_RADIUS) points.push(point);
  });
  return points;
}

/** Returns the shape of `stroke` with a fixed count of evenly spaced points, so that any two strokes correspond. */
export function createStrokeShape(stroke: Polyline): Shape {
  return createShape(resamplePolyline(removeJitter(stroke), SHAPE_POINT_COUNT));
}

/** Lists the accepted forms of `median`. A Kaiti hook is much larger than a handwritten one, so it is optional. */
export function listStrokeVariants(median: Polyline): Polyline[] {
  const cornerIndex = findVertexIndexes(median, HOOK_CORNER_DEPTH).at(-2) ?? 0;
  const hasHook = measureLength(median.slice(cornerIndex)) < MAX_HOOK_SHARE * measureLength(median);
  return hasHook ? [median, median.slice(0, cornerIndex + 1)] : [median];
}
