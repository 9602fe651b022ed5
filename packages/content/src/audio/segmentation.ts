import { applyFilter } from './filters';
import type { PitchPoint } from './pitch';
import { FRAME_SECONDS, getQuantile, type Interval, measureFrameLevels, type Signal } from './signal';

/** The duration that a class of initial consonants can have before voicing starts. */
interface InitialClass {
  pattern: RegExp;
  /** Always kept, because a weak f, h or aspiration does not exceed the room noise. */
  minimumSeconds: number;
  maximumSeconds: number;
}

/** Fricatives and aspirated consonants. */
export const LONG_INITIAL_PATTERN = /^[fhsxcqptk]/;

const VOICELESS_INITIAL_CLASSES: readonly InitialClass[] = [
  { pattern: LONG_INITIAL_PATTERN, minimumSeconds: 0.14, maximumSeconds: 0.35 },
  { pattern: /^[jz]/, minimumSeconds: 0.06, maximumSeconds: 0.15 },
  { pattern: /^[bdg]/, minimumSeconds: 0.03, maximumSeconds: 0.06 },
];
const VOICED_INITIAL_CLASS: Omit<InitialClass, 'pattern'> = { minimumSeconds: 0.02, maximumSeconds: 0.06 };

/** The noise floor is this quantile of the frame levels. */
const NOISE_QUANTILE = 0.15;
const VOICING_MARGIN_DB = 7;
/** The voicing threshold stays in this range below the loudest frame, also in a recording that has no silence. */
const MINIMUM_VOICING_RANGE_DB = 20;
const MAXIMUM_VOICING_RANGE_DB = 26;
/** The creak of a third tone interrupts voicing for up to this many frames. */
const MAXIMUM_VOICING_GAP_FRAMES = 10;
/** Beyond a gap, a shorter run of loud frames is noise. */
const MINIMUM_RUN_FRAMES = 4;

/** A longer stretch without pitch is creak, which belongs to the vowel. */
const MAXIMUM_ASPIRATION_SECONDS = 0.17;

/** Above this frequency, frication exceeds the room noise even where its full-band level does not. */
const FRICATION_CUTOFF_HZ = 1500;
const FRICATION_MARGIN_DB = 4;
/** Caps the noise floor below the loudest frame, for a recording that has no silence. */
const MINIMUM_FRICATION_RANGE_DB = 24;

/** Returns the index of the last true element in the run that follows `startIndex` in the direction of `step`. */
function findRunEnd(flags: readonly boolean[], startIndex: number, step: 1 | -1): number {
  let index = startIndex;
  while (flags[index + step] === true) index += step;
  return index;
}

/** Like `findRunEnd`, but continues across short gaps. */
function findVoicingBoundary(isLoud: readonly boolean[], startIndex: number, step: 1 | -1): number {
  const boundaryIndex = findRunEnd(isLoud, startIndex, step);
  for (let gap = 1; gap <= MAXIMUM_VOICING_GAP_FRAMES; gap += 1) {
    const gapIndex = boundaryIndex + gap * step;
    const runLength = Math.abs(findRunEnd(isLoud, gapIndex, step) - gapIndex);
    if (runLength >= MINIMUM_RUN_FRAMES) return findVoicingBoundary(isLoud, gapIndex, step);
  }
  return boundaryIndex;
}

/** Returns the voiced part of a syllable. `voiceBand` is the recording after a low-pass filter that removes frication. */
export function findVoicedInterval(voiceBand: Signal): Interval {
  const levels = measureFrameLevels(voiceBand);
  const peakLevel = Math.max(...levels);
  const threshold = Math.min(
    Math.max(getQuantile(levels, NOISE_QUANTILE) + VOICING_MARGIN_DB, peakLevel - MAXIMUM_VOICING_RANGE_DB),
    peakLevel - MINIMUM_VOICING_RANGE_DB,
  );
  const isLoud = levels.map((level) => level > threshold);
  const peakIndex = levels.indexOf(peakLevel);
  return {
    startSeconds: findVoicingBoundary(isLoud, peakIndex, -1) * FRAME_SECONDS,
    endSeconds: (findVoicingBoundary(isLoud, peakIndex, 1) + 1) * FRAME_SECONDS,
  };
}

/** Removes from `voicing` an aspiration that is as loud as a vowel, which `findVoicedInterval` cannot distinguish. */
export function excludeAspiration(voicing: Interval, letters: string, pitch: readonly PitchPoint[]): Interval {
  const [firstPoint] = pitch;
  if (firstPoint === undefined || !LONG_INITIAL_PATTERN.test(letters)) return voicing;
  const startSeconds = firstPoint.seconds - FRAME_SECONDS / 2;
  return startSeconds - voicing.startSeconds > MAXIMUM_ASPIRATION_SECONDS ? voicing : { ...voicing, startSeconds };
}

/** Returns the time at which the initial consonant of the syllable spelled `letters` starts. */
export function findOnset(signal: Signal, letters: string, voicingStartSeconds: number): number {
  const { minimumSeconds, maximumSeconds } =
    VOICELESS_INITIAL_CLASSES.find(({ pattern }) => pattern.test(letters)) ?? VOICED_INITIAL_CLASS;
  const levels = measureFrameLevels(applyFilter(signal, 'highPass', FRICATION_CUTOFF_HZ));
  const noiseFloor = Math.min(getQuantile(levels, NOISE_QUANTILE), Math.max(...levels) - MINIMUM_FRICATION_RANGE_DB);
  const isFricative = levels.map((level) => level > noiseFloor + FRICATION_MARGIN_DB);
  const latestIndex = Math.round((voicingStartSeconds - minimumSeconds) / FRAME_SECONDS);
  return Math.max(0, voicingStartSeconds - maximumSeconds, findRunEnd(isFricative, latestIndex, -1) * FRAME_SECONDS);
}
