import type { AnimSpeed } from '../userData/schemas';

export const STROKE_DURATIONS_MS: Record<AnimSpeed, number> = { slow: 1200, normal: 700, fast: 350 };
export const STROKE_GAP_MS = 300;

export interface PlayerState {
  charId: number;
  strokeCount: number;
  /** The number of the stroke that is being drawn or was drawn last; 0 before the first. */
  currentStroke: number;
  mode: 'idle' | 'playing' | 'paused' | 'stepping' | 'done';
}

export type PlayerAction =
  | { type: 'play' | 'pause' | 'next' | 'previous' | 'restart' | 'strokeFinished' }
  | { type: 'seek'; strokeNumber: number };

export function createPlayerState(charId: number, strokeCount: number): PlayerState {
  return { charId, strokeCount, currentStroke: 0, mode: 'idle' };
}

function stepToStroke(state: PlayerState, strokeNumber: number): PlayerState {
  return { ...state, mode: 'stepping', currentStroke: Math.min(Math.max(strokeNumber, 0), state.strokeCount) };
}

export function reducePlayerState(state: PlayerState, action: PlayerAction): PlayerState {
  const { mode, currentStroke, strokeCount } = state;
  const isAtLastStroke = currentStroke === strokeCount;
  switch (action.type) {
    case 'play':
      if (mode === 'playing' || mode === 'paused') return { ...state, mode: 'playing' };
      return { ...state, mode: 'playing', currentStroke: isAtLastStroke ? 1 : currentStroke + 1 };
    case 'pause':
      return mode === 'playing' ? { ...state, mode: 'paused' } : state;
    case 'strokeFinished':
      if (mode !== 'playing') return state;
      return isAtLastStroke ? { ...state, mode: 'done' } : { ...state, currentStroke: currentStroke + 1 };
    case 'next':
      return stepToStroke(state, currentStroke + 1);
    case 'previous':
      return stepToStroke(state, currentStroke - 1);
    case 'seek':
      return stepToStroke(state, action.strokeNumber);
    case 'restart':
      return createPlayerState(state.charId, strokeCount);
  }
}
