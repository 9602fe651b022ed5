import { describe, expect, it } from 'vitest';

import { findDefect } from './defects';
import { deriveErhua } from './erhua';
import { deriveNeutralTone } from './neutralTone';
import { getSemitoneInterval } from './pitch';
import { selectUtterances } from './selection';
import { applyGain, getDuration, getQuantile, interpolateAt, measureFrameLevels } from './signal';
import { analyseUtterance, cleanRecording, renderClip } from './utterance';
import { FEMALE_VOICE, MALE_VOICE } from './voices';

const SAMPLE_RATE = 32_000;
const CONTOURS = { 1: [350, 350], 2: [230, 240, 330], 3: [230, 160, 260], 4: [390, 300, 190] };

function createSamples(seconds, getSample) {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => getSample(index / SAMPLE_RATE));
}

function createNoise(seconds, amplitude) {
  let state = 1;
  return createSamples(seconds, () => {
    state = (state * 48_271) % 2_147_483_647;
    return amplitude * (state / 2 ** 30 - 1);
  });
}

function createSilence(seconds) {
  return createNoise(seconds, 0.002);
}

function createVowel(seconds, contour, amplitudes = [0.2, 0.1, 0.05]) {
  let phase = 0;
  return createSamples(seconds, (time) => {
    phase += (2 * Math.PI * interpolateAt(contour, (time / seconds) * (contour.length - 1))) / SAMPLE_RATE;
    return amplitudes.reduce((sum, amplitude, index) => sum + amplitude * Math.cos((index + 1) * phase), 0);
  });
}

function createSignal(...parts) {
  return { samples: Float32Array.from(parts.flat()), sampleRate: SAMPLE_RATE };
}

function analyseParts(plain, tone, ...parts) {
  return analyseUtterance(createSignal(...parts), { plain, tone }, FEMALE_VOICE);
}

function createUtterance(plain, tone, contour = CONTOURS[tone], amplitudes = undefined) {
  return analyseParts(plain, tone, createSilence(0.4), createVowel(0.5, contour, amplitudes), createSilence(0.4));
}

function measureMedianLevel(signal) {
  return getQuantile(measureFrameLevels(signal), 0.5);
}

describe('cleanRecording', () => {
  function measureAttenuation(frequencyHz) {
    const input = createSignal(createSamples(1, (time) => 0.1 * Math.cos(2 * Math.PI * frequencyHz * time)));
    return measureMedianLevel(input) - measureMedianLevel(cleanRecording(input, FEMALE_VOICE));
  }

  it('removes a DC offset', () => expect(measureAttenuation(0)).toBeGreaterThan(70));

  it('attenuates 50 Hz hum by 30 dB', () => expect(measureAttenuation(50)).toBeGreaterThan(30));

  it('keeps the fundamental frequency', () => expect(measureAttenuation(200)).toBeLessThan(0.5));
});

describe('analyseUtterance', () => {
  it.each([
    [90, MALE_VOICE],
    [150, MALE_VOICE],
    [160, FEMALE_VOICE],
    [420, FEMALE_VOICE],
  ])('measures a pitch of %d Hz although the second harmonic is louder', (frequencyHz, voice) => {
    const signal = createSignal(createVowel(0.4, [frequencyHz], [0.1, 0.2, 0.1]));
    const { pitch } = analyseUtterance(signal, { plain: 'a', tone: 1 }, voice);
    const errors = pitch.map((point) => Math.abs(getSemitoneInterval(frequencyHz, point.frequencyHz)));
    expect(errors.length).toBeGreaterThan(30);
    expect(Math.max(...errors)).toBeLessThan(0.3);
  });

  it('finds no pitch in noise', () => {
    expect(analyseParts('si', 1, createNoise(0.4, 0.3)).pitch).toEqual([]);
  });

  it('starts at a fricative that is 30 dB below the vowel', () => {
    const parts = [createSilence(0.5), createNoise(0.25, 0.009), createVowel(0.4, [350]), createSilence(0.3)];
    expect(analyseParts('fa', 1, ...parts).onsetSeconds).toBeCloseTo(0.5);
  });

  it('keeps the time of an h that does not exceed the noise', () => {
    expect(createUtterance('hu', 1).onsetSeconds).toBeLessThan(0.3);
  });

  it('starts at a burst that weak aspiration separates from the vowel', () => {
    const parts = [createSilence(0.3), createNoise(0.05, 0.05), createSilence(0.2), createVowel(0.4, [350])];
    expect(analyseParts('chu', 1, ...parts).onsetSeconds).toBeCloseTo(0.3);
  });

  it('excludes loud aspiration from the voiced part', () => {
    const parts = [createSilence(0.3), createNoise(0.2, 0.4), createVowel(0.4, [350]), createSilence(0.3)];
    expect(analyseParts('ha', 1, ...parts).voicing.startSeconds).toBeCloseTo(0.5, 1);
  });

  it('continues the voiced part across the pause in a creaky third tone', () => {
    const parts = [createVowel(0.2, [230, 160]), createSilence(0.15), createVowel(0.2, [160, 260]), createSilence(0.3)];
    const { startSeconds, endSeconds } = analyseParts('wa', 3, ...parts).voicing;
    expect(endSeconds - startSeconds).toBeCloseTo(0.55, 1);
  });
});

