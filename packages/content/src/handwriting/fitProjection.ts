import { EMBEDDING_SIZE, FEATURE_COUNT, type Projection } from '@tiantian/core';
import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';

/** The share of the mean variance added to every feature, since real handwriting varies in ways that samples do not. */
const REGULARIZATION = 0.3;
/** Every fourth class estimates the principal axes well enough, in a quarter of the time. */
const BETWEEN_CLASS_STRIDE = 4;

/** The features of one character. */
export interface FeatureClass {
  mean: Float32Array;
  /** One distorted sample. Its deviations from `mean`, over all classes, estimate the within-class covariance. */
  sample: Float32Array;
}

export function averageFeatures(vectors: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(FEATURE_COUNT);
  for (const vector of vectors) {
    for (let index = 0; index < FEATURE_COUNT; index += 1) {
      mean[index] = (mean[index] ?? 0) + (vector[index] ?? 0) / vectors.length;
    }
  }
  return mean;
}

function subtractFeatures(left: Float32Array, right: Float32Array): Float32Array {
  return left.map((value, index) => value - (right[index] ?? 0));
}

function computeCovariance(deviations: Float32Array[]): Matrix {
  return new Matrix(deviations).transpose().mmulByTranspose().div(deviations.length);
}

/** Linear discriminant analysis: whitens the within-class covariance, then keeps the principal axes of the means. */
export function fitProjection(classes: readonly FeatureClass[]): Projection {
  const globalMean = averageFeatures(classes.map(({ mean }) => mean));
  const sampledClasses = classes.filter((_, index) => index % BETWEEN_CLASS_STRIDE === 0);
  const betweenClass = computeCovariance(sampledClasses.map(({ mean }) => subtractFeatures(mean, globalMean)));
  const withinClass = computeCovariance(classes.map(({ mean, sample }) => subtractFeatures(sample, mean)));
  withinClass.add(Matrix.eye(FEATURE_COUNT).mul((REGULARIZATION * withinClass.trace()) / FEATURE_COUNT));

  const whitening = inverse(new CholeskyDecomposition(withinClass).lowerTriangularMatrix);
  const whitenedBetweenClass = whitening.mmul(betweenClass).mmul(whitening.transpose());
  const { eigenvectorMatrix } = new EigenvalueDecomposition(whitenedBetweenClass, { assumeSymmetric: true });
  // The eigenvectors are in ascending order of eigenvalue.
  const axisIndexes = Array.from({ length: EMBEDDING_SIZE }, (_, rank) => FEATURE_COUNT - 1 - rank);
  const weights = eigenvectorMatrix.subMatrixColumn(axisIndexes).transpose().mmul(whitening);
  const biases = weights.mmul(Matrix.columnVector(globalMean)).neg();
  return { weights: Float32Array.from(weights.to1DArray()), biases: Float32Array.from(biases.to1DArray()) };
}
