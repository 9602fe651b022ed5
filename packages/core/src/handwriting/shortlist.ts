import { EMBEDDING_SIZE } from './embedding';
import type { HandwritingIndex } from './handwritingIndex';
import { DESCRIPTOR_SIZE } from './strokeDescriptor';

interface Pass {
  startDimension: number;
  endDimension: number;
  retainedCount: number;
}

/** Each pass adds further dimensions for fewer templates: a quarter of the arithmetic of a full scan. */
const PASSES: Pass[] = [
  { startDimension: 0, endDimension: 12, retainedCount: 1500 },
  { startDimension: 12, endDimension: 28, retainedCount: 350 },
  { startDimension: 28, endDimension: EMBEDDING_SIZE, retainedCount: 80 },
];

// Penalties in units of squared embedding distance.
const RARITY_PENALTY = 28;
/** Per stroke that a template has more than the drawing. Joined and forgotten strokes make this common. */
const STROKE_DEFICIT_PENALTY = 220;
/** A cursive writer joins any number of strokes, so a larger deficit costs no more. */
const MAX_STROKE_DEFICIT = 6;
const STROKE_SURPLUS_PENALTY = 400;

/** Distances are counted in bins of 2^6, which finds a threshold in linear time. */
const BIN_SHIFT = 6;
/** Covers the distance of opposite embeddings with the largest penalties. */
const BIN_COUNT = 2048;

export interface ShortlistEntry {
  templateIndex: number;
  /** The squared embedding distance, plus the penalties for rarity and stroke count. */
  distance: number;
}

function computePenalties({ rarities, strokeOffsets }: HandwritingIndex, strokeCount: number): Int32Array {
  const templateCount = rarities.length;
  const penalties = new Int32Array(templateCount);
  for (let index = 0; index < templateCount; index += 1) {
    const deficit = ((strokeOffsets[index + 1] ?? 0) - (strokeOffsets[index] ?? 0)) / DESCRIPTOR_SIZE - strokeCount;
    const countPenalty =
      deficit < 0 ? -deficit * STROKE_SURPLUS_PENALTY : Math.min(deficit, MAX_STROKE_DEFICIT) * STROKE_DEFICIT_PENALTY;
    penalties[index] = countPenalty + (rarities[index] ?? 0) * RARITY_PENALTY;
  }
  return penalties;
}

/** Returns the lowest bin boundary that has at least `retainedCount` distances below it. */
function findThreshold(histogram: Uint16Array, retainedCount: number): number {
  let bin = 0;
  for (let count = 0; count < retainedCount && bin < BIN_COUNT; bin += 1) count += histogram[bin] ?? 0;
  return bin << BIN_SHIFT;
}

/** Returns the templates nearest to a drawing's `embedding` and `strokeCount`, unsorted. */
export function findShortlist(
  index: HandwritingIndex,
  embedding: readonly number[],
  strokeCount: number,
): ShortlistEntry[] {
  const { embeddings } = index;
  const distances = computePenalties(index, strokeCount);
  let templateIndexes = [...distances.keys()];
  for (const { startDimension, endDimension, retainedCount } of PASSES) {
    const histogram = new Uint16Array(BIN_COUNT);
    for (const templateIndex of templateIndexes) {
      const offset = templateIndex * EMBEDDING_SIZE;
      let distance = distances[templateIndex] ?? 0;
      for (let dimension = startDimension; dimension < endDimension; dimension += 1) {
        const difference = (embeddings[offset + dimension] ?? 0) - (embedding[dimension] ?? 0);
        distance += difference * difference;
      }
      distances[templateIndex] = distance;
      const bin = distance >> BIN_SHIFT;
      histogram[bin] = (histogram[bin] ?? 0) + 1;
    }
    const threshold = findThreshold(histogram, retainedCount);
    templateIndexes = templateIndexes.filter((templateIndex) => (distances[templateIndex] ?? 0) < threshold);
  }
  return templateIndexes.map((templateIndex) => ({ templateIndex, distance: distances[templateIndex] ?? 0 }));
}
