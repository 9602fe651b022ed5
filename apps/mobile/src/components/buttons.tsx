import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../theme/metrics';
import type { ColorToken } from '../theme/palettes';
import { createThemedStyles } from '../theme/ThemeContext';
import { PressableCard } from './OutlinedCard';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

type ButtonProps = PressableProps & { style?: StyleProp<ViewStyle> };

/** A button without an outline, which dims while pressed. */
export function PlainButton({ style, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

type ActionButtonProps = ButtonProps & {
  label: string;
  icon: LucideIcon;
  variant?: 'primary' | 'secondary' | 'danger';
};

export function ActionButton({ label, icon, variant = 'secondary', style, ...props }: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'secondary' ? 'foreground' : 'onPrimary';
  return (
    <PressableCard aria-label={label} {...props} style={[styles.action, styles[variant], style]}>
      <ThemedIcon icon={icon} color={color} size={21} />
      <ThemedText variant="heading" color={color} isCompact isCentered style={styles.label}>
        {label}
      </ThemedText>
    </PressableCard>
  );
}

type IconButtonProps = ButtonProps & { label: string; icon: LucideIcon; color?: ColorToken; fill?: ColorToken };

export function IconButton({ label, icon, color, fill, ...props }: IconButtonProps): ReactElement {
  return (
    <PlainButton aria-label={label} {...props} style={useStyles().iconButton}>
      <ThemedIcon icon={icon} color={color} fill={fill} size={24} />
    </PlainButton>
  );
}

type TextButtonProps = ButtonProps & { label: string; icon?: LucideIcon; color?: ColorToken };

export function TextButton({ label, icon, color = 'primary', style, ...props }: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PlainButton aria-label={label} {...props} style={[styles.textButton, style]}>
      {icon && <ThemedIcon icon={icon} color={color} size={18} />}
      <ThemedText variant="detail" color={color} isCompact style={styles.label}>
        {label}
      </ThemedText>
    </PlainButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { opacity: PRESSED_OPACITY },
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 54,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.filledBorder },
  secondary: { backgroundColor: colors.card },
  danger: { backgroundColor: colors.danger, borderColor: colors.dangerBorder },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
  textButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
}));
