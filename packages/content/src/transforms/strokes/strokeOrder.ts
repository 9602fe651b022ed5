import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { ContentError } from '../../ContentError';
import { readDataFile } from '../../sources/dataFile';
import type { Median, StrokeOutlines } from '../../sources/strokeOutlines';
import { getPoint, normalizeVector, resampleMedian, subtractVectors, type Vector } from './geometry';

const CORRECTIONS_FILE = 'corrections/strokeOrder.yaml';

/** Half the width of a typical stroke. */
const CONNECTOR_HALF_WIDTH = 20;

const strokeNumberSchema = z.int().min(1);
const strokeNumbersSchema = z
  .array(strokeNumberSchema)
  .refine((numbers) => new Set(numbers).size === numbers.length, 'stroke numbers must be distinct');

const correctionSchema = z.strictObject({
  join: z.array(z.tuple([strokeNumberSchema, strokeNumberSchema])).default([]),
  reverse: strokeNumbersSchema.default([]),
  order: strokeNumbersSchema.default([]),
  exclude: z.boolean().default(false),
  reason: z.string().min(1),
});

/** Stroke numbers start at 1 and always refer to the source's order. */
export type OrderCorrection = z.infer<typeof correctionSchema>;

interface Stroke {
  path: string;
  median: Median;
}

export function formatOrderProblem(character: string, message: string): string {
  return `${CORRECTIONS_FILE}: ${character}: ${message}`;
}

export function readOrderCorrections(): Map<string, OrderCorrection> {
  return new Map(Object.entries(readDataFile(CORRECTIONS_FILE, z.record(z.string(), correctionSchema))));
}

/** Joins two collinear strokes with a rectangle, which runs counterclockwise like the source's outlines. */
function joinStrokes(first: Stroke, second: Stroke): Stroke {
  // The rectangle spans the tapering half of `first` and the first quarter of `second`.
  const start = getPoint(resampleMedian(first.median, 5), 2);
  const end = getPoint(resampleMedian(second.median, 5), 1);
  const direction = normalizeVector(subtractVectors(end, start));
  const formatCorner = ({ x, y }: Vector, side: 1 | -1): string =>
    [x + side * direction.y * CONNECTOR_HALF_WIDTH, y - side * direction.x * CONNECTOR_HALF_WIDTH]
      .map(Math.round)
      .join(' ');
  const corners = [formatCorner(start, 1), formatCorner(end, 1), formatCorner(end, -1), formatCorner(start, -1)];
  return {
    path: `${first.path} M ${corners.join(' L ')} Z ${second.path}`,
    median: [...first.median, ...second.median],
  };
}

/** Returns `outlines` with strokes joined, reversed and reordered. */
export function correctOutlines(
  character: string,
  outlines: StrokeOutlines,
  { join, reverse, order }: Pick<OrderCorrection, 'join' | 'reverse' | 'order'>,
): StrokeOutlines {
  const strokes = new Map<number, Stroke>(
    outlines.strokes.map((path, index) => [index + 1, { path, median: outlines.medians[index] ?? [] }]),
  );
  const getStroke = (strokeNumber: number): Stroke => {
    const stroke = strokes.get(strokeNumber);
    if (stroke !== undefined) return stroke;
    throw new ContentError([formatOrderProblem(character, `stroke ${strokeNumber} does not exist`)]);
  };
  for (const [firstNumber, secondNumber] of join) {
    strokes.set(firstNumber, joinStrokes(getStroke(firstNumber), getStroke(secondNumber)));
    strokes.delete(secondNumber);
  }
  for (const stroke of reverse.map(getStroke)) stroke.median = [...stroke.median].reverse();

  const positions = [...order].sort((left, right) => left - right);
  const reorderedStrokes = order.map(getStroke);
  const result = [...strokes].map(
    ([strokeNumber, stroke]) => reorderedStrokes[positions.indexOf(strokeNumber)] ?? stroke,
  );
  const correctedOutlines = { strokes: result.map(({ path }) => path), medians: result.map(({ median }) => median) };
  if (isDeepStrictEqual(correctedOutlines, outlines)) {
    throw new ContentError([formatOrderProblem(character, 'the correction changes nothing')]);
  }
  return correctedOutlines;
}
