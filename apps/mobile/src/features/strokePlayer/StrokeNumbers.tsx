import type { StrokeData } from '@tiantian/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { toGridPoint } from '../../components/gridCoordinates';
import { ThemedText } from '../../components/ThemedText';
import { createThemedStyles } from '../../theme/ThemeContext';
import { positionStrokeNumbers } from './positionStrokeNumbers';

/** With more strokes the badges shrink and only the latest stay visible, so that they do not hide the character. */
const DENSE_STROKE_COUNT = 12;
const DENSE_BADGE_COUNT = 3;

interface StrokeNumbersProps {
  medians: StrokeData['medians'];
  currentStroke: number;
  gridSize: number;
}

/** Numbers the strokes drawn so far at their starting points. */
export function StrokeNumbers({ medians, currentStroke, gridSize }: StrokeNumbersProps): ReactElement {
  const styles = useStyles();
  const isDense = medians.length > DENSE_STROKE_COUNT;
  const size = Math.max(17, Math.round(gridSize / (isDense ? 19 : 16)));
  const centers = useMemo(() => {
    const gridMedians = medians.map((median) => median.map((point) => toGridPoint(point, gridSize)));
    return positionStrokeNumbers(gridMedians, size, gridSize);
  }, [medians, size, gridSize]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {centers.slice(0, currentStroke).map(([x, y], index) => {
        if (isDense && index < currentStroke - DENSE_BADGE_COUNT) return null;
        const isCurrent = index + 1 === currentStroke;
        return (
          <View
            key={index}
            style={[
              styles.badge,
              isCurrent && styles.currentBadge,
              { height: size, left: x - size / 2, top: y - size / 2, width: size },
            ]}
          >
            <ThemedText
              color={isCurrent ? 'onPrimary' : 'foregroundMuted'}
              variant="label"
              allowFontScaling={false}
              style={{ fontSize: size * 0.56, lineHeight: size - 2 }}
            >
              {index + 1}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.foregroundMuted,
    borderRadius: '50%',
    borderWidth: 1,
    position: 'absolute',
  },
  currentBadge: { backgroundColor: colors.strokeActive, borderColor: colors.strokeActive },
}));
