import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutlinedCard } from '../OutlinedCard';
import { ThemedText } from '../ThemedText';
import { useAnnouncement } from '../useAnnouncement';
import { Mascot } from './Mascot';

/** The end of an exercise: the mascot, the result, and `children` for details and next steps. */
export function CompletionCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  useAnnouncement(`${title} ${message}`);
  return (
    <OutlinedCard style={styles.card}>
      <View style={styles.summary}>
        <Mascot pose="success" size={72} />
        <View style={styles.texts}>
          <ThemedText role="heading" variant="kaitiMedium">
            {title}
          </ThemedText>
          <ThemedText variant="detail" color="foregroundMuted">
            {message}
          </ThemedText>
        </View>
      </View>
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16 },
  summary: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  texts: { flex: 1 },
});
