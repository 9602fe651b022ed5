import { forEachSegment, measureDistance, type Point, type Polyline } from '../geometry/polyline';

const GRID_SIZE = 8;
/** Horizontal, vertical and the two diagonals. A segment and its reverse have the same orientation. */
const ORIENTATION_COUNT = 4;
export const FEATURE_COUNT = GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT;
/** The grid covers normalized coordinates up to this magnitude; ink beyond it counts in the border cells. */
const GRID_EXTENT = 1.05;
/** About half a cell, so that no cell along a segment is skipped. */
const SAMPLE_SPACING = 0.12;

function toGridCoordinate(coordinate: number): number {
  return Math.min(Math.max(((coordinate / GRID_EXTENT + 1) * GRID_SIZE - 1) / 2, 0), GRID_SIZE - 1);
}

/** The quadratic B-spline, for `distance` up to 1.5 cells: it spreads a sample over three cells of each axis. */
function computeKernelWeight(distance: number): number {
  return distance < 0.5 ? 0.75 - distance * distance : 0.5 * (1.5 - distance) * (1.5 - distance);
}

function addSegment(histogram: Float32Array, start: Point, end: Point): void {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const orientation = (Math.atan2(deltaY, deltaX) / Math.PI + 1) * ORIENTATION_COUNT;
  const lowerBin = Math.floor(orientation) % ORIENTATION_COUNT;
  const upperBin = (lowerBin + 1) % ORIENTATION_COUNT;
  const upperShare = orientation - Math.floor(orientation);
  const length = measureDistance(start, end);
  const sampleCount = Math.ceil(length / SAMPLE_SPACING);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const fraction = (sampleIndex + 0.5) / sampleCount;
    const x = toGridCoordinate(start[0] + deltaX * fraction);
    const y = toGridCoordinate(start[1] + deltaY * fraction);
    const firstColumn = Math.max(Math.round(x) - 1, 0);
    const lastColumn = Math.min(Math.round(x) + 1, GRID_SIZE - 1);
    const lastRow = Math.min(Math.round(y) + 1, GRID_SIZE - 1);
    for (let row = Math.max(Math.round(y) - 1, 0); row <= lastRow; row += 1) {
      const rowWeight = (computeKernelWeight(Math.abs(row - y)) * length) / sampleCount;
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const weight = rowWeight * computeKernelWeight(Math.abs(column - x));
        const offset = (row * GRID_SIZE + column) * ORIENTATION_COUNT;
        histogram[offset + lowerBin] = (histogram[offset + lowerBin] ?? 0) + weight * (1 - upperShare);
        histogram[offset + upperBin] = (histogram[offset + upperBin] ?? 0) + weight * upperShare;
      }
    }
  }
}

/** Returns the square root of the share of ink in each grid cell and orientation: a vector of length 1. */
export function extractFeatures(normalizedStrokes: readonly Polyline[]): Float32Array {
  const histogram = new Float32Array(FEATURE_COUNT);
  forEachSegment(normalizedStrokes, (start, end) => addSegment(histogram, start, end));
  const total = histogram.reduce((sum, value) => sum + value, 0);
  return histogram.map((value) => Math.sqrt(value / total));
}
