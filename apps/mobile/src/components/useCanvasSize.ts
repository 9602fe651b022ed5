import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentWidth } from './useContentWidth';

const MIN_CANVAS_SIZE = 200;
const MAX_CANVAS_SIZE = 520;

/** Returns the side of the largest square that leaves `reservedHeight` for the rest of the screen. */
export function useCanvasSize(reservedHeight: number): number {
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = useSafeAreaFrame().height - top - bottom - reservedHeight;
  return Math.min(useContentWidth(), MAX_CANVAS_SIZE, Math.max(availableHeight, MIN_CANVAS_SIZE));
}
