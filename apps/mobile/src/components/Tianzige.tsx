import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';
import { STROKE_TRANSFORM, VIEW_BOX_SIZE } from './gridCoordinates';

const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const CENTER_LINES = `M0 ${VIEW_BOX_SIZE / 2}H${VIEW_BOX_SIZE}M${VIEW_BOX_SIZE / 2} 0V${VIEW_BOX_SIZE}`;
const LARGE_GRID_SIZE = 100;

interface TianzigeProps extends PropsWithChildren {
  size: number;
  /** SVG elements in stroke coordinates. `children` are views, centred above them. */
  shapes?: ReactNode;
}

/** The four-square grid of school exercise books. */
export function Tianzige({ size, shapes, children }: TianzigeProps): ReactElement {
  const { colors } = useTheme();
  const unitsPerPixel = VIEW_BOX_SIZE / size;
  const isLarge = size >= LARGE_GRID_SIZE;
  const frameWidth = (isLarge ? 2 : 1) * unitsPerPixel;
  return (
    <View style={[styles.grid, { height: size, width: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Rect
          x={frameWidth / 2}
          y={frameWidth / 2}
          width={VIEW_BOX_SIZE - frameWidth}
          height={VIEW_BOX_SIZE - frameWidth}
          rx={4 * unitsPerPixel}
          fill={colors.card}
          stroke={colors.gridLine}
          strokeWidth={frameWidth}
        />
        <Path
          testID="grid-lines"
          d={CENTER_LINES}
          stroke={colors.gridLine}
          strokeWidth={frameWidth / 2}
          strokeDasharray={[3 * frameWidth, 2.5 * frameWidth]}
        />
        <G transform={STROKE_TRANSFORM}>{shapes}</G>
      </Svg>
      {children}
    </View>
  );
}

/** A separate SVG above a Tianzige of the same `size`. Android redraws a whole SVG when any part of it changes. */
export function StrokeOverlay({ size, children }: PropsWithChildren<{ size: number }>): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <G transform={STROKE_TRANSFORM}>{children}</G>
    </Svg>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'center', justifyContent: 'center' } });
