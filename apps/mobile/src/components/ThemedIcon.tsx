import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  return (
    <View aria-hidden>
      <Icon size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
    </View>
  );
}
