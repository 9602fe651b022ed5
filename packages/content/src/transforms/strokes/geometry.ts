import type { Median } from '../../sources/strokeOutlines';

export interface Vector {
  x: number;
  y: number;
}

const ORIGIN: Vector = { x: 0, y: 0 };

export function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y };
}

function getMagnitude({ x, y }: Vector): number {
  return Math.sqrt(x * x + y * y);
}

export function normalizeVector(vector: Vector): Vector {
  const magnitude = getMagnitude(vector);
  return magnitude === 0 ? ORIGIN : { x: vector.x / magnitude, y: vector.y / magnitude };
}

/** Returns the point of `median` at `index`, which counts from the end if negative. */
export function getPoint(median: Median, index: number): Vector {
  const point = median.at(index);
  return { x: point?.[0] ?? 0, y: point?.[1] ?? 0 };
}

/** Returns the vector from the first point of `median` to the last. */
export function getChord(median: Median): Vector {
  return subtractVectors(getPoint(median, -1), getPoint(median, 0));
}

/** Lists the vectors between consecutive points of `median`. */
export function listSegments(median: Median): Vector[] {
  return median.slice(1).map((_, index) => subtractVectors(getPoint(median, index + 1), getPoint(median, index)));
}

export function measureLength(median: Median): number {
  return listSegments(median).reduce((length, segment) => length + getMagnitude(segment), 0);
}

/** Returns the chord's length divided by the length of `median`: 1 for a straight line. */
export function measureStraightness(median: Median): number {
  return getMagnitude(getChord(median)) / measureLength(median);
}

/** Returns `pointCount` points at equal distances along `median`, both ends included. */
export function resampleMedian(median: Median, pointCount: number): Median {
  const spacing = measureLength(median) / (pointCount - 1);
  const points: Median = [];
  let startDistance = 0;
  listSegments(median).forEach((segment, index) => {
    const start = getPoint(median, index);
    const length = getMagnitude(segment);
    while (points.length < pointCount - 1 && points.length * spacing < startDistance + length) {
      const fraction = (points.length * spacing - startDistance) / length;
      points.push([start.x + segment.x * fraction, start.y + segment.y * fraction]);
    }
    startDistance += length;
  });
  return [...points, ...median.slice(-1)];
}

export function getSquaredDistance(left: readonly number[], right: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    const difference = (left[index] ?? 0) - (right[index] ?? 0);
    sum += difference * difference;
  }
  return sum;
}
