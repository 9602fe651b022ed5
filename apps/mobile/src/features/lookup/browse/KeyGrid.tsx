import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableCard } from '../../../components/OutlinedCard';
import { WrappingRow } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useContentWidth, useTileColumns } from '../../../components/useContentWidth';
import { useTheme } from '../../../theme/ThemeContext';

/** On a tablet the keys grow instead of forming more columns. */
const MAX_COLUMN_COUNT = 6;
const KEY_HEIGHT_RATIO = 0.75;
const MIN_KEY_HEIGHT = 62;

interface KeyGridProps<Value> {
  values: readonly Value[];
  color: 'pinyinMode' | 'strokeMode';
  minKeyWidth: number;
  getLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Large keys for the first step of a lookup method: a letter or a number. */
export function KeyGrid<Value extends string | number>({
  values,
  color,
  minKeyWidth,
  getLabel = String,
  onSelect,
}: KeyGridProps<Value>): ReactElement {
  const { tileWidth } = useTileColumns(Math.max(minKeyWidth, useContentWidth() / (MAX_COLUMN_COUNT + 1)));
  const height = Math.max(MIN_KEY_HEIGHT, tileWidth * KEY_HEIGHT_RATIO);
  const backgroundColor = useTheme().colors[`${color}Container`];
  return (
    <WrappingRow style={styles.grid}>
      {values.map((value) => (
        <PressableCard
          key={value}
          aria-label={getLabel(value)}
          onPress={() => onSelect(value)}
          style={[styles.key, { backgroundColor, height, width: tileWidth }]}
        >
          <ThemedText variant="pinyinLarge" color={color} isCompact>
            {value}
          </ThemedText>
        </PressableCard>
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 10 },
  key: { alignItems: 'center', justifyContent: 'center' },
});
