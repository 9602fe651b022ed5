export type Point = readonly [x: number, y: number];
export type Polyline = readonly Point[];

const ORIGIN: Point = [0, 0];

/** Converts a stroke median, whose points are plain arrays. */
export function toPolyline(median: readonly (readonly number[])[]): Polyline {
  return median.map((point): Point => [point[0] ?? 0, point[1] ?? 0]);
}

/** Returns the point at `index`, or the origin if `index` is out of range. */
export function getPoint(polyline: Polyline, index: number): Point {
  return polyline[index] ?? ORIGIN;
}

export function measureDistance(start: Point, end: Point): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function measureLength(polyline: Polyline): number {
  let length = 0;
  for (let index = 1; index < polyline.length; index += 1) {
    length += measureDistance(getPoint(polyline, index - 1), getPoint(polyline, index));
  }
  return length;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Returns the mean of `points`, or the origin if there are none. */
export function computeCentroid(points: readonly Point[]): Point {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point[0] / points.length;
    y += point[1] / points.length;
  }
  return [x, y];
}

export function reversePolyline(polyline: Polyline): Polyline {
  return [...polyline].reverse();
}

/** Returns `pointCount` (at least 2) points at equal arc lengths along `polyline`, both ends included. */
export function resamplePolyline(polyline: Polyline, pointCount: number): Polyline {
  const spacing = measureLength(polyline) / (pointCount - 1);
  const points: Point[] = [];
  let startLength = 0;
  for (let index = 1; index < polyline.length; index += 1) {
    const start = getPoint(polyline, index - 1);
    const end = getPoint(polyline, index);
    const segmentLength = measureDistance(start, end);
    while (points.length < pointCount - 1 && points.length * spacing < startLength + segmentLength) {
      points.push(interpolatePoint(start, end, (points.length * spacing - startLength) / segmentLength));
    }
    startLength += segmentLength;
  }
  while (points.length < pointCount) points.push(getPoint(polyline, polyline.length - 1));
  return points;
}

export function mapPoints(polylines: readonly Polyline[], transformPoint: (point: Point) => Point): Polyline[] {
  return polylines.map((polyline) => polyline.map(transformPoint));
}

export function forEachSegment(polylines: readonly Polyline[], visitSegment: (start: Point, end: Point) => void): void {
  for (const polyline of polylines) {
    for (let index = 1; index < polyline.length; index += 1) {
      visitSegment(getPoint(polyline, index - 1), getPoint(polyline, index));
    }
  }
}
