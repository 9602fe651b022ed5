import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { ThemedText } from './ThemedText';

export function Badge({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <ThemedText variant="caption" color="success" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    backgroundColor: colors.successContainer,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  text: { fontWeight: '700' },
}));
