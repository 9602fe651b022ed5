import { FEATURE_COUNT } from './features';

export const EMBEDDING_SIZE = 64;
/** The Euclidean length of every embedding, so that each dimension fits a signed byte. */
const EMBEDDING_LENGTH = 127;

/** An affine map from features to an embedding whose most discriminative dimensions come first. */
export interface Projection {
  /** EMBEDDING_SIZE rows of FEATURE_COUNT weights. */
  weights: Float32Array;
  biases: Float32Array;
}

export function projectFeatures({ weights, biases }: Projection, features: Float32Array): number[] {
  const values = Array.from(biases, (bias, row) => {
    const offset = row * FEATURE_COUNT;
    let sum = bias;
    for (let column = 0; column < FEATURE_COUNT; column += 1) {
      sum += (weights[offset + column] ?? 0) * (features[column] ?? 0);
    }
    return sum;
  });
  const scale = EMBEDDING_LENGTH / Math.hypot(...values);
  return values.map((value) => Math.round(value * scale));
}
