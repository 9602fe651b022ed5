import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_PADDING, TILE_GAP } from '../theme/metrics';
import { useContentWidth } from './useContentWidth';

interface SelectionScrollerProps<Key> {
  itemKeys: readonly Key[];
  selectedKey: Key | undefined;
  renderItem: (key: Key) => ReactNode;
}

/** A horizontal row that keeps its selected item centred. */
export function SelectionScroller<Key extends string | number>(props: SelectionScrollerProps<Key>): ReactElement {
  const { itemKeys, selectedKey, renderItem } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<Key | undefined, LayoutRectangle>());
  const viewportWidth = useContentWidth() + 2 * SCREEN_PADDING;
  const isMotionReduced = useReducedMotion();

  const centerSelection = useCallback(
    (animated: boolean) => {
      const layout = layoutsRef.current.get(selectedKey);
      if (layout)
        scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - (viewportWidth - layout.width) / 2), animated });
    },
    [selectedKey, viewportWidth],
  );
  useEffect(() => centerSelection(!isMotionReduced), [centerSelection, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {itemKeys.map((key) => (
        <View
          key={key}
          onLayout={({ nativeEvent }) => {
            layoutsRef.current.set(key, nativeEvent.layout);
            if (key === selectedKey) centerSelection(false);
          }}
        >
          {renderItem(key)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: TILE_GAP, paddingHorizontal: SCREEN_PADDING },
});
