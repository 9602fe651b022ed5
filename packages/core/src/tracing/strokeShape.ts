import {
  computeCentroid,
  getPoint,
  measureDistance,
  type Point,
  type Polyline,
  resamplePolyline,
} from '../geometry/polyline';

const SHAPE_POINT_COUNT = 16;
/** Movements shorter than this, in stroke-data units, are jitter. */
const JITTER_RADIUS = 40;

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
