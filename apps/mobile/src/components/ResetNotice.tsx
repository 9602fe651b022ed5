import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useStrings } from '../locales/LocaleContext';
import { useServices, useUserState } from '../services/ServicesContext';
import { ActionButton } from './buttons';
import { Dialog } from './dialogs/Dialog';
import { ThemedText } from './ThemedText';

/** The single notice after corrupt user data was reset, however many sections were affected. */
export function ResetNotice(): ReactNode {
  const { failures, common } = useStrings();
  const { userStore } = useServices();
  if (!useUserState((state) => state.wasReset)) return null;
  return (
    <Dialog title={failures.resetTitle} onClose={userStore.acknowledgeReset}>
      <ThemedText color="foregroundMuted">{failures.resetMessage}</ThemedText>
      <ActionButton label={common.ok} icon={Check} variant="primary" onPress={userStore.acknowledgeReset} />
    </Dialog>
  );
}
