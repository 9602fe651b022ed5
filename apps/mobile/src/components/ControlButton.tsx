import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { PressableCard } from './OutlinedCard';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface ControlButtonProps {
  label: string;
  icon: LucideIcon;
  isPrimary?: boolean;
  onPress: () => void;
}

/** A playback control in a row of them: an icon on a card, with its label underneath. */
export function ControlButton({ label, icon, isPrimary = false, onPress }: ControlButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.control, isPrimary && styles.primaryControl]}>
      <PressableCard aria-label={label} onPress={onPress} style={[styles.card, isPrimary && styles.primaryCard]}>
        <ThemedIcon icon={icon} size={isPrimary ? 28 : 24} color={isPrimary ? 'onPrimary' : 'foreground'} />
      </PressableCard>
      <ThemedText aria-hidden onPress={onPress} variant="caption" color="foregroundMuted" isCompact isCentered>
        {label}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flex: 1, gap: 5 },
  primaryControl: { flex: 1.5 },
  card: { alignItems: 'center', height: 56, justifyContent: 'center' },
  primaryCard: { backgroundColor: colors.primary, borderColor: colors.filledBorder },
}));
