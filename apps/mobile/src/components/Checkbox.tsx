import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { PropsWithChildren, ReactElement } from 'react';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { PlainButton } from './buttons';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface CheckboxProps extends PropsWithChildren {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** An outlined option that is on or off. It shows `label` unless it has children. */
export function Checkbox({ label, isChecked, onToggle, children }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <PlainButton
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={[styles.option, isChecked && styles.checkedOption]}
    >
      <ThemedIcon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'primary' : 'foregroundMuted'} />
      {children ?? <ThemedText style={styles.label}>{label}</ThemedText>}
    </PlainButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.borderMuted,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    gap: 8,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  checkedOption: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
