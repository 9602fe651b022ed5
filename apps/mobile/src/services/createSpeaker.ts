import { createStore, type ReadableStore } from '@tiantian/core';

import type { Device } from './Device';

/** Longer than any clip. Playback sends no event when Android is silenced, a call interrupts it or iOS fails to load. */
const TIMEOUT_PER_CLIP_MS = 2500;

export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

/** The state is the ID of the utterance that is playing, or null. */
export interface Speaker extends ReadableStore<string | null> {
  /** Stops the current utterance, plays `clipFiles` and resolves when they end. Tells the user why nothing is heard. */
  speak: (utteranceId: string, clipFiles: readonly string[]) => Promise<SpeechOutcome>;
  stop: () => void;
}

export function createSpeaker(
  { audioOutput, muteDetector }: Pick<Device, 'audioOutput' | 'muteDetector'>,
  onNotice: (notice: 'audioUnavailable' | 'deviceMuted') => void,
): Speaker {
  const { getState, setState, subscribe } = createStore<string | null>(null);
  let endCurrentUtterance: ((outcome: SpeechOutcome) => void) | null = null;

  function stopUtterance(): void {
    endCurrentUtterance?.('stopped');
  }

  function playUtterance(utteranceId: string, clipFiles: readonly string[]): Promise<SpeechOutcome> {
    stopUtterance();
    if (clipFiles.length === 0) {
      onNotice('audioUnavailable');
      return Promise.resolve('failed');
    }
    return new Promise((resolve) => {
      let isMuted = false;
      let unloadClips: (() => void) | null = null;
      const timeout = setTimeout(() => endUtterance('failed'), clipFiles.length * TIMEOUT_PER_CLIP_MS);

      function endUtterance(outcome: SpeechOutcome): void {
        if (endCurrentUtterance !== endUtterance) return;
        endCurrentUtterance = null;
        clearTimeout(timeout);
        unloadClips?.();
        setState(null);
        if (outcome === 'failed' && !isMuted) onNotice('audioUnavailable');
        resolve(outcome);
      }

      endCurrentUtterance = endUtterance;
      setState(utteranceId);
      try {
        unloadClips = audioOutput.play(clipFiles, endUtterance);
      } catch {
        endUtterance('failed');
        return;
      }
      void muteDetector.isMuted().then((result) => {
        isMuted = result;
        if (isMuted) onNotice('deviceMuted');
      });
    });
  }

  return { getState, subscribe, speak: playUtterance, stop: stopUtterance };
}
