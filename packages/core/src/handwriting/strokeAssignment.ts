// The weights here and in strokeHypotheses.ts were fitted together; docs/handwriting.md gives the method.
import type { StrokeDescriptor } from './strokeDescriptor';
import type { StrokeHypothesis } from './strokeHypotheses';

/** Strokes whose centres are a third of the character apart are never paired. */
const MAX_SQUARED_CENTER_DISTANCE = 0.4;

// Weights of the squared differences between two descriptors.
const CENTER_WEIGHT = 5.7;
const EXTENT_WEIGHT = 7.8;
const CURVE_WEIGHT = 20;
const ANGLE_WEIGHT = 1.2;

// Differences are relative to the strokes' size. These keep them small for dots, whose shape is mostly noise.
const RADIUS_OFFSET = 0.2;
const RADIUS_PRODUCT_OFFSET = 0.018;

// A long template stroke costs more than a dot, both when it matches badly and when it is missing.
const MISMATCH_COST = 1.5;
const MISMATCH_COST_PER_RADIUS = 1.4;
const MISSING_COST = 0.6;
const MISSING_COST_PER_RADIUS = 0.8;

// Weights in the mean displacement by which warpTemplate moves a stroke.
const NEIGHBORHOOD_SQUARED_RADIUS = 0.44;
const ZERO_DISPLACEMENT_WEIGHT = 1.1;
const OWN_DISPLACEMENT_WEIGHT = 0.27;

interface StrokePair {
  hypothesis: StrokeHypothesis;
  templateStroke: StrokeDescriptor;
  /** The cost saved against leaving both unpaired. */
  gain: number;
}

export interface StrokeAssignment {
  pairs: StrokePair[];
  /** Lower is better. Comparable only between templates for the same drawing. */
  cost: number;
}

function computeShapeError(drawn: StrokeDescriptor, template: StrokeDescriptor): number {
  const direction = drawn.extentX * template.extentX + drawn.extentY * template.extentY < 0 ? -1 : 1;
  const extentX = direction * drawn.extentX - template.extentX;
  const extentY = direction * drawn.extentY - template.extentY;
  const bendX = drawn.bendX - template.bendX;
  const bendY = drawn.bendY - template.bendY;
  const twistX = direction * drawn.twistX - template.twistX;
  const twistY = direction * drawn.twistY - template.twistY;
  const error =
    EXTENT_WEIGHT * (extentX * extentX + extentY * extentY) +
    CURVE_WEIGHT * (bendX * bendX + bendY * bendY + twistX * twistX + twistY * twistY);
  const crossProduct = drawn.extentX * template.extentY - drawn.extentY * template.extentX;
  const sine = crossProduct / (RADIUS_PRODUCT_OFFSET + drawn.radius * template.radius);
  return error / (RADIUS_OFFSET + drawn.radius + template.radius) + ANGLE_WEIGHT * sine * sine;
}

function computeMissingCost(templateStroke: StrokeDescriptor): number {
  return MISSING_COST + MISSING_COST_PER_RADIUS * templateStroke.radius;
}

function listCandidatePairs(
  hypotheses: readonly StrokeHypothesis[],
  templateStrokes: readonly StrokeDescriptor[],
): StrokePair[] {
  const pairs: StrokePair[] = [];
  for (const templateStroke of templateStrokes) {
    const missingCost = computeMissingCost(templateStroke);
    const mismatchCost = MISMATCH_COST + MISMATCH_COST_PER_RADIUS * templateStroke.radius;
    for (const hypothesis of hypotheses) {
      const { descriptor } = hypothesis;
      const deltaX = descriptor.centerX - templateStroke.centerX;
      const deltaY = descriptor.centerY - templateStroke.centerY;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance > MAX_SQUARED_CENTER_DISTANCE) continue;
      const error = CENTER_WEIGHT * squaredDistance + computeShapeError(descriptor, templateStroke);
      // The logarithm keeps one badly drawn stroke from outweighing the rest.
      const gain = missingCost + hypothesis.reward - mismatchCost * Math.log(1 + error);
      if (gain > 0) pairs.push({ hypothesis, templateStroke, gain });
    }
  }
  return pairs;
}

/** Pairs template strokes with hypotheses greedily, highest gain first, using no stroke and no ink twice. */
export function assignStrokes(
  hypotheses: readonly StrokeHypothesis[],
  templateStrokes: readonly StrokeDescriptor[],
): StrokeAssignment {
  const pairs: StrokePair[] = [];
  const usedStrokes = new Set<StrokeDescriptor>();
  const usedSegmentIds = new Set<number>();
  let cost = templateStrokes.reduce((sum, stroke) => sum + computeMissingCost(stroke), 0);
  for (const pair of listCandidatePairs(hypotheses, templateStrokes).sort((left, right) => right.gain - left.gain)) {
    const { segmentIds } = pair.hypothesis;
    if (usedStrokes.has(pair.templateStroke) || segmentIds.some((id) => usedSegmentIds.has(id))) continue;
    usedStrokes.add(pair.templateStroke);
    for (const id of segmentIds) usedSegmentIds.add(id);
    pairs.push(pair);
    cost -= pair.gain;
  }
  return { pairs, cost };
}

/** Moves each template stroke as its paired neighbours moved, which tolerates a component that is displaced whole. */
export function warpTemplate(
  templateStrokes: readonly StrokeDescriptor[],
  { pairs }: StrokeAssignment,
): StrokeDescriptor[] {
  return templateStrokes.map((stroke) => {
    let shiftX = 0;
    let shiftY = 0;
    let weightSum = ZERO_DISPLACEMENT_WEIGHT;
    for (const { hypothesis, templateStroke } of pairs) {
      const deltaX = templateStroke.centerX - stroke.centerX;
      const deltaY = templateStroke.centerY - stroke.centerY;
      const weight =
        templateStroke === stroke
          ? OWN_DISPLACEMENT_WEIGHT
          : Math.exp(-(deltaX * deltaX + deltaY * deltaY) / NEIGHBORHOOD_SQUARED_RADIUS);
      shiftX += weight * (hypothesis.descriptor.centerX - templateStroke.centerX);
      shiftY += weight * (hypothesis.descriptor.centerY - templateStroke.centerY);
      weightSum += weight;
    }
    return { ...stroke, centerX: stroke.centerX + shiftX / weightSum, centerY: stroke.centerY + shiftY / weightSum };
  });
}
