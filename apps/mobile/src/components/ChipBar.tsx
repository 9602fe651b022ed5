import type { ReactElement } from 'react';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import type { TextVariant } from '../theme/typography';
import { PlainButton } from './buttons';
import { SelectionScroller } from './SelectionScroller';
import { ThemedText } from './ThemedText';

export interface ChipBarProps<Value> {
  values: readonly Value[];
  selectedValue: Value | undefined;
  getText?: (value: Value) => string;
  getLabel: (value: Value) => string;
  variant?: TextVariant;
  onSelect: (value: Value) => void;
}

/** A scrolling row of chips, one of which is selected. */
export function ChipBar<Value extends string | number>(props: ChipBarProps<Value>): ReactElement {
  const { values, selectedValue, getText = String, getLabel, variant = 'label', onSelect } = props;
  const styles = useStyles();
  return (
    <SelectionScroller
      itemKeys={values}
      selectedKey={selectedValue}
      renderItem={(value) => (
        <PlainButton
          role="radio"
          aria-label={getLabel(value)}
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.chip, value === selectedValue && styles.selectedChip]}
        >
          <ThemedText variant={variant} color={value === selectedValue ? 'onInverse' : 'foreground'} isCompact>
            {getText(value)}
          </ThemedText>
        </PlainButton>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.borderMuted,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  },
  selectedChip: { backgroundColor: colors.inverse, borderColor: colors.inverse },
}));
