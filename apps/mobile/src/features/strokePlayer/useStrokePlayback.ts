import {
  createPlayerState,
  type PlayerAction,
  type PlayerState,
  reducePlayerState,
  STROKE_GAP_MS,
  type StrokeData,
} from '@tiantian/core';
import { useCallback, useEffect, useReducer, useRef } from 'react';

import { useOnScreenExit } from '../../services/useOnScreenExit';

/** Drives the player's state machine with a timer, and pauses it when the user leaves. */
export function useStrokePlayback(
  strokeData: StrokeData,
  strokeDurationMs: number,
): [PlayerState, (action: PlayerAction) => void] {
  const [state, dispatch] = useReducer(
    reducePlayerState,
    createPlayerState(strokeData.charId, strokeData.strokes.length),
  );
  const { mode, currentStroke, strokeCount } = state;
  const isPlaying = mode === 'playing';
  const isInPlayback = isPlaying || mode === 'paused';
  /** The part of the current stroke that was drawn before the latest pause or speed change. */
  const drawnFractionRef = useRef(0);

  useOnScreenExit(useCallback(() => dispatch({ type: 'pause' }), []));

  useEffect(() => {
    drawnFractionRef.current = 0;
  }, [currentStroke, isInPlayback]);

  useEffect(() => {
    if (!isPlaying) return;
    const startTime = performance.now();
    const remainingMs = (1 - drawnFractionRef.current) * strokeDurationMs;
    const gapMs = currentStroke < strokeCount ? STROKE_GAP_MS : 0;
    const timeout = setTimeout(() => dispatch({ type: 'strokeFinished' }), remainingMs + gapMs);
    return () => {
      clearTimeout(timeout);
      drawnFractionRef.current = Math.min(
        1,
        drawnFractionRef.current + (performance.now() - startTime) / strokeDurationMs,
      );
    };
  }, [isPlaying, currentStroke, strokeCount, strokeDurationMs]);

  return [state, dispatch];
}
