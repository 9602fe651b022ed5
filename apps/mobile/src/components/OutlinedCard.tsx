import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, DISABLED_OPACITY, OUTLINE_WIDTH, SHADOW_OFFSET } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';

export function OutlinedCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

/** An outlined card that moves into its shadow while pressed. */
export function PressableCard({ style, ...props }: PressableProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

/** A card with a thin border, for text that is read and not pressed. */
export function ContentCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().contentCard, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${colors.shadow}`,
  },
  pressed: {
    boxShadow: `0px 0px 0px ${colors.shadow}`,
    transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }],
  },
  disabled: { opacity: DISABLED_OPACITY },
  contentCard: {
    backgroundColor: colors.card,
    borderColor: colors.borderMuted,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    gap: 12,
    padding: 12,
  },
}));
