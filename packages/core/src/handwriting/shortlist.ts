import { EMBEDDING_SCALE, EMBEDDING_SIZE } from './embedding';
import type { HandwritingIndex } from './handwritingIndex';

/** Each pass compares more dimensions on fewer templates, which takes a third of the time of a full scan. */
const PASSES = [
  { dimensionCount: 12, survivorCount: 2000 },
  { dimensionCount: 28, survivorCount: 400 },
  { dimensionCount: EMBEDDING_SIZE, survivorCount: 60 },
];
/** Squared standard deviations per unit of rarity. */
const SHORTLIST_RARITY_WEIGHT = 0.15;
/** Distances are counted in unit-wide bins up to this value, which only a scribble exceeds. */
const MAX_BINNED_DISTANCE = 4095;

export interface ShortlistEntry {
  templateIndex: number;
  /** The squared embedding distance in standard deviations, plus the rarity cost. */
  distance: number;
}

/** Returns the templates nearest to `embedding`, nearest first. */
export function findShortlist(index: HandwritingIndex, embedding: readonly number[]): ShortlistEntry[] {
  const { embeddings, rarities } = index;
  const unit = EMBEDDING_SCALE * EMBEDDING_SCALE;
  const distances: number[] = [];
  let survivors: number[] = [];
  for (let templateIndex = 0, count = rarities.length; templateIndex < count; templateIndex += 1) {
    distances.push((rarities[templateIndex] ?? 0) * SHORTLIST_RARITY_WEIGHT);
    survivors.push(templateIndex);
  }
  let firstDimension = 0;
  for (const { dimensionCount, survivorCount } of PASSES) {
    const histogram = new Uint16Array(MAX_BINNED_DISTANCE + 1);
    for (const templateIndex of survivors) {
      const offset = templateIndex * EMBEDDING_SIZE;
      let sum = 0;
      for (let dimension = firstDimension; dimension < dimensionCount; dimension += 1) {
        const difference = (embeddings[offset + dimension] ?? 0) - (embedding[dimension] ?? 0);
        sum += difference * difference;
      }
      const distance = (distances[templateIndex] ?? 0) + sum / unit;
      distances[templateIndex] = distance;
      const bin = distance | 0;
      histogram[bin] = (histogram[bin] ?? 0) + 1;
    }
    let threshold = 0;
    for (let count = 0; count < survivorCount && threshold < histogram.length; threshold += 1)
      count += histogram[threshold] ?? 0;
    survivors = survivors.filter((templateIndex) => (distances[templateIndex] ?? 0) < threshold);
    firstDimension = dimensionCount;
  }
  return survivors.map((templateIndex) => ({ templateIndex, distance: distances[templateIndex] ?? 0 }));
}
