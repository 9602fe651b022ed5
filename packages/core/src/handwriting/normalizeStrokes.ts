import { forEachSegment, mapPoints, measureLength, type Polyline } from '../geometry/polyline';
import { limitPointCount, simplifyPolyline } from '../geometry/simplify';
import { computeInkMoments } from './inkMoments';

/** Deviations below this fraction of the character's size are touch noise. */
const NOISE_TOLERANCE = 0.012;
/** A segment counts towards the slant of an axis if its slope against that axis is below this. */
const MAX_SLANT_SLOPE = 0.55;
/** Length of unslanted ink, in character sizes, added to each estimate so that 人 or 八 is not sheared upright. */
const SLANT_PRIOR_LENGTH = 0.3;
/** The share of each axis's variance that is taken from the other axis, so that 一 is not stretched to a square. */
const VARIANCE_MIXING = 0.2;
/** The standard deviation of normalized ink: the range −1…1 then holds nearly all of it. */
const NORMALIZED_DEVIATION = 0.5;
// These two remove about half of an imbalance. Removing all of it also removes differences between characters.
const SHEAR_CORRECTION = 0.8;
const TAPER_CORRECTION = 4.8;

function fitToUnitSquare(strokes: readonly Polyline[]): Polyline[] {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const stroke of strokes) {
    for (const point of stroke) {
      left = Math.min(left, point[0]);
      top = Math.min(top, point[1]);
      right = Math.max(right, point[0]);
      bottom = Math.max(bottom, point[1]);
    }
  }
  const size = Math.max(right - left, bottom - top);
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

/** Moves the centre of the ink to the origin and scales each axis to NORMALIZED_DEVIATION. */
function standardizeAxes(strokes: readonly Polyline[]): Polyline[] {
  const { x, y, xx, yy } = computeInkMoments(strokes);
  const varianceX = xx - x * x;
  const varianceY = yy - y * y;
  const varianceShift = VARIANCE_MIXING * (varianceY - varianceX);
  const scaleX = NORMALIZED_DEVIATION / Math.sqrt(varianceX + varianceShift);
  const scaleY = NORMALIZED_DEVIATION / Math.sqrt(varianceY - varianceShift);
  return mapPoints(strokes, (point) => [(point[0] - x) * scaleX, (point[1] - y) * scaleY]);
}

/** Reduces the differences in size and offset between opposite halves, as when one component is drawn too large. */
function balanceHalves(standardizedStrokes: readonly Polyline[]): Polyline[] {
  const { xy, xxy, xyy } = computeInkMoments(standardizedStrokes);
  const shear = SHEAR_CORRECTION * xy;
  return mapPoints(standardizedStrokes, (point) => [
    point[0] * (1 - Math.tanh(TAPER_CORRECTION * xxy * point[1])) - shear * point[1],
    point[1] * (1 - Math.tanh(TAPER_CORRECTION * xyy * point[0])) - shear * point[0],
  ]);
}

/**
 * Removes the position, size, aspect ratio, slant and touch noise of `strokes`. The result is centred on the origin and
 * spans about −1…1. It is empty if `strokes` holds only taps.
 */
export function normalizeStrokes(strokes: readonly Polyline[]): Polyline[] {
  const boundedStrokes = strokes.filter((stroke) => stroke.length > 0).map(limitPointCount);
  if (!boundedStrokes.some((stroke) => measureLength(stroke) > 0)) return [];
  const denoisedStrokes = fitToUnitSquare(boundedStrokes).map((stroke) => simplifyPolyline(stroke, NOISE_TOLERANCE));
  return standardizeAxes(balanceHalves(standardizeAxes(removeSlant(denoisedStrokes))));
}
