import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableCard } from '../../../components/OutlinedCard';
import { WrappingRow } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useTileColumns } from '../../../components/useContentWidth';
import { useTheme } from '../../../theme/ThemeContext';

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
  const { tileWidth } = useTileColumns(minKeyWidth);
  const backgroundColor = useTheme().colors[`${color}Container`];
  return (
    <WrappingRow style={styles.grid}>
      {values.map((value) => (
        <PressableCard
          key={value}
          aria-label={getLabel(value)}
          onPress={() => onSelect(value)}
          style={[styles.key, { backgroundColor, width: tileWidth }]}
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
  key: { alignItems: 'center', justifyContent: 'center', minHeight: 62 },
});
