import type { ContentRepo, UserRepo } from '@tiantian/core';

export interface AudioOutput {
  /**
   * Plays `clipFiles` back to back, and returns a function that stops and unloads them.
   * Throws if a clip is not bundled. `onEnd` is not called if the system refuses or interrupts playback.
   */
  play(clipFiles: readonly string[], onEnd: (outcome: 'finished' | 'failed') => void): () => void;
}

export interface MuteDetector {
  isMuted(): Promise<boolean>;
}

/** The subset of expo-linking that feedback uses. */
export interface UrlOpener {
  canOpenURL(url: string): Promise<boolean>;
  openURL(url: string): Promise<unknown>;
}

/** Everything that differs between a phone, the development entry and a test. */
export interface Device {
  openContentRepo: () => Promise<ContentRepo>;
  userRepo: UserRepo;
  audioOutput: AudioOutput;
  muteDetector: MuteDetector;
  urlOpener: UrlOpener;
  createUuid: () => string;
  languageCode: string | null;
  appVersion: string;
  /** May be empty, which leaves the recipient for the user to fill in. */
  feedbackRecipient: string;
}
