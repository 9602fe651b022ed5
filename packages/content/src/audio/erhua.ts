import { addSegment, findAlignedIndex } from './overlapAdd';
import { findNearestFrequency } from './pitch';
import { applyFades, applyGain, getDotProduct, getTimeAt, interpolateAt, type Signal, sliceSignal } from './signal';
import { analyseUtterance, type Utterance } from './utterance';

/** 儿化 drops a final -i, -n or -ng and reduces i and ü to a glide, so less of such a syllable is kept. */
const REDUCED_FINAL_PATTERN = /(i|ü|n|ng|[jqxy]u)$/;
/** The centre of the crossfade, as a fraction of the voiced part. */
const REDUCED_SPLICE_POSITION = 0.42;
const FULL_SPLICE_POSITION = 0.58;
const CROSSFADE_SECONDS = 0.05;
/** Resampling shifts the formants with the pitch, so it is limited to two semitones. */
const MAXIMUM_PITCH_RATIO = 1.12;
/** Limits level matching, which would amplify the whole ending if the splice fell on a pause in creak. */
const MAXIMUM_GAIN = 2;

/** Plays `signal` at `ratio` times its speed and pitch. */
function resampleSignal({ samples, sampleRate }: Signal, ratio: number): Signal {
  const output = new Float32Array(Math.floor(samples.length / ratio));
  for (let index = 0; index < output.length; index += 1) output[index] = interpolateAt(samples, index * ratio);
  return { samples: output, sampleRate };
}

function getPitchRatio(base: Utterance, er: Utterance, position: number): number {
  const baseHz = findNearestFrequency(base.pitch, getTimeAt(base.voicing, position));
  const erHz = findNearestFrequency(er.pitch, getTimeAt(er.voicing, position));
  if (baseHz === null || erHz === null) return 1;
  return Math.min(Math.max(baseHz / erHz, 1 / MAXIMUM_PITCH_RATIO), MAXIMUM_PITCH_RATIO);
}

function getEnergy(samples: Float32Array, length: number): number {
  return getDotProduct(samples, 0, samples, 0, length);
}

/**
 * Returns one rhotacised syllable (huār): the start of `base`, crossfaded into the end of `er`. `er` is the syllable er
 * in the same tone and voice, so the pitch contour continues across the splice.
 */
export function deriveErhua(base: Utterance, er: Utterance): Utterance {
  const { sampleRate } = base.signal;
  const position = REDUCED_FINAL_PATTERN.test(base.syllable.plain) ? REDUCED_SPLICE_POSITION : FULL_SPLICE_POSITION;
  const crossfadeLength = Math.round(CROSSFADE_SECONDS * sampleRate);
  const head = sliceSignal(base.signal, 0, getTimeAt(base.voicing, position) + CROSSFADE_SECONDS / 2);
  const spliceIndex = head.samples.length - crossfadeLength;
  const overlap = head.samples.subarray(spliceIndex);

  const voicedEr = sliceSignal(er.signal, er.voicing.startSeconds, er.voicing.endSeconds);
  const erSamples = resampleSignal(voicedEr, getPitchRatio(base, er, position)).samples;
  const nominalIndex = Math.round(position * erSamples.length - crossfadeLength / 2);
  const radius = Math.ceil(sampleRate / base.voice.pitchRange.minimumHz / 2);
  const tail = { samples: erSamples.subarray(findAlignedIndex(overlap, erSamples, nominalIndex, radius)), sampleRate };
  const gain = Math.sqrt(getEnergy(overlap, crossfadeLength) / getEnergy(tail.samples, crossfadeLength));

  const signal = { samples: new Float32Array(spliceIndex + tail.samples.length), sampleRate };
  signal.samples.set(applyFades(head, 0, CROSSFADE_SECONDS).samples);
  const fadedTail = applyFades(applyGain(tail, Math.min(gain, MAXIMUM_GAIN)), CROSSFADE_SECONDS, 0);
  addSegment(signal.samples, fadedTail.samples, spliceIndex);
  return { ...analyseUtterance(signal, base.syllable, base.voice), onsetSeconds: base.onsetSeconds };
}
