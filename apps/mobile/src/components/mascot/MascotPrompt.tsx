import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutlinedCard } from '../OutlinedCard';
import { ThemedText } from '../ThemedText';
import { Mascot } from './Mascot';
import type { MascotPose } from './sprites';

/** The mascot saying what to do next. It reserves two lines, so that a new message does not move what is below. */
export function MascotPrompt({ message, pose = 'idle' }: { message: string; pose?: MascotPose }): ReactElement {
  return (
    <View style={styles.prompt}>
      <Mascot pose={pose} size={48} />
      <OutlinedCard style={styles.card}>
        <ThemedText variant="detail" isCompact>
          {message}
        </ThemedText>
      </OutlinedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', flexDirection: 'row', gap: 12, minHeight: 62 },
  card: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 8 },
});
