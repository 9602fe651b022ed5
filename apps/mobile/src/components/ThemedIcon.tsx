import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

interface ThemedIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  fill?: ColorToken;
}

export function ThemedIcon({ icon: Icon, size = 22, color = 'foreground', fill }: ThemedIconProps): ReactElement {
  const { colors } = useTheme();
  return <Icon size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
