import type { StrokeData } from '@tiantian/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { OUTLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { ThemedText } from './ThemedText';
import { Tianzige } from './Tianzige';

export const MIN_STROKE_STEP_SIZE = 52;
/** A longer stroke name goes on its own line, so that it does not break in the middle. */
const MAX_INLINE_NAME_LENGTH = 3;

interface StrokeStepProps {
  strokeData: StrokeData;
  strokeIndex: number;
  size: number;
  isSelected?: boolean;
}

/** One cell of a stroke strip: the character up to `strokeIndex`, with that stroke's number and name. */
export const StrokeStep = memo(function StrokeStep({
  strokeData,
  strokeIndex,
  size,
  isSelected,
}: StrokeStepProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { strokes, strokeTypes } = strokeData;
  const name = strokeTypes[strokeIndex] ?? '';
  const shapes = (
    <>
      <Path d={strokes.slice(0, strokeIndex).join('')} fill={colors.foreground} />
      <Path d={strokes[strokeIndex]} fill={colors.strokeActive} />
    </>
  );
  return (
    <View style={[styles.step, { width: size }]}>
      <Tianzige size={size} shapes={shapes}>
        {isSelected && <View style={styles.selection} />}
      </Tianzige>
      <ThemedText
        variant="caption"
        color={isSelected ? 'primary' : 'foregroundMuted'}
        isCompact
        isCentered
        style={styles.caption}
      >
        {[strokeIndex + 1, name].join(name.length > MAX_INLINE_NAME_LENGTH ? '\n' : ' ')}
      </ThemedText>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  step: { gap: 4 },
  selection: {
    borderColor: colors.primary,
    borderRadius: 4,
    borderWidth: OUTLINE_WIDTH + 1,
    height: '100%',
    width: '100%',
  },
  caption: { marginHorizontal: -7 },
}));
