import X from 'lucide-react-native/icons/x';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../../locales/LocaleContext';
import { SCREEN_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from '../buttons';
import { OutlinedCard } from '../OutlinedCard';
import { ThemedText } from '../ThemedText';

interface DialogProps extends PropsWithChildren {
  title: string;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Whether a tap outside also closes the dialog. Leave it off where that would discard typed text. */
  closesOnBackdrop?: boolean;
}

/** A modal card that stays above the keyboard. iOS presents one modal at a time, so change its content to chain steps. */
export function Dialog({ title, onClose, closesOnBackdrop = false, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {closesOnBackdrop && <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />}
        <OutlinedCard
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.card, { marginTop: top + SCREEN_PADDING, marginBottom: bottom + SCREEN_PADDING }]}
        >
          <ScrollView keyboardShouldPersistTaps="always" bounces={false} contentContainerStyle={styles.content}>
            <ThemedText role="heading" variant="heading">
              {title}
            </ThemedText>
            {children}
          </ScrollView>
        </OutlinedCard>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface DialogActionsProps {
  confirm: Pick<ComponentProps<typeof ActionButton>, 'label' | 'icon' | 'variant' | 'onPress'>;
  onCancel: () => void;
}

export function DialogActions({ confirm, onCancel }: DialogActionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <ActionButton label={useStrings().common.cancel} icon={X} onPress={onCancel} style={styles.action} />
      <ActionButton {...confirm} style={styles.action} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  card: { flexShrink: 1, maxWidth: 420, width: '100%' },
  content: { gap: 14, padding: 18 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 4 },
  action: { flexGrow: 1 },
}));
