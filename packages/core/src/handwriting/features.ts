import {
  forEachSegment,
  getPoint,
  interpolatePoint,
  measureDistance,
  type Point,
  type Polyline,
} from '../geometry/polyline';
import { simplifyPolyline } from '../geometry/simplify';

/** A square grid over the normalized range −1…1 whose cells each hold ANGLE_BIN_COUNT features. */
interface FeatureGrid {
  size: number;
  /** The index of its first feature. */
  offset: number;
  /** The angle, in radians, at the centre of the first bin. */
  firstAngle: number;
  /** Angles that differ by this share a bin. */
  anglePeriod: number;
}

const ANGLE_BIN_COUNT = 4;

function getEndOffset({ size, offset }: FeatureGrid): number {
  return offset + size * size * ANGLE_BIN_COUNT;
}

/** Ink by orientation: horizontal, vertical or diagonal. */
const INK_GRID: FeatureGrid = { size: 7, offset: 0, firstAngle: 0, anglePeriod: Math.PI };
/** Both ends of each stroke, by the side that they point to. */
const END_GRID: FeatureGrid = { size: 4, offset: getEndOffset(INK_GRID), firstAngle: 0, anglePeriod: 2 * Math.PI };
/** Corners, by the diagonal that they point to. */
const CORNER_GRID: FeatureGrid = { ...END_GRID, offset: getEndOffset(END_GRID), firstAngle: Math.PI / 4 };
export const FEATURE_COUNT = getEndOffset(CORNER_GRID);

/** Less than one cell of INK_GRID, so that a segment skips no cell. */
const SAMPLE_SPACING = 0.2;
/** A stroke end or a sharp corner weighs as much as ink of this length. */
const VERTEX_WEIGHT = 0.25;
/** Hooks and bends smaller than this, in normalized units, vary too much between writers to count as corners. */
const VERTEX_TOLERANCE = 0.15;

/** The quadratic B-spline, for `distance` up to 1.5 cells: it spreads a sample over three cells of each axis. */
function computeKernelWeight(distance: number): number {
  return distance < 0.5 ? 0.75 - distance * distance : 0.5 * (1.5 - distance) * (1.5 - distance);
}

/** Cell centres are at whole numbers. A coordinate outside the grid counts in the border cell. */
function toGridCoordinate(coordinate: number, size: number): number {
  return Math.min(Math.max(((coordinate + 1) * size - 1) / 2, 0), size - 1);
}

function addSample(histogram: Float32Array, grid: FeatureGrid, point: Point, angle: number, weight: number): void {
  const { size } = grid;
  const angleCoordinate = ((angle - grid.firstAngle) / grid.anglePeriod + 1) * ANGLE_BIN_COUNT;
  const lowerBin = Math.floor(angleCoordinate) % ANGLE_BIN_COUNT;
  const upperBin = (lowerBin + 1) % ANGLE_BIN_COUNT;
  const upperShare = angleCoordinate - Math.floor(angleCoordinate);
  const x = toGridCoordinate(point[0], size);
  const y = toGridCoordinate(point[1], size);
  const firstColumn = Math.max(Math.round(x) - 1, 0);
  const lastColumn = Math.min(Math.round(x) + 1, size - 1);
  const lastRow = Math.min(Math.round(y) + 1, size - 1);
  for (let row = Math.max(Math.round(y) - 1, 0); row <= lastRow; row += 1) {
    const rowWeight = weight * computeKernelWeight(Math.abs(row - y));
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const cellWeight = rowWeight * computeKernelWeight(Math.abs(column - x));
      const offset = grid.offset + (row * size + column) * ANGLE_BIN_COUNT;
      histogram[offset + lowerBin] = (histogram[offset + lowerBin] ?? 0) + cellWeight * (1 - upperShare);
      histogram[offset + upperBin] = (histogram[offset + upperBin] ?? 0) + cellWeight * upperShare;
    }
  }
}

function measureAngle(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

function addSegment(histogram: Float32Array, start: Point, end: Point): void {
  const angle = measureAngle(start, end);
  const length = measureDistance(start, end);
  const sampleCount = Math.ceil(length / SAMPLE_SPACING);
  for (let index = 0; index < sampleCount; index += 1) {
    addSample(
      histogram,
      INK_GRID,
      interpolatePoint(start, end, (index + 0.5) / sampleCount),
      angle,
      length / sampleCount,
    );
  }
}

function addCorner(histogram: Float32Array, previous: Point, corner: Point, next: Point): void {
  const previousAngle = measureAngle(previous, corner);
  const nextAngle = measureAngle(next, corner);
  const bisectorX = Math.cos(previousAngle) + Math.cos(nextAngle);
  const bisectorY = Math.sin(previousAngle) + Math.sin(nextAngle);
  // 0 on a straight line, 1 at a right angle or sharper.
  const sharpness = Math.min(1 + Math.cos(previousAngle - nextAngle), 1);
  addSample(histogram, CORNER_GRID, corner, Math.atan2(bisectorY, bisectorX), VERTEX_WEIGHT * sharpness);
}

function addVertices(histogram: Float32Array, stroke: Polyline): void {
  const vertices = simplifyPolyline(stroke, VERTEX_TOLERANCE);
  vertices.forEach((vertex, index) => {
    if (index === 0 || index === vertices.length - 1) {
      const neighbor = getPoint(vertices, index === 0 ? 1 : index - 1);
      addSample(histogram, END_GRID, vertex, measureAngle(neighbor, vertex), VERTEX_WEIGHT);
    } else {
      addCorner(histogram, getPoint(vertices, index - 1), vertex, getPoint(vertices, index + 1));
    }
  });
}

/** Returns a vector of length 1 that depends on neither the order nor the direction of `normalizedStrokes`. */
export function extractFeatures(normalizedStrokes: readonly Polyline[]): Float32Array {
  const histogram = new Float32Array(FEATURE_COUNT);
  forEachSegment(normalizedStrokes, (start, end) => addSegment(histogram, start, end));
  for (const stroke of normalizedStrokes) addVertices(histogram, stroke);
  const total = histogram.reduce((sum, value) => sum + value, 0);
  // The square root equalizes the variance of full and nearly empty bins.
  return histogram.map((value) => Math.sqrt(value / total));
}
