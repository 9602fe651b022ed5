import { FEATURE_COUNT } from './orientationFeatures';

export const EMBEDDING_SIZE = 64;
/** Embedding units per standard deviation of one character's samples. Every template then fits a signed byte. */
export const EMBEDDING_SCALE = 10;

/** An affine map from orientation features to an embedding whose most discriminative dimensions come first. */
export interface Projection {
  /** EMBEDDING_SIZE rows of FEATURE_COUNT weights. */
  weights: Float32Array;
  biases: Float32Array;
}

export function projectFeatures({ weights, biases }: Projection, features: Float32Array): number[] {
  return Array.from(biases, (bias, row) => {
    const offset = row * FEATURE_COUNT;
    let sum = bias;
    for (let column = 0; column < FEATURE_COUNT; column += 1) {
      sum += (weights[offset + column] ?? 0) * (features[column] ?? 0);
    }
    return Math.round(sum);
  });
}
