/** Mono PCM audio with samples in −1…1. */
export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

export interface Interval {
  startSeconds: number;
  endSeconds: number;
}

/** The hop size of every analysis, so that level and pitch frames share their indexes. */
export const FRAME_SECONDS = 0.01;

/** Keeps the level of digital silence finite, at −100 dBFS. */
const MINIMUM_POWER = 1e-10;

export function getDuration({ samples, sampleRate }: Signal): number {
  return samples.length / sampleRate;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Returns the time at `fraction` (0…1) of an interval. */
export function getTimeAt({ startSeconds, endSeconds }: Interval, fraction: number): number {
  return startSeconds + fraction * (endSeconds - startSeconds);
}

/** Returns the value at the fractional `index` by linear interpolation. `index` is clamped to `values`. */
export function interpolateAt(values: ArrayLike<number>, index: number): number {
  const clampedIndex = Math.min(Math.max(index, 0), values.length - 1);
  const lower = values[Math.floor(clampedIndex)] ?? 0;
  const upper = values[Math.ceil(clampedIndex)] ?? 0;
  return lower + (upper - lower) * (clampedIndex - Math.floor(clampedIndex));
}

/** Returns the element at `fraction` (0…1) of the sorted `values`, or NaN if `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return values.toSorted((left, right) => left - right)[Math.round(fraction * (values.length - 1))] ?? NaN;
}

/** Returns the dot product of the `length` samples at `leftIndex` of `left` and at `rightIndex` of `right`. */
export function getDotProduct(
  left: Float32Array,
  leftIndex: number,
  right: Float32Array,
  rightIndex: number,
  length: number,
): number {
  let sum = 0;
  for (let offset = 0; offset < length; offset += 1) {
    sum += (left[leftIndex + offset] ?? 0) * (right[rightIndex + offset] ?? 0);
  }
  return sum;
}

/** Returns the RMS level of each whole frame in dBFS. */
export function measureFrameLevels({ samples, sampleRate }: Signal): number[] {
  const hopLength = sampleRate * FRAME_SECONDS;
  const frameLength = Math.floor(hopLength);
  return Array.from({ length: Math.floor(samples.length / hopLength) }, (_, frameIndex) => {
    const startIndex = Math.floor(frameIndex * hopLength);
    const power = getDotProduct(samples, startIndex, samples, startIndex, frameLength) / frameLength;
    return 10 * Math.log10(power + MINIMUM_POWER);
  });
}

/** Returns the part of `signal` between two times, which are clamped to its duration. */
export function sliceSignal({ samples, sampleRate }: Signal, startSeconds: number, endSeconds: number): Signal {
  const startIndex = Math.max(0, Math.round(startSeconds * sampleRate));
  return { samples: samples.subarray(startIndex, Math.round(endSeconds * sampleRate)), sampleRate };
}

export function applyGain({ samples, sampleRate }: Signal, gain: number): Signal {
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) output[index] = (samples[index] ?? 0) * gain;
  return { samples: output, sampleRate };
}

/** Applies a linear fade to each end of `signal`. */
export function applyFades({ samples, sampleRate }: Signal, fadeInSeconds: number, fadeOutSeconds: number): Signal {
  const output = samples.slice();
  const fadeInLength = Math.min(output.length, fadeInSeconds * sampleRate);
  const fadeOutLength = Math.min(output.length, fadeOutSeconds * sampleRate);
  for (let index = 0; index < fadeInLength; index += 1) output[index] = ((output[index] ?? 0) * index) / fadeInLength;
  for (let offset = 0; offset < fadeOutLength; offset += 1) {
    const index = output.length - 1 - offset;
    output[index] = ((output[index] ?? 0) * offset) / fadeOutLength;
  }
  return { samples: output, sampleRate };
}
