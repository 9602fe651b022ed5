import type { StrokeDescriptor } from './strokeDescriptor';
import type { StrokeHypothesis } from './strokeHypotheses';

const MAX_SQUARED_CENTER_DISTANCE = 0.4;
const CENTER_WEIGHT = 14;
const EXTENT_WEIGHT = 12;
const ANGLE_WEIGHT = 1;
const BEND_WEIGHT = 20;
const TWIST_WEIGHT = 20;
const RADIUS_OFFSET = 0.15;
const MISSING_STROKE_COST = 0.8;
const MISSING_RADIUS_COST = 2;
const COST_SCALE = 1.5;
const LENGTH_SCALE = 1;
const WARP_RADIUS = 0.25;
const WARP_PRIOR = 0.5;
const WARP_SELF = 0.2;

export interface StrokePair {
  hypothesis: StrokeHypothesis;
  templateStroke: StrokeDescriptor;
  gain: number;
}

export interface StrokeAssignment {
  pairs: StrokePair[];
  cost: number;
}

function computeShapeError(drawn: StrokeDescriptor, template: StrokeDescriptor): number {
  const sign = drawn.extentX * template.extentX + drawn.extentY * template.extentY < 0 ? -1 : 1;
  const extentX = sign * drawn.extentX - template.extentX;
  const extentY = sign * drawn.extentY - template.extentY;
  const bendX = drawn.bendX - template.bendX;
  const bendY = drawn.bendY - template.bendY;
  const twistX = sign * drawn.twistX - template.twistX;
  const twistY = sign * drawn.twistY - template.twistY;
  const sine =
    (drawn.extentX * template.extentY - drawn.extentY * template.extentX) /
    (drawn.radius * template.radius + ANGLE_OFFSET);
  const error =
    EXTENT_WEIGHT * (extentX * extentX + extentY * extentY) +
    BEND_WEIGHT * (bendX * bendX + bendY * bendY) +
    TWIST_WEIGHT * (twistX * twistX + twistY * twistY);
  return error / (RADIUS_OFFSET + drawn.radius + template.radius) + ANGLE_WEIGHT * sine * sine;
}
const ANGLE_OFFSET = 0.005;

export function assignStrokes(
  hypotheses: readonly StrokeHypothesis[],
  templateStrokes: readonly StrokeDescriptor[],
): StrokeAssignment {
  const options: StrokePair[] = [];
  let cost = 0;
  for (const templateStroke of templateStrokes) {
    const { centerX, centerY, radius } = templateStroke;
    const missingCost = MISSING_STROKE_COST + MISSING_RADIUS_COST * radius;
    cost += missingCost;
    for (const hypothesis of hypotheses) {
      const { descriptor } = hypothesis;
      const deltaX = descriptor.centerX - centerX;
      const deltaY = descriptor.centerY - centerY;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance > MAX_SQUARED_CENTER_DISTANCE) continue;
      const error = CENTER_WEIGHT * squaredDistance + computeShapeError(descriptor, templateStroke);
      const gain = missingCost + hypothesis.reward - (COST_SCALE + LENGTH_SCALE * radius) * Math.log(1 + error);
      if (gain > 0) options.push({ hypothesis, templateStroke, gain });
    }
  }
  options.sort((left, right) => right.gain - left.gain);
  const pairs: StrokePair[] = [];
  const usedStrokes = new Set<StrokeDescriptor>();
  const usedSegmentIds = new Set<number>();
  for (const option of options) {
    const { segmentIds } = option.hypothesis;
    if (usedStrokes.has(option.templateStroke) || segmentIds.some((id) => usedSegmentIds.has(id))) continue;
    usedStrokes.add(option.templateStroke);
    for (const id of segmentIds) usedSegmentIds.add(id);
    pairs.push(option);
    cost -= option.gain;
  }
  return { pairs, cost };
}

export function warpTemplate(
  templateStrokes: readonly StrokeDescriptor[],
  pairs: readonly StrokePair[],
): StrokeDescriptor[] {
  return templateStrokes.map((stroke) => {
    let shiftX = 0;
    let shiftY = 0;
    let weightSum = WARP_PRIOR;
    for (const { hypothesis, templateStroke } of pairs) {
      const deltaX = templateStroke.centerX - stroke.centerX;
      const deltaY = templateStroke.centerY - stroke.centerY;
      const weight =
        templateStroke === stroke ? WARP_SELF : Math.exp(-(deltaX * deltaX + deltaY * deltaY) / WARP_RADIUS);
      shiftX += weight * (hypothesis.descriptor.centerX - templateStroke.centerX);
      shiftY += weight * (hypothesis.descriptor.centerY - templateStroke.centerY);
      weightSum += weight;
    }
    return { ...stroke, centerX: stroke.centerX + shiftX / weightSum, centerY: stroke.centerY + shiftY / weightSum };
  });
}
