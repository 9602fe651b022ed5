import type { Point } from '@tiantian/core';
import type { ColumnMajorTransformMatrix } from 'react-native-svg';

/** The side of the stroke data's coordinate box. */
const STROKE_BOX_SIZE = 1024;
/** The stroke data's y axis points up from this baseline. */
const STROKE_BASELINE = 900;
/** Space between the stroke box and the frame, in stroke units. */
const MARGIN = 56;
export const VIEW_BOX_SIZE = STROKE_BOX_SIZE + 2 * MARGIN;
/** Flips the y axis and adds the margin. react-native-svg would parse a transform string on every render. */
export const STROKE_TRANSFORM: ColumnMajorTransformMatrix = [1, 0, 0, -1, MARGIN, MARGIN + STROKE_BASELINE];

/** Converts a point in stroke coordinates to pixels in a grid of `size`. */
export function toGridPoint([x = 0, y = 0]: readonly number[], size: number): Point {
  const scale = size / VIEW_BOX_SIZE;
  return [(x + MARGIN) * scale, (MARGIN + STROKE_BASELINE - y) * scale];
}

/** Inverse of `toGridPoint`. */
export function toStrokePoint([x = 0, y = 0]: readonly number[], size: number): Point {
  const scale = VIEW_BOX_SIZE / size;
  return [x * scale - MARGIN, MARGIN + STROKE_BASELINE - y * scale];
}