describe('findDefect', () => {
  it.each([1, 2, 3, 4])('accepts the contour of tone %d for that tone only', (spokenTone) => {
    const tones = [1, 2, 3, 4];
    const defects = tones.map((tone) => findDefect(createUtterance('ma', tone, CONTOURS[spokenTone])));
    expect(defects).toEqual(tones.map((tone) => (tone === spokenTone ? null : 'wrongContour')));
  });

  it('rejects a neutral tone that is a copy of the first tone', () => {
    expect(findDefect(createUtterance('ma', 5, CONTOURS[1]))).toBe('wrongContour');
  });

  it('rejects a recording that starts at the end of its s', () => {
    const utterance = analyseParts('san', 1, createNoise(0.02, 0.05), createVowel(0.5, [350]), createSilence(0.2));
    expect(findDefect(utterance)).toBe('truncatedStart');
  });

  it('rejects a recording that ends inside its vowel', () => {
    expect(findDefect(analyseParts('ma', 1, createSilence(0.3), createVowel(0.3, [350])))).toBe('truncatedEnd');
  });
});

describe('renderClip', () => {
  const utterance = createUtterance('ma', 1);

  it('keeps less than 70 ms of silence around a vowel', () => {
    expect(getDuration(renderClip(utterance))).toBeGreaterThan(0.5);
    expect(getDuration(renderClip(utterance))).toBeLessThan(0.57);
  });

  it.each([0.1, 2])('matches the loudness of a recording with gain %d', (gain) => {
    const clip = renderClip({ ...utterance, signal: applyGain(utterance.signal, gain) });
    expect(measureMedianLevel(clip)).toBeCloseTo(-17, 0);
  });

  it('makes a neutral tone 4 dB quieter', () => {
    expect(measureMedianLevel(renderClip({ ...utterance, syllable: { plain: 'ma', tone: 5 } }))).toBeCloseTo(-21, 0);
  });

  it('limits the gain so that a loud consonant does not clip', () => {
    const parts = [createSilence(0.3), createNoise(0.1, 0.5), createVowel(0.5, [350], [0.05]), createSilence(0.3)];
    const { samples } = renderClip(analyseParts('sa', 1, ...parts));
    expect(Math.max(...samples.map(Math.abs))).toBeLessThan(0.91);
  });
});

describe('deriveNeutralTone', () => {
  it.each([1, 2, 4])('converts tone %d to a short, low and falling syllable', (tone) => {
    const { signal, syllable } = deriveNeutralTone(createUtterance('ma', tone));
    const { pitch, voicing } = analyseUtterance(signal, syllable, FEMALE_VOICE);
    expect(voicing.endSeconds - voicing.startSeconds).toBeCloseTo(0.2, 1);
    expect(Math.abs(getSemitoneInterval(240, pitch[2].frequencyHz))).toBeLessThan(1);
    expect(Math.abs(getSemitoneInterval(200, pitch.at(-1).frequencyHz))).toBeLessThan(1);
  });
});

describe('deriveErhua', () => {
  const base = createUtterance('hua', 1, [350]);
  const { signal, syllable } = deriveErhua(base, createUtterance('er', 1, [330], [0.1, 0.1, 0.05]));

  it('has the duration of one syllable', () => {
    expect(getDuration(signal)).toBeCloseTo(base.voicing.endSeconds, 1);
  });

  it('continues the pitch of the base syllable', () => {
    const { pitch } = analyseUtterance(signal, syllable, FEMALE_VOICE);
    expect(Math.abs(getSemitoneInterval(350, pitch.at(-1).frequencyHz))).toBeLessThan(0.3);
  });

  it('keeps the level constant across the splice', () => {
    const levels = measureFrameLevels(signal).slice(42, -2);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2);
  });
});

describe('selectUtterances', () => {
  const utterances = [createUtterance('n', 2), createUtterance('n', 4, CONTOURS[1])];
  const reason = 'Test';

  function selectSyllables(corrections) {
    const selected = selectUtterances(utterances, { recordings: {}, substitutes: {}, ...corrections });
    return selected.map(({ syllable }) => syllable.plain + syllable.tone);
  }

  it('drops a recording with a defect', () => {
    expect(selectSyllables({})).toEqual(['n2']);
  });

  it('lets corrections override the checks', () => {
    const recordings = { 'female/n2': { usable: false, reason }, 'female/n4': { usable: true, reason } };
    expect(selectSyllables({ recordings })).toEqual(['n4']);
  });

  it('copies the usable recordings of a substitute', () => {
    expect(selectSyllables({ substitutes: { ng: { source: 'n', reason } } })).toEqual(['n2', 'ng2']);
  });

  it.each([
    ['female/n2', { recordings: { 'female/n2': { usable: true, reason } } }],
    ['male/n2', { recordings: { 'male/n2': { usable: false, reason } } }],
    ['ng', { substitutes: { ng: { source: 'm', reason } } }],
    ['n', { substitutes: { n: { source: 'n', reason } } }],
  ])('rejects the redundant correction %s', (entry, corrections) => {
    expect(() => selectSyllables(corrections)).toThrow(`corrections/audio.yaml: ${entry}:`);
  });
});
