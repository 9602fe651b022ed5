import { getPoint, measureDistance, type Polyline, toPolyline } from '../geometry/polyline';
import { gradeStroke, type StrokeVerdict } from './gradeStroke';
import type { PracticeMode } from './strokeCost';

export type { PracticeMode, StrokeVerdict };

const MISSES_BEFORE_DEMONSTRATION = 2;
/** A touch that stays this close to its start is a tap. In stroke-data units: 8 points on a 340-point grid. */
const TAP_RADIUS = 24;

export interface PracticeState {
  medians: readonly Polyline[];
  mode: PracticeMode;
  status: 'writing' | 'complete';
  /** The count of accepted strokes, which is the index of the expected one. */
  strokeIndex: number;
  /** The accepted strokes as they were drawn. */
  acceptedStrokes: readonly Polyline[];
  /** The verdict on the last drawn stroke. */
  verdict: StrokeVerdict | null;
  /** Rejected attempts at the expected stroke. */
  missCount: number;
  /** Increases whenever the expected stroke is to be demonstrated; 0 until then. */
  demonstrationCount: number;
  /** The strokes that were demonstrated, in ascending order. */
  helpedStrokeIndexes: readonly number[];
}

/** `stroke` is in stroke-data coordinates, y upward. */
export type PracticeAction = { type: 'draw'; stroke: Polyline } | { type: 'requestHint' } | { type: 'restart' };

export function createPracticeState(
  medians: readonly (readonly (readonly number[])[])[],
  mode: PracticeMode,
): PracticeState {
  return {
    medians: medians.map(toPolyline),
    mode,
    status: medians.length === 0 ? 'complete' : 'writing',
    strokeIndex: 0,
    acceptedStrokes: [],
    verdict: null,
    missCount: 0,
    demonstrationCount: 0,
    helpedStrokeIndexes: [],
  };
}

function isTap(stroke: Polyline): boolean {
  return stroke.every((point) => measureDistance(getPoint(stroke, 0), point) < TAP_RADIUS);
}

function demonstrateStroke(state: PracticeState): PracticeState {
  return {
    ...state,
    demonstrationCount: state.demonstrationCount + 1,
    helpedStrokeIndexes: [...new Set([...state.helpedStrokeIndexes, state.strokeIndex])],
  };
}

function drawStroke(state: PracticeState, stroke: Polyline): PracticeState {
  if (isTap(stroke)) return state;
  const verdict = gradeStroke(stroke, state.medians, state.acceptedStrokes, state.mode);
  if (verdict === 'correct') {
    const acceptedStrokes = [...state.acceptedStrokes, stroke];
    const strokeIndex = acceptedStrokes.length;
    const status = strokeIndex === state.medians.length ? 'complete' : 'writing';
    return { ...state, status, strokeIndex, acceptedStrokes, verdict, missCount: 0, demonstrationCount: 0 };
  }
  const missedState: PracticeState = { ...state, verdict, missCount: state.missCount + 1 };
  const needsHelp = missedState.missCount >= MISSES_BEFORE_DEMONSTRATION || state.demonstrationCount > 0;
  return needsHelp ? demonstrateStroke(missedState) : missedState;
}

/** Returns `state` itself when `action` has no effect: a tap, or input after completion. */
export function reducePracticeState(state: PracticeState, action: PracticeAction): PracticeState {
  if (action.type === 'restart') return createPracticeState(state.medians, state.mode);
  if (state.status === 'complete') return state;
  return action.type === 'draw' ? drawStroke(state, action.stroke) : demonstrateStroke(state);
}
