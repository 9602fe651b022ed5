import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkRow, PressableRow, StaticRow } from '../../components/GroupedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { useCompactFontScale } from '../../components/useCompactFontScale';
import { createThemedStyles } from '../../theme/ThemeContext';

const CHOICES_WIDTH = 231;

interface RowLabelProps {
  icon: LucideIcon;
  label: string;
}

function RowLabel({ icon, label }: RowLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <ThemedIcon icon={icon} color="foregroundMuted" />
      <ThemedText style={styles.labelText}>{label}</ThemedText>
    </View>
  );
}

interface ValueProps<Value> extends RowLabelProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** The control moves below its label when both do not fit on one line. */
export function ChoiceRow<Value extends string>({
  icon,
  ...control
}: ValueProps<Value> & { options: Record<Value, string> }): ReactElement {
  const styles = useStyles();
  const flexBasis = CHOICES_WIDTH * useCompactFontScale();
  return (
    <StaticRow style={styles.choiceRow}>
      <RowLabel icon={icon} label={control.label} />
      <SegmentedControl {...control} style={[styles.choices, { flexBasis }]} />
    </StaticRow>
  );
}

/** The whole row is the touch target. */
export function SwitchRow({ icon, label, value, onChange }: ValueProps<boolean>): ReactElement {
  const styles = useStyles();
  return (
    <PressableRow role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <RowLabel icon={icon} label={label} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </PressableRow>
  );
}

export function ActionRow({ icon, label, onPress }: RowLabelProps & { onPress: () => void }): ReactElement {
  return (
    <LinkRow aria-label={label} onPress={onPress}>
      <RowLabel icon={icon} label={label} />
    </LinkRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On a shared line the label takes nearly all the free space; alone on its line, the control takes all of it.
  label: { alignItems: 'center', flexDirection: 'row', flexGrow: 1000, flexShrink: 1, gap: 14, minHeight: 40 },
  labelText: { flexShrink: 1 },
  choiceRow: { flexWrap: 'wrap' },
  choices: { flexGrow: 1 },
  track: { alignItems: 'flex-start', backgroundColor: colors.switchTrack, borderRadius: 16, padding: 3, width: 52 },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.onPrimary, borderRadius: 13, height: 26, width: 26 },
}));
