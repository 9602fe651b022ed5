import {
  getPoint,
  measureDistance,
  type Polyline,
  resamplePolyline,
  reversePolyline,
  shuffleItems,
} from '@tiantian/core';

const REVERSAL_PROBABILITY = 0.2;
/** A split stroke is resampled to this many points and loses one of the segments between them. */
const SPLIT_POINT_COUNT = 24;
/** The gap, in stroke-data units, at which the probability of a cursive join has fallen to 1/e. */
const JOIN_GAP_SCALE = 250;

/** Returns `strokes` in random order, each reversed with REVERSAL_PROBABILITY. */
export function shuffleStrokes(strokes: readonly Polyline[], random: () => number): Polyline[] {
  return shuffleItems(strokes, random).map((stroke) =>
    random() < REVERSAL_PROBABILITY ? reversePolyline(stroke) : stroke,
  );
}

export function omitStroke(strokes: readonly Polyline[], random: () => number): Polyline[] {
  return strokes.toSpliced(Math.floor(random() * strokes.length), 1);
}

/** Joins two consecutive strokes. The line from the end of one to the start of the next becomes ink. */
export function mergeStrokes(strokes: readonly Polyline[], random: () => number): Polyline[] {
  const index = Math.floor(random() * (strokes.length - 1));
  return strokes.toSpliced(index, 2, strokes.slice(index, index + 2).flat());
}

/** Cuts one stroke in its middle third, leaving a small gap. */
export function splitStroke(strokes: readonly Polyline[], random: () => number): Polyline[] {
  const strokeIndex = Math.floor(random() * strokes.length);
  const cutIndex = Math.round(((1 + random()) * SPLIT_POINT_COUNT) / 3);
  return strokes.flatMap((stroke, index) => {
    if (index !== strokeIndex) return [stroke];
    const points = resamplePolyline(stroke, SPLIT_POINT_COUNT);
    return [points.slice(0, cutIndex), points.slice(cutIndex)];
  });
}

/** Omits, merges or splits one stroke, with equal probability. A single stroke is always split. */
export function perturbStrokes(strokes: readonly Polyline[], random: () => number): Polyline[] {
  const choice = random();
  if (strokes.length === 1 || choice < 1 / 3) return splitStroke(strokes, random);
  return choice < 2 / 3 ? mergeStrokes(strokes, random) : omitStroke(strokes, random);
}

/** Joins consecutive strokes as a fast writer does: the shorter the gap between them, the more likely. */
export function joinNearbyStrokes(strokes: readonly Polyline[], random: () => number): Polyline[] {
  const joinedStrokes: Polyline[] = [];
  for (const stroke of strokes) {
    const previousEnd = joinedStrokes.at(-1)?.at(-1);
    const gap = previousEnd ? measureDistance(previousEnd, getPoint(stroke, 0)) : Infinity;
    const prefix = random() < Math.exp(-gap / JOIN_GAP_SCALE) ? joinedStrokes.splice(-1).flat() : [];
    joinedStrokes.push([...prefix, ...stroke]);
  }
  return joinedStrokes;
}
