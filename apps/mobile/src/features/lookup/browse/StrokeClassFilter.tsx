import type { StrokeClass } from '@tiantian/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlainButton } from '../../../components/buttons';
import { StrokeClassGlyph } from '../../../components/StrokeClassGlyph';
import { ThemedText } from '../../../components/ThemedText';
import { useCompactFontScale } from '../../../components/useCompactFontScale';
import { useStrings } from '../../../locales/LocaleContext';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, OUTLINE_WIDTH, SCREEN_PADDING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

const STROKE_CLASSES = [1, 2, 3, 4, 5] as const;
const LABEL_WIDTH = 48;

interface StrokeClassFilterProps {
  label: string;
  value: StrokeClass | null;
  onChange: (value: StrokeClass | null) => void;
}

/** The five stroke classes. Pressing the selected one clears the filter. */
export function StrokeClassFilter({ label, value, onChange }: StrokeClassFilterProps): ReactElement {
  const styles = useStyles();
  const labelWidth = LABEL_WIDTH * useCompactFontScale();
  const { common } = useStrings();
  return (
    <View style={styles.row}>
      <ThemedText variant="caption" color="foregroundMuted" isCompact style={{ width: labelWidth }}>
        {label}
      </ThemedText>
      {STROKE_CLASSES.map((strokeClass) => {
        const isSelected = strokeClass === value;
        return (
          <PlainButton
            key={strokeClass}
            role="checkbox"
            aria-label={`${label}: ${common.strokeClasses[strokeClass]}`}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : strokeClass)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <StrokeClassGlyph strokeClass={strokeClass} color={isSelected ? 'strokeModeContainer' : 'strokeMode'} />
          </PlainButton>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: 4, paddingHorizontal: SCREEN_PADDING },
  option: {
    alignItems: 'center',
    backgroundColor: colors.strokeModeContainer,
    borderColor: colors.strokeModeContainer,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  selectedOption: { backgroundColor: colors.strokeMode, borderColor: colors.strokeMode },
}));
