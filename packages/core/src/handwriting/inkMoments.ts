import {
  computeCentroid,
  forEachSegment,
  interpolatePoint,
  measureDistance,
  type Point,
  type Polyline,
} from '../geometry/polyline';

/** Two-point Gauss–Legendre quadrature, which is exact up to the third moments of a segment. */
const QUADRATURE_OFFSET = 0.5 / Math.sqrt(3);
/** Every stroke also counts as this length of ink at its centroid, so that a tapped dot has weight. */
const DOT_LENGTH = 0.05;

/** The means of coordinate products over the ink, weighted by arc length: `xxy` is the mean of x · x · y. */
type InkMoments = Record<'x' | 'y' | 'xx' | 'xy' | 'yy' | 'xxy' | 'xyy', number>;

export function computeInkMoments(strokes: readonly Polyline[]): InkMoments {
  const moments: InkMoments = { x: 0, y: 0, xx: 0, xy: 0, yy: 0, xxy: 0, xyy: 0 };
  let totalWeight = 0;
  function addPoint(point: Point, weight: number): void {
    const x = point[0];
    const y = point[1];
    totalWeight += weight;
    const share = weight / totalWeight;
    moments.x += share * (x - moments.x);
    moments.y += share * (y - moments.y);
    moments.xx += share * (x * x - moments.xx);
    moments.xy += share * (x * y - moments.xy);
    moments.yy += share * (y * y - moments.yy);
    moments.xxy += share * (x * x * y - moments.xxy);
    moments.xyy += share * (x * y * y - moments.xyy);
  }
  for (const stroke of strokes) addPoint(computeCentroid(stroke), DOT_LENGTH);
  forEachSegment(strokes, (start, end) => {
    const halfLength = measureDistance(start, end) / 2;
    addPoint(interpolatePoint(start, end, 0.5 - QUADRATURE_OFFSET), halfLength);
    addPoint(interpolatePoint(start, end, 0.5 + QUADRATURE_OFFSET), halfLength);
  });
  return moments;
}
