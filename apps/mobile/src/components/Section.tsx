import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, TILE_GAP } from '../theme/metrics';
import { ThemedText } from './ThemedText';

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      {action}
    </View>
  );
}

export function Section({
  children,
  style,
  ...heading
}: Pick<ViewProps, 'children' | 'style'> & { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={style}>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

/** Lays out tiles or chips in rows that wrap. */
export function WrappingRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.wrappingRow, style]} />;
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
