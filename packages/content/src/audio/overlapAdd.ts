import { getDotProduct } from './signal';

/** Halves the search. The resulting error of one sample is at most 0.05 ms. */
const SEARCH_STEP = 2;

/** Returns the index within `radius` of `nominalIndex` at which `samples` correlates best with `reference`. */
export function findAlignedIndex(
  reference: Float32Array,
  samples: Float32Array,
  nominalIndex: number,
  radius: number,
): number {
  let bestIndex = nominalIndex;
  let bestCorrelation = -Infinity;
  const lastIndex = Math.min(nominalIndex + radius, samples.length - reference.length);
  for (let index = Math.max(0, nominalIndex - radius); index <= lastIndex; index += SEARCH_STEP) {
    const correlation = getDotProduct(reference, 0, samples, index, reference.length);
    if (correlation > bestCorrelation) [bestIndex, bestCorrelation] = [index, correlation];
  }
  return bestIndex;
}

/** Adds `segment` to `output` from `startIndex`, and drops the samples that fall outside `output`. */
export function addSegment(output: Float32Array, segment: Float32Array, startIndex: number): void {
  const endIndex = Math.min(output.length, startIndex + segment.length);
  for (let index = Math.max(0, startIndex); index < endIndex; index += 1) {
    output[index] = (output[index] ?? 0) + (segment[index - startIndex] ?? 0);
  }
}
