import { StyleSheet, type TextStyle } from 'react-native';

import { LARGE_CONTENT_SCALE } from './metrics';
import { createThemedStyles, useTheme } from './ThemeContext';
import { TEXT_VARIANTS, type TextVariant } from './typography';

function mapToStyles<Key extends string, Value>(
  record: Record<Key, Value>,
  createStyle: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, createStyle(value)]);
  return Object.fromEntries(entries) as Record<Key, TextStyle>;
}

function createVariantStyles(scale: number): Record<TextVariant, TextStyle> {
  return StyleSheet.create(
    mapToStyles(TEXT_VARIANTS, (variant) => ({
      // Nested in bold text, a bundled font would inherit a weight that it lacks.
      fontWeight: 'normal',
      ...variant,
      fontSize: variant.fontSize * scale,
      lineHeight: variant.lineHeight * scale,
    })),
  );
}

const NORMAL_STYLES = createVariantStyles(1);
const LARGE_STYLES = createVariantStyles(LARGE_CONTENT_SCALE);

/** Dictionary content (`isContent`) grows with the character size setting. */
export function useVariantStyles(isContent: boolean): Record<TextVariant, TextStyle> {
  return useTheme().contentScale === LARGE_CONTENT_SCALE && isContent ? LARGE_STYLES : NORMAL_STYLES;
}

export const useColorStyles = createThemedStyles((colors) => mapToStyles(colors, (color) => ({ color })));
