import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';

/** The arrow of a row or word. A screen has dozens, and a rotated view costs far less than an SVG icon. */
export function Chevron({ isPrimary }: { isPrimary?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.chevron, isPrimary && styles.primary]} />;
}

const useStyles = createThemedStyles((colors) => ({
  chevron: {
    borderColor: colors.foregroundMuted,
    borderRightWidth: 1.5,
    borderTopWidth: 1.5,
    height: 8,
    marginRight: 4,
    transform: [{ rotate: '45deg' }],
    width: 8,
  },
  primary: { borderColor: colors.primary },
}));
