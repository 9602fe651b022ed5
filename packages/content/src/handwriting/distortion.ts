import { computeCentroid, mapPoints, type Point, type Polyline, simplifyPolyline } from '@tiantian/core';

import { perturbStrokes } from './strokeEdits';

// Lengths are in stroke-data units, in which a character is about 800 wide.
const MAX_SIMPLIFY_TOLERANCE = 60;
const MAX_STROKE_OFFSET = 45;
const MAX_STROKE_SCALING = 0.3;
const MAX_STROKE_SHEAR = 0.2;
const MAX_CHARACTER_SCALING = 0.2;
const MAX_CHARACTER_SHEAR = 0.18;
const MAX_WAVE_AMPLITUDE = 60;
const MAX_WAVE_NUMBER = 0.007;
const PERTURBATION_PROBABILITY = 0.4;

/** Returns a uniform random number between −`limit` and `limit`. */
export function sampleSymmetric(limit: number, random: () => number): number {
  return (2 * random() - 1) * limit;
}

function createAffineMap(
  center: Point,
  maxScaling: number,
  maxShear: number,
  maxOffset: number,
  random: () => number,
): (point: Point) => Point {
  const scaleX = 1 + sampleSymmetric(maxScaling, random);
  const scaleY = 1 + sampleSymmetric(maxScaling, random);
  const shearX = sampleSymmetric(maxShear, random);
  const shearY = sampleSymmetric(maxShear, random);
  const targetX = center[0] + sampleSymmetric(maxOffset, random);
  const targetY = center[1] + sampleSymmetric(maxOffset, random);
  return (point) => {
    const x = point[0] - center[0];
    const y = point[1] - center[1];
    return [targetX + scaleX * x + shearX * y, targetY + scaleY * y + shearY * x];
  };
}

/** Returns a smooth random displacement field, which changes the proportions of a character's components. */
function createWave(random: () => number): (point: Point) => number {
  const amplitude = sampleSymmetric(MAX_WAVE_AMPLITUDE, random);
  const waveNumberX = sampleSymmetric(MAX_WAVE_NUMBER, random);
  const waveNumberY = sampleSymmetric(MAX_WAVE_NUMBER, random);
  const phase = sampleSymmetric(Math.PI, random);
  return (point) => amplitude * Math.sin(waveNumberX * point[0] + waveNumberY * point[1] + phase);
}

function distortStroke(stroke: Polyline, random: () => number): Polyline {
  const simplified = simplifyPolyline(stroke, random() * MAX_SIMPLIFY_TOLERANCE);
  return simplified.map(
    createAffineMap(computeCentroid(simplified), MAX_STROKE_SCALING, MAX_STROKE_SHEAR, MAX_STROKE_OFFSET, random),
  );
}

/** Returns a synthetic sample of untidy handwriting from a character's `medians`. */
export function distortCharacter(medians: readonly Polyline[], random: () => number): Polyline[] {
  const getShiftX = createWave(random);
  const getShiftY = createWave(random);
  const transformPoint = createAffineMap([0, 0], MAX_CHARACTER_SCALING, MAX_CHARACTER_SHEAR, 0, random);
  const strokes = mapPoints(
    medians.map((median) => distortStroke(median, random)),
    (point) => transformPoint([point[0] + getShiftX(point), point[1] + getShiftY(point)]),
  );
  return random() < PERTURBATION_PROBABILITY ? perturbStrokes(strokes, random) : strokes;
}
