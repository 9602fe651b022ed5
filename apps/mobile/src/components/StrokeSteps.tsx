import type { StrokeData } from '@tiantian/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { OUTLINE_WIDTH, TILE_GAP } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { ThemedText } from './ThemedText';
import { getCellOffset, GRID_CORNER_RADIUS, Tianzige } from './Tianzige';
import { translateOutline } from './translateOutline';

export const MIN_STROKE_STEP_SIZE = 52;
/** A longer stroke name goes on its own line, so that it does not break in the middle. */
const MAX_INLINE_NAME_LENGTH = 3;
/** How far a caption may extend beyond each side of its grid. */
const CAPTION_OVERFLOW = 7;

interface StrokeStepsProps {
  strokeData: StrokeData;
  startIndex: number;
  maxStepCount?: number;
  size: number;
  isSelected?: boolean;
}

/** A row of a stroke strip. Each step shows the character up to one stroke, with that stroke's number and name. */
export const StrokeSteps = memo(function StrokeSteps({
  strokeData: { strokes, strokeTypes },
  startIndex,
  maxStepCount = 1,
  size,
  isSelected,
}: StrokeStepsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const steps = strokeTypes
    .map((name, strokeIndex) => ({ name, strokeIndex }))
    .slice(startIndex, startIndex + maxStepCount);
  const cells = steps.map(({ strokeIndex }, cellIndex) =>
    strokes.slice(0, strokeIndex + 1).map((outline) => translateOutline(outline, getCellOffset(cellIndex, size))),
  );
  // Each Path is a native view, so the whole row has one for each colour.
  const shapes = (
    <>
      <Path d={cells.flatMap((outlines) => outlines.slice(0, -1)).join('')} fill={colors.foreground} />
      <Path d={cells.map((outlines) => outlines.at(-1)).join('')} fill={colors.strokeActive} />
    </>
  );
  return (
    <View style={styles.row}>
      <Tianzige size={size} cellCount={steps.length} shapes={shapes}>
        {isSelected && <View style={styles.selection} />}
      </Tianzige>
      <View style={styles.captions}>
        {steps.map(({ name, strokeIndex }) => (
          <ThemedText
            key={strokeIndex}
            variant="caption"
            color={isSelected ? 'primary' : 'foregroundMuted'}
            isCompact
            isCentered
            style={[styles.caption, { width: size + 2 * CAPTION_OVERFLOW }]}
          >
            {[strokeIndex + 1, name].join(name.length > MAX_INLINE_NAME_LENGTH ? '\n' : ' ')}
          </ThemedText>
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 4 },
  selection: {
    borderColor: colors.primary,
    borderRadius: GRID_CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH + 1,
    height: '100%',
    width: '100%',
  },
  captions: { flexDirection: 'row', gap: TILE_GAP },
  caption: { marginHorizontal: -CAPTION_OVERFLOW },
}));
