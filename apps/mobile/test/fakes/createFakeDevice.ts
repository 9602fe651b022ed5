import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import { createFakeContentRepo } from './createFakeContentRepo';
import { createFakeUserRepo } from './createFakeUserRepo';
import { MISSING_CLIP } from './fakeCharacters';

export const CLIP_DURATION_MS = 400;

/** Records each playback, which finishes after CLIP_DURATION_MS for each clip. */
function createFakeAudioOutput() {
  const playbacks = [];
  return {
    playbacks,
    play(clipFiles, onEnd) {
      if (clipFiles.includes(MISSING_CLIP)) throw new Error(`clipFile "${MISSING_CLIP}" is not bundled`);
      const playback = { clipFiles, isLoaded: true };
      const timeout = setTimeout(() => onEnd('finished'), clipFiles.length * CLIP_DURATION_MS);
      playbacks.push(playback);
      return () => {
        playback.isLoaded = false;
        clearTimeout(timeout);
      };
    },
  };
}

export function createFakeDevice(overrides = {}) {
  return {
    openContentRepo: async () => createFakeContentRepo(),
    userRepo: createFakeUserRepo(),
    audioOutput: createFakeAudioOutput(),
    muteDetector: { isMuted: async () => false },
    urlOpener: { canOpenURL: async () => true, openURL: jest.fn(async () => true) },
    createUuid: randomUUID,
    languageCode: 'en',
    appVersion: '1.2.3',
    feedbackRecipient: 'feedback@example.com',
    ...overrides,
  };
}
