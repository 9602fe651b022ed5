import type { Signal } from './signal';

type FilterType = 'lowPass' | 'highPass';

/** Q factors of the two biquad sections of a fourth-order Butterworth filter. */
const BUTTERWORTH_Q_FACTORS = [0.5412, 1.3066];

/** Filters `samples` in place. `angularFrequency` is the cutoff in radians per sample. */
function applyBiquad(samples: Float32Array, type: FilterType, angularFrequency: number, qFactor: number): void {
  const cosine = Math.cos(angularFrequency);
  const alpha = Math.sin(angularFrequency) / (2 * qFactor);
  const sign = type === 'lowPass' ? 1 : -1;
  const b0 = (1 - sign * cosine) / 2 / (1 + alpha);
  const b1 = 2 * sign * b0;
  const a1 = (-2 * cosine) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);

  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const input = samples[index] ?? 0;
    const output = b0 * input + state1;
    state1 = b1 * input + state2 - a1 * output;
    state2 = b0 * input - a2 * output;
    samples[index] = output;
  }
}

/** Applies a fourth-order Butterworth filter, which attenuates by 24 dB per octave beyond `cutoffHz`. */
export function applyFilter({ samples, sampleRate }: Signal, type: FilterType, cutoffHz: number): Signal {
  const output = samples.slice();
  const angularFrequency = (2 * Math.PI * cutoffHz) / sampleRate;
  for (const qFactor of BUTTERWORTH_Q_FACTORS) applyBiquad(output, type, angularFrequency, qFactor);
  return { samples: output, sampleRate };
}

/** Divides the sample rate by the integer `factor`, after a low-pass filter at `cutoffHz`. */
export function decimateSignal(signal: Signal, factor: number, cutoffHz: number): Signal {
  if (factor === 1) return signal;
  const { samples, sampleRate } = applyFilter(signal, 'lowPass', cutoffHz);
  const output = new Float32Array(Math.floor(samples.length / factor));
  for (let index = 0; index < output.length; index += 1) output[index] = samples[index * factor] ?? 0;
  return { samples: output, sampleRate: sampleRate / factor };
}
