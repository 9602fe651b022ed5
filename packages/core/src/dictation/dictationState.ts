import type { DictationItem } from '../content/entities';
import { listHanCharacters } from '../text/han';
import type { AnimSpeed } from '../userData/schemas';

/** A first-grader writes about six characters a minute, and a sixth-grader about twenty. */
const WRITING_MS_PER_CHARACTER: Record<AnimSpeed, number> = { slow: 10_000, normal: 6000, fast: 3000 };

export interface ListeningState {
  status: 'speaking' | 'waiting' | 'paused';
  items: DictationItem[];
  itemIndex: number;
}

export interface ReviewState {
  status: 'marking' | 'finished';
  items: DictationItem[];
  missedHeadwords: string[];
}

export type DictationState = ListeningState | ReviewState;

export type DictationAction =
  | { type: 'speechEnded' | 'next' | 'repeat' | 'pause' | 'finishMarking' | 'retryMissed' }
  | { type: 'toggleMissed'; headword: string };

/** `items` must not be empty. */
export function createDictationState(items: DictationItem[]): DictationState {
  return { status: 'speaking', items, itemIndex: 0 };
}

export function isListening(state: DictationState): state is ListeningState {
  return 'itemIndex' in state;
}

export function getWritingTimeMs({ headword }: DictationItem, pace: AnimSpeed): number {
  return listHanCharacters(headword).length * WRITING_MS_PER_CHARACTER[pace];
}

export function listMissedItems({ items, missedHeadwords }: ReviewState): DictationItem[] {
  return items.filter(({ headword }) => missedHeadwords.includes(headword));
}

function reduceListeningState(state: ListeningState, action: DictationAction): DictationState {
  const { items, itemIndex } = state;
  switch (action.type) {
    case 'speechEnded':
      return state.status === 'speaking' ? { ...state, status: 'waiting' } : state;
    case 'repeat':
      return { ...state, status: 'speaking' };
    case 'pause':
      return { ...state, status: 'paused' };
    case 'next':
      if (itemIndex === items.length - 1) return { status: 'marking', items, missedHeadwords: [] };
      return { status: 'speaking', items, itemIndex: itemIndex + 1 };
    default:
      return state;
  }
}

function reduceReviewState(state: ReviewState, action: DictationAction): DictationState {
  const { status, missedHeadwords } = state;
  if (action.type === 'toggleMissed' && status === 'marking') {
    const others = missedHeadwords.filter((headword) => headword !== action.headword);
    return {
      ...state,
      missedHeadwords: missedHeadwords.includes(action.headword) ? others : [...others, action.headword],
    };
  }
  if (action.type === 'finishMarking') return { ...state, status: 'finished' };
  if (action.type === 'retryMissed' && listMissedItems(state).length > 0)
    return createDictationState(listMissedItems(state));
  return state;
}

export function reduceDictationState(state: DictationState, action: DictationAction): DictationState {
  return isListening(state) ? reduceListeningState(state, action) : reduceReviewState(state, action);
}
