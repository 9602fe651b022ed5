import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

export function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <ThemedIcon icon={CircleAlert} color="danger" size={18} />
      <ThemedText variant="detail" color="danger" style={styles.text}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', flexDirection: 'row', gap: 6 }, text: { flex: 1 } });
