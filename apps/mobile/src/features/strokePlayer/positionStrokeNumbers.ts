import { measureDistance, type Point, type Polyline } from '@tiantian/core';

/** Offsets in radians from the preferred direction, tried in order until a position is free. */
const ANGLE_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4].map((step) => (step * Math.PI) / 4);

/** Returns the centre of each stroke's number badge: just before the stroke's start, and clear of earlier badges. */
export function positionStrokeNumbers(medians: readonly Polyline[], badgeSize: number, gridSize: number): Point[] {
  const clampToGrid = (coordinate: number): number =>
    Math.min(Math.max(coordinate, badgeSize / 2), gridSize - badgeSize / 2);
  const centers: Point[] = [];
  for (const [[startX, startY] = [0, 0], [nextX, nextY] = [0, 0]] of medians) {
    const backwardAngle = Math.atan2(startY - nextY, startX - nextX);
    const candidates = ANGLE_OFFSETS.map((offset): Point => [
      clampToGrid(startX + Math.cos(backwardAngle + offset) * badgeSize * 0.65),
      clampToGrid(startY + Math.sin(backwardAngle + offset) * badgeSize * 0.65),
    ]);
    const getClearance = (candidate: Point): number =>
      Math.min(badgeSize, ...centers.map((center) => measureDistance(center, candidate)));
    centers.push(
      candidates.reduce((best, candidate) => (getClearance(candidate) > getClearance(best) ? candidate : best)),
    );
  }
  return centers;
}
