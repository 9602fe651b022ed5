import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING, TILE_GAP } from '../theme/metrics';

/** Returns the width inside a screen's padding. Sizing from it avoids a second render after `onLayout`. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useSafeAreaFrame().width - left - right, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
}

/** Divides the content width into as many columns of at least `minTileWidth` as fit. */
export function useTileColumns(minTileWidth: number): { columnCount: number; tileWidth: number } {
  const widthWithGap = useContentWidth() + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(widthWithGap / (minTileWidth + TILE_GAP)));
  // Rounding down keeps a full row from wrapping.
  return { columnCount, tileWidth: Math.floor((widthWithGap / columnCount - TILE_GAP) * 4) / 4 };
}
