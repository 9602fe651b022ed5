import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 680;

/** Returns in which directions the screen is too small for the regular layouts. */
export function useScreenLimits(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height - top - bottom < MIN_REGULAR_HEIGHT };
}
