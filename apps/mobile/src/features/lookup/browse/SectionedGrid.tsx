import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar, type ChipBarProps } from '../../../components/ChipBar';
import { useGlyphTileColumns } from '../../../components/GlyphTile';
import { useBottomPadding } from '../../../components/Screen';
import { SCREEN_PADDING, TILE_GAP } from '../../../theme/metrics';
import { type GridRow, type GridSection, listGridRows } from './gridRows';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

interface SectionedGridProps<Key, Item> {
  sections: GridSection<Key, Item>[];
  renderHeader: (sectionKey: Key) => ReactElement;
  /** Key the element by `columnIndex`, so that a recycled row updates its tiles instead of mounting new ones. */
  renderTile: (item: Item, width: number, columnIndex: number) => ReactNode;
  /** Describes the chips of the jump bar. Without it there is no jump bar. */
  jumpBar?: Pick<ChipBarProps<Key>, 'getText' | 'getLabel' | 'variant'>;
  initialSectionKey?: Key;
}

/** A virtualised grid of tiles in sections. */
export function SectionedGrid<Key extends number, Item>({
  sections,
  renderHeader,
  renderTile,
  jumpBar,
  initialSectionKey,
}: SectionedGridProps<Key, Item>): ReactElement {
  const listRef = useRef<FlashListRef<GridRow<Key, Item>>>(null);
  const { columnCount, tileWidth } = useGlyphTileColumns();
  const paddingBottom = useBottomPadding();
  const rows = useMemo(() => listGridRows(sections, columnCount), [sections, columnCount]);
  const [currentSectionKey, setCurrentSectionKey] = useState(initialSectionKey ?? sections[0]?.key);

  function findHeaderIndex(sectionKey: Key | undefined): number {
    return Math.max(
      0,
      rows.findIndex((row) => row.sectionKey === sectionKey),
    );
  }

  function jumpToSection(sectionKey: Key): void {
    setCurrentSectionKey(sectionKey);
    void listRef.current?.scrollToIndex({ index: findHeaderIndex(sectionKey), animated: false });
  }

  function trackVisibleRows(visibleRows: GridRow<Key, Item>[]): void {
    // The last sections cannot scroll to the top, so at the end a selected section stays selected while visible.
    const isAtEnd = visibleRows.at(-1) === rows.at(-1);
    if (isAtEnd && visibleRows.some((row) => row.sectionKey === currentSectionKey)) return;
    setCurrentSectionKey(visibleRows[0]?.sectionKey ?? currentSectionKey);
  }

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow<Key, Item> }) =>
      row.type === 'header' ? (
        <View style={styles.header}>{renderHeader(row.sectionKey)}</View>
      ) : (
        <View style={styles.tiles}>
          {row.items.map((item, columnIndex) => renderTile(item, tileWidth, columnIndex))}
        </View>
      ),
    [renderHeader, renderTile, tileWidth],
  );

  return (
    <>
      {jumpBar && (
        <View style={styles.jumpBar}>
          <ChipBar
            {...jumpBar}
            values={sections.map((section) => section.key)}
            selectedValue={currentSectionKey}
            onSelect={jumpToSection}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        testID="tile-grid"
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        initialScrollIndex={initialSectionKey === undefined ? undefined : findHeaderIndex(initialSectionKey)}
        keyExtractor={(row) => `${row.sectionKey}:${row.type === 'header' ? 'header' : row.startIndex}`}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => trackVisibleRows(viewableItems.map(({ item }) => item))}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  jumpBar: { paddingBottom: 4, paddingTop: 12 },
  header: { paddingHorizontal: SCREEN_PADDING },
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP, paddingHorizontal: SCREEN_PADDING },
});
