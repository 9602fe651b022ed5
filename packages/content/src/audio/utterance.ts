import { NEUTRAL_TONE, type Syllable } from '@tiantian/core';

import { applyFilter, decimateSignal } from './filters';
import { type PitchPoint, trackPitch } from './pitch';
import { excludeAspiration, findOnset, findVoicedInterval } from './segmentation';
import {
  applyFades,
  applyGain,
  convertDecibelsToGain,
  getQuantile,
  type Interval,
  measureFrameLevels,
  type Signal,
  sliceSignal,
} from './signal';
import type { Voice } from './voices';

/** One spoken syllable with its measurements. All times refer to `signal`, which is not trimmed. */
export interface Utterance {
  syllable: Syllable;
  voice: Voice;
  signal: Signal;
  onsetSeconds: number;
  voicing: Interval;
  /** The voiced frames within `voicing`. */
  pitch: PitchPoint[];
}

const ANTI_ALIASING_CUTOFF_HZ = 9000;
/** The band that holds the pitch and the first formant but no sibilant. Its low sample rate makes analysis fast. */
const VOICE_BAND_CUTOFF_HZ = 1200;
const VOICE_BAND_DECIMATION_FACTOR = 6;

/** Phone speakers reproduce little below this frequency, where the male voice has much of its energy. */
const LOUDNESS_CUTOFF_HZ = 200;
/** Loudness is this quantile of the voiced frames' levels, so that a long decay does not lower it. */
const LOUDNESS_QUANTILE = 0.75;
const TONED_LOUDNESS_DBFS = -17;
const NEUTRAL_LOUDNESS_DBFS = -21;
/** Leaves headroom for the overshoot of MP3 coding. */
const MAXIMUM_AMPLITUDE = 0.9;

const FADE_IN_SECONDS = 0.01;
/** Centred on the end of voicing. */
const FADE_OUT_SECONDS = 0.03;

/** Removes DC offset and hum from a source recording, and converts it to the output sample rate. */
export function cleanRecording(recording: Signal, { decimationFactor, highPassHz }: Voice): Signal {
  const signal = decimateSignal(recording, decimationFactor, ANTI_ALIASING_CUTOFF_HZ);
  // Without the fade, the filter turns the step to the DC offset at the first sample into a click.
  return applyFilter(applyFades(signal, FADE_IN_SECONDS, 0), 'highPass', highPassHz);
}

export function analyseUtterance(signal: Signal, syllable: Syllable, voice: Voice): Utterance {
  const voiceBand = decimateSignal(signal, VOICE_BAND_DECIMATION_FACTOR, VOICE_BAND_CUTOFF_HZ);
  const loudInterval = findVoicedInterval(voiceBand);
  const pitch = trackPitch(voiceBand, voice.pitchRange).filter(
    ({ seconds }) => seconds > loudInterval.startSeconds && seconds < loudInterval.endSeconds,
  );
  const voicing = excludeAspiration(loudInterval, syllable, pitch);
  const onsetSeconds = findOnset(signal, syllable.plain, voicing.startSeconds);
  return { syllable, voice, signal, onsetSeconds, voicing, pitch };
}

function measureLoudness({ signal, voicing }: Utterance): number {
  const voicedPart = sliceSignal(signal, voicing.startSeconds, voicing.endSeconds);
  return getQuantile(measureFrameLevels(applyFilter(voicedPart, 'highPass', LOUDNESS_CUTOFF_HZ)), LOUDNESS_QUANTILE);
}

function measurePeakAmplitude({ samples }: Signal): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index += 1) peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  return peak;
}

/** Returns the audio of a clip: `utterance` without its silence, at the target loudness of its tone. */
export function renderClip(utterance: Utterance): Signal {
  const { syllable, signal, onsetSeconds, voicing } = utterance;
  const speech = sliceSignal(signal, onsetSeconds - FADE_IN_SECONDS, voicing.endSeconds + FADE_OUT_SECONDS / 2);
  const targetLoudness = syllable.tone === NEUTRAL_TONE ? NEUTRAL_LOUDNESS_DBFS : TONED_LOUDNESS_DBFS;
  const gain = Math.min(
    convertDecibelsToGain(targetLoudness - measureLoudness(utterance)),
    MAXIMUM_AMPLITUDE / measurePeakAmplitude(speech),
  );
  return applyFades(applyGain(speech, gain), FADE_IN_SECONDS, FADE_OUT_SECONDS);
}
