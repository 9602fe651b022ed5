import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../locales/LocaleContext';
import { useServices } from '../services/ServicesContext';
import { CORNER_RADIUS, SCREEN_PADDING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { TextButton } from './buttons';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';
import { useContentWidth } from './useContentWidth';

/** Also the time for which Undo is available. */
const TOAST_DURATION_MS = 5000;

/** Shows the current toast above the tab bar. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const strings = useStrings();
  const width = useContentWidth();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 12;
  const { toastStore } = useServices();
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.getState);

  useAnnouncement(toast && [toast.getMessage(strings), toast.action?.getLabel(strings)].join(' '));
  useEffect(() => {
    if (!toast) return;
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    const timeout = setTimeout(toastStore.dismiss, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, toastStore]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <View style={[styles.toast, !action && styles.passive, { bottom, width }]}>
      <ThemedText variant="detail" color="onInverse" style={styles.message}>
        {toast.getMessage(strings)}
      </ThemedText>
      {action && (
        <TextButton
          label={action.getLabel(strings)}
          icon={RotateCcw}
          color="inversePrimary"
          onPress={() => {
            toastStore.dismiss();
            action.run();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.inverse,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    position: 'absolute',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 15 },
}));
