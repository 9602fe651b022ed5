import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../theme/metrics';

/** Returns the factor by which the system font scale enlarges compact text, for sizing what contains it. */
export function useCompactFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_MAX_FONT_SCALE);
}
