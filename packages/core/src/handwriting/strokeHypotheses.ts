import { getPoint, measureDistance, measureLength, type Polyline, reversePolyline } from '../geometry/polyline';
import { findVertexIndexes } from '../geometry/simplify';
import { encodeStroke, readDescriptor, type StrokeDescriptor } from './strokeDescriptor';

/** A vertex this far from its chord, in normalized units, is a corner where two joined strokes may meet. */
const CORNER_TOLERANCE = 0.1;
/** Few strokes have more straight parts than this. */
const MAX_PART_SEGMENTS = 3;
/** Two stroke ends this close, in normalized units, may be one stroke with a lifted finger. */
const MAX_SPLIT_GAP = 0.2;
/** Bounds the work for a scribble. */
const MAX_HYPOTHESES = 100;

// Rewards for pairing drawn ink with a template stroke. Unpaired ink forfeits its reward.
const STROKE_REWARD = 1.3;
const REWARD_PER_LENGTH = 0.21;
/** Per cut end of a part. It exceeds half of STROKE_REWARD, so the parts of a stroke earn less than the whole. */
const CUT_PENALTY = 0.72;
const CONCATENATION_REWARD = 1.2;

/** Drawn ink that may be one stroke of the character: a drawn stroke, a part of one, or two of them end to end. */
export interface StrokeHypothesis {
  descriptor: StrokeDescriptor;
  /** The corner-to-corner segments that it covers. Hypotheses that share one exclude each other. */
  segmentIds: number[];
  /** The cost saved by explaining this ink. */
  reward: number;
}

interface SegmentedStroke {
  points: Polyline;
  cornerIndexes: number[];
  segmentIds: number[];
}

function segmentStrokes(strokes: readonly Polyline[]): SegmentedStroke[] {
  let segmentCount = 0;
  return strokes.map((points) => {
    const cornerIndexes = findVertexIndexes(points, CORNER_TOLERANCE);
    return { points, cornerIndexes, segmentIds: cornerIndexes.slice(1).map(() => segmentCount++) };
  });
}

function createHypothesis(points: Polyline, segmentIds: number[], baseReward: number): StrokeHypothesis {
  const reward = baseReward + REWARD_PER_LENGTH * measureLength(points);
  return { descriptor: readDescriptor(encodeStroke(points), 0), segmentIds, reward };
}

function* generateParts({ points, cornerIndexes, segmentIds }: SegmentedStroke): Generator<StrokeHypothesis> {
  const segmentCount = segmentIds.length;
  for (let start = 0; start < segmentCount; start += 1) {
    for (let end = start + 1; end <= Math.min(start + MAX_PART_SEGMENTS, segmentCount); end += 1) {
      const cutCount = Number(start > 0) + Number(end < segmentCount);
      if (cutCount === 0) continue;
      const part = points.slice(cornerIndexes[start], (cornerIndexes[end] ?? 0) + 1);
      yield createHypothesis(part, segmentIds.slice(start, end), STROKE_REWARD - cutCount * CUT_PENALTY);
    }
  }
}

function* generateConcatenations(first: SegmentedStroke, second: SegmentedStroke): Generator<StrokeHypothesis> {
  for (const head of [first.points, reversePolyline(first.points)]) {
    for (const tail of [second.points, reversePolyline(second.points)]) {
      if (measureDistance(getPoint(head, head.length - 1), getPoint(tail, 0)) > MAX_SPLIT_GAP) continue;
      yield createHypothesis([...head, ...tail], [...first.segmentIds, ...second.segmentIds], CONCATENATION_REWARD);
    }
  }
}

function* generateHypotheses(strokes: readonly SegmentedStroke[]): Generator<StrokeHypothesis> {
  for (const { points, segmentIds } of strokes) yield createHypothesis(points, segmentIds, STROKE_REWARD);
  for (const stroke of strokes) yield* generateParts(stroke);
  for (const [index, first] of strokes.entries()) {
    for (const second of strokes.slice(index + 1)) yield* generateConcatenations(first, second);
  }
}

export function listHypotheses(normalizedStrokes: readonly Polyline[]): StrokeHypothesis[] {
  const hypotheses: StrokeHypothesis[] = [];
  for (const hypothesis of generateHypotheses(segmentStrokes(normalizedStrokes))) {
    hypotheses.push(hypothesis);
    if (hypotheses.length >= MAX_HYPOTHESES) break;
  }
  return hypotheses;
}
