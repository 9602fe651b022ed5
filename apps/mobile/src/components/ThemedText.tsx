import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../theme/metrics';
import type { ColorToken } from '../theme/palettes';
import { useColorStyles, useVariantStyles } from '../theme/textStyles';
import type { TextVariant } from '../theme/typography';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Dictionary content, which grows with the character size setting. */
  isContent?: boolean;
  /** Text in a bar or tile, which follows the system font scale only up to a limit. */
  isCompact?: boolean;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'foreground',
  isContent = false,
  isCompact = false,
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const variantStyles = useVariantStyles(isContent);
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
