import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useStrings } from '../locales/LocaleContext';
import { ActionButton } from './buttons';
import { Mascot } from './mascot/Mascot';
import type { MascotPose } from './mascot/sprites';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';
import { useScreenLimits } from './useScreenLimits';

interface StatusViewProps {
  pose: MascotPose;
  title: string;
  hint?: string;
  /** Keeps the message above an open keyboard. */
  isTopAligned?: boolean;
  action?: Pick<ComponentProps<typeof ActionButton>, 'label' | 'icon' | 'onPress'>;
}

/** Fills a screen that has nothing to list: the mascot, what happened, and what to do next. */
export function StatusView({ pose, title, hint, isTopAligned = false, action }: StatusViewProps): ReactElement {
  const { isShort } = useScreenLimits();
  useAnnouncement(title);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, !isTopAligned && styles.centered]}
    >
      <Mascot pose={pose} size={isShort ? 96 : 120} />
      <ThemedText variant="kaiti" isCentered style={styles.title}>
        {title}
      </ThemedText>
      {hint !== undefined && (
        <ThemedText variant="detail" color="foregroundMuted" isCentered>
          {hint}
        </ThemedText>
      )}
      {action && <ActionButton {...action} variant="primary" style={styles.action} />}
    </ScrollView>
  );
}

export function FailureView({
  onRetry,
  ...texts
}: {
  title: string;
  hint?: string;
  onRetry: () => void;
}): ReactElement {
  const label = useStrings().common.retry;
  return <StatusView pose="error" {...texts} action={{ label, icon: RotateCcw, onPress: onRetry }} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, gap: 8, padding: 24 },
  centered: { justifyContent: 'center' },
  title: { marginTop: 10 },
  action: { marginTop: 14, minWidth: 152, paddingHorizontal: 24 },
});
