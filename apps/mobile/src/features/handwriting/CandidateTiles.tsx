import type { CharacterSummary } from '@tiantian/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CharacterTile, useGlyphTileColumns } from '../../components/GlyphTile';
import { WrappingRow } from '../../components/Section';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useScreenLimits } from '../../components/useScreenLimits';
import { CORNER_RADIUS, OUTLINE_WIDTH, SCREEN_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

const ROW_COUNT = 2;
/** Narrows the tiles of a scrolling row, so that part of the next tile is visible. */
const SCROLLING_TILE_SCALE = 0.9;

/** The recognised characters, best first: in two rows, or in one scrolling row on a short screen. */
export function CandidateTiles({ candidates }: { candidates: CharacterSummary[] }): ReactElement {
  const styles = useStyles();
  const { isShort } = useScreenLimits();
  const { columnCount, tileWidth } = useGlyphTileColumns();
  const slotCount = ROW_COUNT * columnCount;
  const width = isShort ? tileWidth * SCROLLING_TILE_SCALE : tileWidth;
  useAnnouncement(candidates[0]?.char ?? null);
  return (
    <ScrollView horizontal={isShort} style={styles.scroller}>
      <WrappingRow testID="candidates" style={[styles.tiles, isShort && styles.singleRow]}>
        {candidates.length === 0 &&
          Array.from({ length: slotCount }, (_, index) => <View key={index} style={[styles.emptySlot, { width }]} />)}
        {candidates.slice(0, slotCount).map((candidate, index) => (
          <CharacterTile
            key={index}
            character={candidate}
            width={width}
            emphasis={index === 0 ? 'highlighted' : undefined}
          />
        ))}
      </WrappingRow>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { marginHorizontal: -SCREEN_PADDING },
  tiles: { alignItems: 'flex-start', paddingHorizontal: SCREEN_PADDING },
  singleRow: { flexWrap: 'nowrap' },
  emptySlot: {
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
    borderStyle: 'dashed',
    borderWidth: OUTLINE_WIDTH,
    height: 73,
  },
}));
