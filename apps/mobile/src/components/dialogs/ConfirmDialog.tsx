import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ThemedText } from '../ThemedText';
import { Dialog, DialogActions } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon: LucideIcon;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmIcon,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose} closesOnBackdrop>
      <ThemedText color="foregroundMuted">{message}</ThemedText>
      <DialogActions
        onCancel={onClose}
        confirm={{ label: confirmLabel, icon: confirmIcon, variant: 'danger', onPress: handleConfirm }}
      />
    </Dialog>
  );
}
