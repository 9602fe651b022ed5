import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCompactFontScale } from './useCompactFontScale';
import { useContentWidth } from './useContentWidth';

const MIN_CANVAS_SIZE = 200;
/** The part of the reserved height that grows with the system font scale. */
const TEXT_FRACTION = 0.4;

/** Returns the side of the largest square that leaves `reservedHeight` for the rest of the screen. */
export function useCanvasSize(reservedHeight: number): number {
  const { top, bottom } = useSafeAreaInsets();
  const textGrowth = reservedHeight * TEXT_FRACTION * (useCompactFontScale() - 1);
  const availableHeight = useSafeAreaFrame().height - top - bottom - reservedHeight - textGrowth;
  return Math.min(useContentWidth(), Math.max(availableHeight, MIN_CANVAS_SIZE));
}
