import { getPoint, interpolatePoint, measureDistance, type Point, type Polyline, resamplePolyline } from './polyline';

/** Enough to resolve the four turns of 横折折折钩. */
const MAX_STROKE_POINTS = 48;

function measureSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  if (dotProduct <= 0) return measureDistance(point, start);
  return measureDistance(point, interpolatePoint(start, end, Math.min(dotProduct / squaredLength, 1)));
}

function findInnerVertexIndexes(polyline: Polyline, startIndex: number, endIndex: number, tolerance: number): number[] {
  const start = getPoint(polyline, startIndex);
  const end = getPoint(polyline, endIndex);
  let farthestIndex = startIndex;
  let farthestDistance = tolerance;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const distance = measureSegmentDistance(getPoint(polyline, index), start, end);
    if (distance > farthestDistance) {
      farthestIndex = index;
      farthestDistance = distance;
    }
  }
  if (farthestIndex === startIndex) return [];
  return [
    ...findInnerVertexIndexes(polyline, startIndex, farthestIndex, tolerance),
    farthestIndex,
    ...findInnerVertexIndexes(polyline, farthestIndex, endIndex, tolerance),
  ];
}

/** Returns the indexes of the points of a non-empty `polyline` that Douglas–Peucker keeps, both ends included. */
export function findVertexIndexes(polyline: Polyline, tolerance: number): number[] {
  const lastIndex = polyline.length - 1;
  return [0, ...findInnerVertexIndexes(polyline, 0, lastIndex, tolerance), lastIndex];
}

/** Drops points of a non-empty `polyline` so that none is farther than `tolerance` from the result. */
export function simplifyPolyline(polyline: Polyline, tolerance: number): Polyline {
  return findVertexIndexes(polyline, tolerance).map((index) => getPoint(polyline, index));
}

/** Resamples a long touch trajectory, which bounds the time and recursion depth of simplifying a scribble. */
export function limitPointCount(stroke: Polyline): Polyline {
  return stroke.length > MAX_STROKE_POINTS ? resamplePolyline(stroke, MAX_STROKE_POINTS) : stroke;
}
