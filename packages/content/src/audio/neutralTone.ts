import { NEUTRAL_TONE } from '@tiantian/core';

import { addSegment, findAlignedIndex } from './overlapAdd';
import { findNearestFrequency } from './pitch';
import { applyFades, getTimeAt, interpolateAt, sliceSignal } from './signal';
import type { Utterance } from './utterance';

/** The median voiced duration of the male voice's neutral-tone recordings. */
const VOICED_SECONDS = 0.2;
/** An unstressed syllable has a shorter initial too, and decays early. */
const MAXIMUM_INITIAL_SECONDS = 0.15;
const DECAY_SECONDS = 0.08;
/** Only a steady fricative can be shortened from its start: a stop or an affricate would lose its burst. */
const FRICATIVE_PATTERN = /^[fhsx]/;
const CROSSFADE_SECONDS = 0.005;

function applyHannWindow(samples: Float32Array): Float32Array {
  return samples.map((sample, index) => sample * Math.sin((Math.PI * index) / samples.length) ** 2);
}

/** Returns the index of the largest magnitude in the `period` samples from `startIndex`: the glottal pulse. */
function findPulseIndex(samples: Float32Array, startIndex: number, period: number): number {
  const magnitudes = samples.subarray(startIndex, startIndex + period).map(Math.abs);
  return startIndex + magnitudes.indexOf(Math.max(...magnitudes));
}

/** Lists the output's pitch periods by their position (0…1) in its voiced part. */
function listPeriodPositions(contour: readonly number[]): number[] {
  const positions: number[] = [];
  let position = 0;
  while (position < 1) {
    positions.push(position);
    position += 1 / (interpolateAt(contour, position * (contour.length - 1)) * VOICED_SECONDS);
  }
  return positions;
}

/** Adds two source periods to `output` at each position. The first pair is centred on a pulse and sets the phase. */
function addPeriods(output: Float32Array, source: Utterance, positions: readonly number[]): void {
  const { samples, sampleRate } = source.signal;
  let previousIndex: number | null = null;
  for (const position of positions) {
    const sourceSeconds = getTimeAt(source.voicing, position);
    const frequencyHz = findNearestFrequency(source.pitch, sourceSeconds) ?? source.voice.pitchRange.minimumHz;
    const period = Math.round(sampleRate / frequencyHz);
    const slicePeriods = (index: number): Float32Array => samples.subarray(Math.max(0, index - period), index + period);
    const nominalIndex = Math.round(sourceSeconds * sampleRate);
    const centreIndex: number =
      previousIndex === null
        ? findPulseIndex(samples, nominalIndex, period)
        : period + findAlignedIndex(slicePeriods(previousIndex), samples, nominalIndex - period, Math.ceil(period / 2));
    const outputIndex = Math.round((source.voicing.startSeconds + position * VOICED_SECONDS) * sampleRate);
    addSegment(output, applyHannWindow(slicePeriods(centreIndex)), outputIndex - period);
    previousIndex = centreIndex;
  }
}

/**
 * Shortens a toned syllable and gives it a low, falling pitch by pitch-synchronous overlap-add (TD-PSOLA). Unlike
 * cutting or resampling, this keeps the end of the final and the formants.
 */
export function deriveNeutralTone(source: Utterance): Utterance {
  const { syllable, voice, signal, onsetSeconds } = source;
  const { startSeconds } = source.voicing;
  const voicing = { startSeconds, endSeconds: startSeconds + VOICED_SECONDS };
  const contour = voice.toneContours[NEUTRAL_TONE];

  const samples = new Float32Array(Math.round(voicing.endSeconds * signal.sampleRate));
  samples.set(applyFades(sliceSignal(signal, 0, startSeconds), 0, CROSSFADE_SECONDS).samples);
  // Pulses are most distinct in the middle of the vowel, so both halves are aligned from there.
  const positions = listPeriodPositions(contour);
  const middleIndex = Math.floor(positions.length / 2);
  addPeriods(samples, source, positions.slice(middleIndex));
  addPeriods(samples, source, positions.slice(0, middleIndex).reverse());

  return {
    syllable: { plain: syllable.plain, tone: NEUTRAL_TONE },
    voice,
    signal: applyFades({ samples, sampleRate: signal.sampleRate }, 0, DECAY_SECONDS),
    onsetSeconds: FRICATIVE_PATTERN.test(syllable.plain)
      ? Math.max(onsetSeconds, startSeconds - MAXIMUM_INITIAL_SECONDS)
      : onsetSeconds,
    voicing,
    pitch: positions.map((position) => ({
      seconds: getTimeAt(voicing, position),
      frequencyHz: interpolateAt(contour, position * (contour.length - 1)),
    })),
  };
}
