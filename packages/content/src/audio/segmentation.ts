import type { Syllable } from '@tiantian/core';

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
  { pattern: LONG_INITIAL_PATTERN, minimumSeconds: 0.14, maximumSeconds: 0.4 },
  { pattern: /^[jz]/, minimumSeconds: 0.06, maximumSeconds: 0.2 },
  { pattern: /^[bdg]/, minimumSeconds: 0.03, maximumSeconds: 0.1 },
];
const VOICED_INITIAL_CLASS: Omit<InitialClass, 'pattern'> = { minimumSeconds: 0.02, maximumSeconds: 0.1 };

/** The noise floor is this quantile of the frame levels. */
const NOISE_QUANTILE = 0.15;
const VOICING_MARGIN_DB = 7;
/** The voicing threshold stays in this range below the loudest frame, also in a recording that has no silence. */
const MINIMUM_VOICING_RANGE_DB = 19;
const MAXIMUM_VOICING_RANGE_DB = 26;
/** Frames this close to the loudest one are vowel. The creak of a third tone separates them by up to 0.25 s. */
const VOWEL_RANGE_DB = 13;
const MAXIMUM_CREAK_FRAMES = 25;
/** At a low pitch, a frame can fall between two glottal pulses. */
const MAXIMUM_PULSE_GAP_FRAMES = 1;

/** If less than this follows the first pitched frame, the vowel started earlier, as creak. */
const MINIMUM_VOWEL_SECONDS = 0.13;
const MINIMUM_THIRD_TONE_VOWEL_SECONDS = 0.3;

/** Above this frequency, frication exceeds the room noise even where its full-band level does not. */
const FRICATION_CUTOFF_HZ = 1500;
const FRICATION_MARGIN_DB = 5;
/** A frame with this margin is a release burst, even if weak aspiration separates it from the vowel. */
const BURST_MARGIN_DB = 9;
/** Caps the noise floor below the loudest frame, for a recording that has no silence. */
const MINIMUM_FRICATION_RANGE_DB = 24;

/** Returns the last true index that `step` reaches from `startIndex` across gaps of up to `maximumGap`. */
function findRunEnd(flags: readonly boolean[], startIndex: number, step: 1 | -1, maximumGap: number): number {
  let endIndex = startIndex;
  for (let index = startIndex; Math.abs(index - endIndex) <= maximumGap + 1; index += step) {
    if (flags[index] === true) endIndex = index;
  }
  return endIndex;
}

/** Returns the voiced part of a syllable. `voiceBand` is the recording with its frication filtered out. */
export function findVoicedInterval(voiceBand: Signal): Interval {
  const levels = measureFrameLevels(voiceBand);
  const peakLevel = Math.max(...levels);
  const threshold = Math.min(
    Math.max(getQuantile(levels, NOISE_QUANTILE) + VOICING_MARGIN_DB, peakLevel - MAXIMUM_VOICING_RANGE_DB),
    peakLevel - MINIMUM_VOICING_RANGE_DB,
  );
  const isLoud = levels.map((level) => level > threshold);
  const isVowel = levels.map((level) => level > peakLevel - VOWEL_RANGE_DB);
  const peakIndex = levels.indexOf(peakLevel);
  const findBoundary = (step: 1 | -1): number =>
    findRunEnd(isLoud, findRunEnd(isVowel, peakIndex, step, MAXIMUM_CREAK_FRAMES), step, MAXIMUM_PULSE_GAP_FRAMES);
  return {
    startSeconds: findBoundary(-1) * FRAME_SECONDS,
    endSeconds: (findBoundary(1) + 1) * FRAME_SECONDS,
  };
}

/** Removes from `voicing` an aspiration that is as loud as a vowel, which `findVoicedInterval` cannot distinguish. */
export function excludeAspiration(
  voicing: Interval,
  { plain, tone }: Syllable,
  pitch: readonly PitchPoint[],
): Interval {
  const [firstPoint] = pitch;
  if (firstPoint === undefined || !LONG_INITIAL_PATTERN.test(plain)) return voicing;
  const startSeconds = firstPoint.seconds - FRAME_SECONDS / 2;
  const minimumSeconds = tone === 3 ? MINIMUM_THIRD_TONE_VOWEL_SECONDS : MINIMUM_VOWEL_SECONDS;
  return voicing.endSeconds - startSeconds < minimumSeconds ? voicing : { ...voicing, startSeconds };
}

/** Returns the time at which the initial consonant of the syllable spelled `letters` starts. */
export function findOnset(signal: Signal, letters: string, voicingStartSeconds: number): number {
  const { minimumSeconds, maximumSeconds } =
    VOICELESS_INITIAL_CLASSES.find(({ pattern }) => pattern.test(letters)) ?? VOICED_INITIAL_CLASS;
  const levels = measureFrameLevels(applyFilter(signal, 'highPass', FRICATION_CUTOFF_HZ));
  const noiseFloor = Math.min(getQuantile(levels, NOISE_QUANTILE), Math.max(...levels) - MINIMUM_FRICATION_RANGE_DB);
  const isFricative = levels.map((level) => level > noiseFloor + FRICATION_MARGIN_DB);
  const earliestIndex = Math.max(0, Math.round((voicingStartSeconds - maximumSeconds) / FRAME_SECONDS));
  const latestIndex = Math.round((voicingStartSeconds - minimumSeconds) / FRAME_SECONDS);
  const startIndex = levels.findIndex(
    (level, index) => index >= latestIndex || (index >= earliestIndex && level > noiseFloor + BURST_MARGIN_DB),
  );
  return Math.max(earliestIndex, findRunEnd(isFricative, startIndex, -1, 0)) * FRAME_SECONDS;
}
