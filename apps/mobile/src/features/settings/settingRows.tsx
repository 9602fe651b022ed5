import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { LinkRow, StaticRow } from '../../components/GroupedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { useTheme } from '../../theme/ThemeContext';

interface RowLabelProps {
  icon: LucideIcon;
  label: string;
}

function RowLabel({ icon, label }: RowLabelProps): ReactElement {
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
  return (
    <StaticRow style={styles.choiceRow}>
      <RowLabel icon={icon} label={control.label} />
      <SegmentedControl {...control} style={styles.choices} />
    </StaticRow>
  );
}

export function SwitchRow({ icon, label, value, onChange }: ValueProps<boolean>): ReactElement {
  const { colors } = useTheme();
  return (
    <StaticRow>
      <RowLabel icon={icon} label={label} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.strokePending, true: colors.primary }}
        ios_backgroundColor={colors.strokePending}
      />
    </StaticRow>
  );
}

export function ActionRow({ icon, label, onPress }: RowLabelProps & { onPress: () => void }): ReactElement {
  return (
    <LinkRow aria-label={label} onPress={onPress}>
      <RowLabel icon={icon} label={label} />
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  // On a shared line the label takes nearly all the free space; alone on its line, the control takes all of it.
  label: { alignItems: 'center', flexDirection: 'row', flexGrow: 1000, flexShrink: 1, gap: 14, minHeight: 40 },
  labelText: { flexShrink: 1 },
  choiceRow: { flexWrap: 'wrap' },
  choices: { flexBasis: 216, flexGrow: 1 },
});
