import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../theme/metrics';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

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
  const { colors, contentScale } = useTheme();
  const scale = isContent ? contentScale : 1;
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      {...textProps}
      style={[
        {
          // Nested in bold text, a bundled font would inherit a weight that it lacks.
          fontWeight: 'normal',
          ...variantStyle,
          color: colors[color],
          fontSize: variantStyle.fontSize * scale,
          lineHeight: variantStyle.lineHeight * scale,
          textAlign: isCentered ? 'center' : undefined,
        },
        style,
      ]}
    />
  );
}
