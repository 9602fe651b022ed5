import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';
import { useOnScreenExit } from './useOnScreenExit';

export interface Utterance {
  pinyin: string;
  audioFiles: readonly string[];
}

export function createSyllableUtterance({
  pinyin,
  audioFile,
}: {
  pinyin: string;
  audioFile: string | null;
}): Utterance {
  return { pinyin, audioFiles: audioFile === null ? [] : [audioFile] };
}

/** Plays `utterance` on request, and stops playback when the user leaves the screen. */
export function useSpeech({ pinyin, audioFiles }: Utterance): { isSpeaking: boolean; speak: () => void } {
  const { speaker } = useServices();
  useOnScreenExit(speaker.stop);
  const isSpeaking = useSyncExternalStore(speaker.subscribe, () => speaker.getState() === pinyin);
  return { isSpeaking, speak: () => void speaker.speak(pinyin, audioFiles) };
}

/** Plays `utterance` once on mount if the user has turned autoplay on. */
export function useAutoplay(utterance: Utterance | undefined): void {
  const { speaker, userStore } = useServices();
  const playIfEnabled = useEffectEvent(() => {
    if (utterance && userStore.getState().settings.autoplayAudio)
      void speaker.speak(utterance.pinyin, utterance.audioFiles);
  });
  useEffect(() => playIfEnabled(), []);
}
