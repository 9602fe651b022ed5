import {
  type AnimSpeed,
  createDictationState,
  type DictationAction,
  type DictationItem,
  type DictationState,
  getWritingTimeMs,
  isListening,
  reduceDictationState,
} from '@tiantian/core';
import { useCallback, useEffect, useReducer } from 'react';

import type { Speaker } from '../../services/createSpeaker';
import { useServices } from '../../services/ServicesContext';
import { useOnScreenExit } from '../../services/useOnScreenExit';

const PHRASE_GAP_MS = 400;
const REPETITION_GAP_MS = 1500;

/** Speaks `item` twice, then reports whether all of it was played. Returns a function that cancels it. */
function speakItemTwice(
  speaker: Speaker,
  { pinyin, phrases }: DictationItem,
  onEnd: (didFinish: boolean) => void,
): () => void {
  let isCancelled = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function speakPhrases([phrase = [], ...remainingPhrases]: string[][]): Promise<void> {
    const outcome = await speaker.speak(pinyin, phrase);
    if (isCancelled) return;
    if (outcome !== 'finished' || remainingPhrases.length === 0) return onEnd(outcome === 'finished');
    const gapMs = remainingPhrases.length === phrases.length ? REPETITION_GAP_MS : PHRASE_GAP_MS;
    timeout = setTimeout(() => void speakPhrases(remainingPhrases), gapMs);
  }

  void speakPhrases([...phrases, ...phrases]);
  return () => {
    isCancelled = true;
    clearTimeout(timeout);
    speaker.stop();
  };
}

/** Drives the dictation state machine with the speaker and a timer, and pauses it when the user leaves. */
export function useDictation(
  items: DictationItem[],
  pace: AnimSpeed,
): [DictationState, (action: DictationAction) => void] {
  const { speaker } = useServices();
  const [state, dispatch] = useReducer(reduceDictationState, items, createDictationState);
  const item = isListening(state) ? state.items[state.itemIndex] : undefined;

  useOnScreenExit(useCallback(() => dispatch({ type: 'pause' }), []));

  // Depends on the whole state, so that Repeat restarts an item that is already being spoken.
  useEffect(() => {
    if (!item || state.status !== 'speaking') return;
    return speakItemTwice(speaker, item, (didFinish) => dispatch({ type: didFinish ? 'speechEnded' : 'pause' }));
  }, [speaker, state, item]);

  useEffect(() => {
    if (!item || state.status !== 'waiting') return;
    const timeout = setTimeout(() => dispatch({ type: 'next' }), getWritingTimeMs(item, pace));
    return () => clearTimeout(timeout);
  }, [state.status, item, pace]);

  return [state, dispatch];
}
