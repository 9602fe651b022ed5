import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { TILE_GAP } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { STROKE_TRANSFORM, VIEW_BOX_SIZE } from './gridCoordinates';

const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const CENTER = VIEW_BOX_SIZE / 2;
const LARGE_GRID_SIZE = 100;
export const GRID_CORNER_RADIUS = 4;

/** Returns the distance of a cell from the first cell of its row, in stroke units. */
export function getCellOffset(cellIndex: number, size: number): number {
  return (cellIndex * (size + TILE_GAP) * VIEW_BOX_SIZE) / size;
}

function createFramePath(offset: number, inset: number, radius: number): string {
  const side = VIEW_BOX_SIZE - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${offset + inset + radius} ${inset}`,
    `h${side}${arc} ${radius} ${radius}`,
    `v${side}${arc} ${-radius} ${radius}`,
    `h${-side}${arc} ${-radius} ${-radius}`,
    `v${-side}${arc} ${radius} ${-radius}z`,
  ].join('');
}

function createCenterLinesPath(offset: number): string {
  return `M${offset} ${CENTER}h${VIEW_BOX_SIZE}M${offset + CENTER} 0v${VIEW_BOX_SIZE}`;
}

interface TianzigeProps extends PropsWithChildren {
  size: number;
  /** The number of grids in a row. One SVG for the row mounts much faster than one for each grid. */
  cellCount?: number;
  /** SVG elements in the stroke coordinates of the first cell. `children` are views, centred above them. */
  shapes?: ReactNode;
}

/** The four-square grid of school exercise books. */
export function Tianzige({ size, cellCount = 1, shapes, children }: TianzigeProps): ReactElement {
  const { colors } = useTheme();
  const unitsPerPixel = VIEW_BOX_SIZE / size;
  const frameWidth = (size >= LARGE_GRID_SIZE ? 2 : 1) * unitsPerPixel;
  const width = cellCount * (size + TILE_GAP) - TILE_GAP;
  const offsets = Array.from({ length: cellCount }, (_, cellIndex) => getCellOffset(cellIndex, size));
  const grid = (
    <Svg
      width={width}
      height={size}
      viewBox={`0 0 ${width * unitsPerPixel} ${VIEW_BOX_SIZE}`}
      // A phone truncates width and height to integers. Keeping the aspect ratio would then shorten a whole row.
      preserveAspectRatio="none"
    >
      <Path
        d={offsets
          .map((offset) => createFramePath(offset, frameWidth / 2, GRID_CORNER_RADIUS * unitsPerPixel))
          .join('')}
        fill={colors.card}
        stroke={colors.gridLine}
        strokeWidth={frameWidth}
      />
      <Path
        testID="grid-lines"
        d={offsets.map(createCenterLinesPath).join('')}
        fill="none"
        stroke={colors.gridLine}
        strokeWidth={frameWidth / 2}
        strokeDasharray={[3 * frameWidth, 2.5 * frameWidth]}
      />
      <G transform={STROKE_TRANSFORM}>{shapes}</G>
    </Svg>
  );
  if (children === undefined) return grid;
  return (
    <View style={{ height: size, width }}>
      {grid}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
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

const styles = StyleSheet.create({ overlay: { alignItems: 'center', justifyContent: 'center' } });
