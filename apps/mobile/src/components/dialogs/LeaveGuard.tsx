import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { useRootNavigation } from '../useRootNavigation';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called when the question appears. */
  onPrompt?: () => void;
}

/** While `isActive`, asks for confirmation before the screen is closed by any means. */
export function LeaveGuard({ isActive, onPrompt, ...texts }: LeaveGuardProps): ReactNode {
  const navigation = useRootNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => {
    setPendingAction(data.action);
    onPrompt?.();
  });
  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      {...texts}
      confirmIcon={LogOut}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
