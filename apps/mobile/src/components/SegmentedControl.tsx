import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { PlainButton } from './buttons';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each option, in display order. */
  options: Record<Value, string>;
  icons?: Partial<Record<Value, LucideIcon>>;
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, icons, value, onChange, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        const color = isSelected ? 'foreground' : 'foregroundMuted';
        const icon = icons?.[option];
        return (
          <PlainButton
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {icon && <ThemedIcon icon={icon} color={color} size={19} />}
              <ThemedText variant={isSelected ? 'label' : 'detail'} color={color} isCompact>
                {options[option]}
              </ThemedText>
            </View>
          </PlainButton>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.surfaceMuted, borderRadius: 8, flexDirection: 'row' },
  option: { flexGrow: 1, flexBasis: 0, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    alignItems: 'center',
    borderColor: colors.surfaceMuted,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.card, borderColor: colors.border },
}));
