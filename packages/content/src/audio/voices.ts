import type { Tone } from '@tiantian/core';

import type { PitchRange } from './pitch';

export interface Voice {
  name: 'female' | 'male';
  /** The directory of the recordings, relative to node_modules. */
  directory: string;
  /** Captures the letters and the tone number of a usable file. A file without a number has the neutral tone. */
  fileNamePattern: RegExp;
  /** Divides the source sample rate. */
  decimationFactor: number;
  /** Just below the speaker's lowest pitch. It removes DC offset and 50 Hz mains hum. */
  highPassHz: number;
  pitchRange: PitchRange;
  /** The speaker's typical pitch in Hz, at equal steps from the start to the end of voicing. */
  toneContours: Readonly<Record<Tone, readonly number[]>>;
}

export const FEMALE_VOICE: Voice = {
  name: 'female',
  directory: 'cnchar-data/voice',
  // Its "5" files are the first-tone recordings at about twice the speed, and are still high and level.
  fileNamePattern: /^([a-z]+)([1-4])\.mp3$/,
  decimationFactor: 1,
  highPassHz: 130,
  pitchRange: { minimumHz: 130, maximumHz: 480 },
  toneContours: {
    1: [345, 360, 360, 360, 360, 360],
    2: [235, 230, 235, 250, 280, 325],
    3: [235, 205, 170, 160, 205, 275],
    4: [365, 385, 335, 240, 200, 200],
    5: [245, 195],
  },
};

export const MALE_VOICE: Voice = {
  name: 'male',
  directory: 'yanyu/pinyin-syllables',
  fileNamePattern: /^([a-z]+)([1-4])?\.mp3$/,
  decimationFactor: 2,
  highPassHz: 70,
  pitchRange: { minimumHz: 70, maximumHz: 220 },
  toneContours: {
    1: [128, 128, 128, 128, 130, 130],
    2: [102, 98, 102, 114, 131, 140],
    3: [98, 91, 88, 87, 89, 93],
    4: [150, 144, 127, 103, 89, 87],
    5: [103, 90],
  },
};

/** In order of preference. */
export const VOICES: readonly Voice[] = [FEMALE_VOICE, MALE_VOICE];
