import type { Point } from '@tiantian/core';

/** The largest change on each axis. `scaling` and `shear` are fractions. */
export interface AffineLimits {
  offset: number;
  scaling: number;
  shear: number;
}

/** Returns a uniform random number between −`limit` and `limit`. */
export function sampleSymmetric(limit: number, random: () => number): number {
  return (2 * random() - 1) * limit;
}

/** Returns a random affine map around `center`. */
export function createAffineMap(center: Point, limits: AffineLimits, random: () => number): (point: Point) => Point {
  const scaleX = 1 + sampleSymmetric(limits.scaling, random);
  const scaleY = 1 + sampleSymmetric(limits.scaling, random);
  const shearX = sampleSymmetric(limits.shear, random);
  const shearY = sampleSymmetric(limits.shear, random);
  const targetX = center[0] + sampleSymmetric(limits.offset, random);
  const targetY = center[1] + sampleSymmetric(limits.offset, random);
  return (point) => {
    const x = point[0] - center[0];
    const y = point[1] - center[1];
    return [targetX + scaleX * x + shearX * y, targetY + scaleY * y + shearY * x];
  };
}
