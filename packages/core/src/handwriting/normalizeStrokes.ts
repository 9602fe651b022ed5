import { forEachSegment, mapPoints, measureDistance, type Polyline, resamplePolyline } from '../geometry/polyline';
import { simplifyPolyline } from '../geometry/simplify';

/** Bounds the work for a scribble, and still resolves the four turns of 横折折折钩. */
const MAX_STROKE_POINTS = 48;
/** Deviations below this fraction of the character's size are touch noise. */
const NOISE_TOLERANCE = 0.012;
/** A segment counts towards the slant of an axis if its slope against that axis is below this. */
const MAX_SLANT_SLOPE = 0.55;
/** Length of unslanted ink, in character sizes, added to each estimate so that 人 or 八 is not sheared upright. */
const SLANT_PRIOR_LENGTH = 0.3;
/** The share of each axis's variance that is taken from the other axis, so that 一 is not stretched to a square. */
const VARIANCE_MIXING = 0.1;
/** The standard deviation of normalized ink: the range −1…1 then holds nearly all of it. */
const NORMALIZED_DEVIATION = 0.5;

function fitToUnitSquare(strokes: readonly Polyline[]): Polyline[] {
  const points = strokes.flat();
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const size = Math.max(Math.max(...xValues) - left, Math.max(...yValues) - top);
  return mapPoints(strokes, (point) => [(point[0] - left) / size, (point[1] - top) / size]);
}

/** Returns the mean slope of the segments that run roughly along `axis` (0 for x, 1 for y). */
function estimateSlant(strokes: readonly Polyline[], axis: 0 | 1): number {
  const crossAxis = axis === 0 ? 1 : 0;
  let slopeSum = 0;
  let weightSum = SLANT_PRIOR_LENGTH;
  forEachSegment(strokes, (start, end) => {
    const run = end[axis] - start[axis];
    const slope = (end[crossAxis] - start[crossAxis]) / run;
    if (Math.abs(slope) < MAX_SLANT_SLOPE) {
      const weight = Math.abs(run) * (1 - (slope / MAX_SLANT_SLOPE) ** 2);
      slopeSum += weight * slope;
      weightSum += weight;
    }
  });
  return slopeSum / weightSum;
}

function removeSlant(strokes: readonly Polyline[]): Polyline[] {
  const horizontalSlant = estimateSlant(strokes, 0);
  const verticalSlant = estimateSlant(strokes, 1);
  return mapPoints(strokes, (point) => [point[0] - verticalSlant * point[1], point[1] - horizontalSlant * point[0]]);
}

/** Returns the moments of the ink along `axis`, weighted by arc length. Both are NaN if the ink has no length. */
function computeMoments(strokes: readonly Polyline[], axis: 0 | 1): { mean: number; variance: number } {
  let totalLength = 0;
  let sum = 0;
  let squareSum = 0;
  forEachSegment(strokes, (start, end) => {
    const length = measureDistance(start, end);
    totalLength += length;
    sum += (length * (start[axis] + end[axis])) / 2;
    squareSum += (length * (start[axis] * start[axis] + start[axis] * end[axis] + end[axis] * end[axis])) / 3;
  });
  const mean = sum / totalLength;
  return { mean, variance: squareSum / totalLength - mean * mean };
}

function normalizeMoments(strokes: readonly Polyline[]): Polyline[] {
  const x = computeMoments(strokes, 0);
  const y = computeMoments(strokes, 1);
  const hasExtent = x.variance + y.variance > NOISE_TOLERANCE ** 2;
  if (!hasExtent) return [];
  const varianceShift = VARIANCE_MIXING * (y.variance - x.variance);
  const scaleX = NORMALIZED_DEVIATION / Math.sqrt(x.variance + varianceShift);
  const scaleY = NORMALIZED_DEVIATION / Math.sqrt(y.variance - varianceShift);
  return mapPoints(strokes, (point) => [(point[0] - x.mean) * scaleX, (point[1] - y.mean) * scaleY]);
}

/**
 * Removes the position, size, aspect ratio, slant and touch noise of `strokes`. The result is centred on the origin and
 * spans about −1…1. It is empty if `strokes` holds only taps.
 */
export function normalizeStrokes(strokes: readonly Polyline[]): Polyline[] {
  const boundedStrokes = strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => (stroke.length > MAX_STROKE_POINTS ? resamplePolyline(stroke, MAX_STROKE_POINTS) : stroke));
  const denoisedStrokes = fitToUnitSquare(boundedStrokes).map((stroke) => simplifyPolyline(stroke, NOISE_TOLERANCE));
  return normalizeMoments(removeSlant(denoisedStrokes));
}
