import { NEUTRAL_TONE, type Tone } from '@tiantian/core';

import { getSemitoneInterval } from './pitch';
import { LONG_INITIAL_PATTERN } from './segmentation';
import { getQuantile, getTimeAt, interpolateAt, measureFrameLevels } from './signal';
import type { Utterance } from './utterance';

type Defect = 'truncatedStart' | 'truncatedEnd' | 'wrongContour';

const FULL_TONES: readonly Tone[] = [1, 2, 3, 4];
const LOW_TONE = 3;

/** With less time before voicing, a fricative or an aspirated initial becomes another consonant: s becomes z. */
const MINIMUM_LONG_INITIAL_SECONDS = 0.065;
/** A complete recording ends at least this far below its loudest frame. */
const MINIMUM_FINAL_DECAY_DB = 8;
/** With fewer pitched frames in its first half, a syllable is creak, which occurs at the bottom of the pitch range. */
const MINIMUM_PITCHED_FRAMES = 3;
/** A neutral tone has no contour of its own, but unless it is this far below a first tone it is heard as one. */
const MINIMUM_NEUTRAL_DROP_SEMITONES = 1;
/** A speaker's register varies between recordings more than the shape of a tone does, so it counts for less. */
const REGISTER_WEIGHT = 0.2;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the distance from the speaker's typical contour for `tone`, in squared semitones. */
function measureContourDistance({ voice, voicing, pitch }: Utterance, tone: Tone): number {
  const contour = voice.toneContours[tone];
  const stepSeconds = (voicing.endSeconds - voicing.startSeconds) / (contour.length - 1);
  const errors = pitch.map(({ seconds, frequencyHz }) =>
    getSemitoneInterval(interpolateAt(contour, (seconds - voicing.startSeconds) / stepSeconds), frequencyHz),
  );
  const registerError = getMean(errors);
  return getMean(errors.map((error) => (error - registerError) ** 2)) + REGISTER_WEIGHT * registerError ** 2;
}

function isCreaky({ voicing, pitch }: Utterance): boolean {
  return pitch.filter(({ seconds }) => seconds < getTimeAt(voicing, 0.5)).length < MINIMUM_PITCHED_FRAMES;
}

/** Returns the one of tones 1 to 4 whose typical contour is nearest to the pitch of `utterance`. */
export function classifyTone(utterance: Utterance): Tone {
  if (isCreaky(utterance)) return LOW_TONE;
  return FULL_TONES.reduce((nearest, tone) =>
    measureContourDistance(utterance, tone) < measureContourDistance(utterance, nearest) ? tone : nearest,
  );
}

export function hasExpectedContour(utterance: Utterance): boolean {
  const { syllable, voice, pitch } = utterance;
  if (syllable.tone !== NEUTRAL_TONE) return classifyTone(utterance) === syllable.tone;
  const frequencies = pitch.map((point) => point.frequencyHz);
  const drop = getSemitoneInterval(getQuantile(frequencies, 0.5), getMean(voice.toneContours[1]));
  return isCreaky(utterance) || drop >= MINIMUM_NEUTRAL_DROP_SEMITONES;
}

/** Returns the reason why a source recording is unusable, or null if it is usable. */
export function findDefect(utterance: Utterance): Defect | null {
  const { syllable, signal, voicing, pitch } = utterance;
  const unpitchedSeconds = pitch[0]?.seconds ?? voicing.endSeconds;
  if (LONG_INITIAL_PATTERN.test(syllable.plain) && unpitchedSeconds < MINIMUM_LONG_INITIAL_SECONDS) {
    return 'truncatedStart';
  }
  const levels = measureFrameLevels(signal);
  if (Math.max(...levels) - (levels.at(-1) ?? 0) < MINIMUM_FINAL_DECAY_DB) return 'truncatedEnd';
  return hasExpectedContour(utterance) ? null : 'wrongContour';
}
