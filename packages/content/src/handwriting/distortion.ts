import { computeCentroid, mapPoints, type Point, type Polyline, simplifyPolyline } from '@tiantian/core';

import { type AffineLimits, createAffineMap, sampleSymmetric } from './affineMap';
import { joinNearbyStrokes, perturbStrokes } from './strokeEdits';

// Lengths are in stroke-data units, in which a character is about 800 wide.
const STROKE_LIMITS: AffineLimits = { offset: 45, scaling: 0.3, shear: 0.2 };
const CHARACTER_LIMITS: AffineLimits = { offset: 0, scaling: 0.2, shear: 0.18 };
/** Large enough to remove the hooks and curves of a brush stroke. */
const MAX_SIMPLIFY_TOLERANCE = 90;
const MAX_WAVE_AMPLITUDE = 60;
/** In radians per unit: at most one period across the character. */
const MAX_WAVE_NUMBER = 0.007;
const CURSIVE_PROBABILITY = 0.3;
const PERTURBATION_PROBABILITY = 0.4;

/** Returns a smooth random displacement field, which changes the proportions of a character's components. */
function createWave(random: () => number): (point: Point) => number {
  const amplitude = sampleSymmetric(MAX_WAVE_AMPLITUDE, random);
  const waveNumberX = sampleSymmetric(MAX_WAVE_NUMBER, random);
  const waveNumberY = sampleSymmetric(MAX_WAVE_NUMBER, random);
  const phase = sampleSymmetric(Math.PI, random);
  return (point) => amplitude * Math.sin(waveNumberX * point[0] + waveNumberY * point[1] + phase);
}

function distortStroke(stroke: Polyline, random: () => number): Polyline {
  const vertices = simplifyPolyline(stroke, random() * MAX_SIMPLIFY_TOLERANCE);
  return vertices.map(createAffineMap(computeCentroid(vertices), STROKE_LIMITS, random));
}

/** Returns a synthetic sample of untidy handwriting from a character's `medians`. */
export function distortCharacter(medians: readonly Polyline[], random: () => number): Polyline[] {
  const getShiftX = createWave(random);
  const getShiftY = createWave(random);
  const transformPoint = createAffineMap([0, 0], CHARACTER_LIMITS, random);
  let strokes = mapPoints(
    medians.map((median) => distortStroke(median, random)),
    (point) => transformPoint([point[0] + getShiftX(point), point[1] + getShiftY(point)]),
  );
  if (random() < CURSIVE_PROBABILITY) strokes = joinNearbyStrokes(strokes, random);
  if (random() < PERTURBATION_PROBABILITY) strokes = perturbStrokes(strokes, random);
  return strokes;
}
