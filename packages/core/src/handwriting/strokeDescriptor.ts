import { getPoint, type Polyline, resamplePolyline } from '../geometry/polyline';

/** Cosine terms per stroke: its centre, its extent, its bend and its S-curve. */
const TERM_COUNT = 4;
export const DESCRIPTOR_SIZE = TERM_COUNT * 2;
/** Descriptor units per normalized unit, so that coordinates up to ±2 fit a signed byte. */
const DESCRIPTOR_SCALE = 64;
const SAMPLE_COUNT = 10;

const COSINE_BASIS: number[][] = Array.from({ length: TERM_COUNT }, (_, term) =>
  Array.from(
    { length: SAMPLE_COUNT },
    (_, index) =>
      ((term === 0 ? 1 : Math.SQRT2) * Math.cos((Math.PI * term * (index + 0.5)) / SAMPLE_COUNT)) / SAMPLE_COUNT,
  ),
);

/** The discrete cosine transform of a stroke, in normalized units. Reversal negates only `extent` and `twist`. */
export interface StrokeDescriptor {
  centerX: number;
  centerY: number;
  extentX: number;
  extentY: number;
  bendX: number;
  bendY: number;
  twistX: number;
  twistY: number;
  /** The root mean square distance of the stroke from its centre. */
  radius: number;
}

/** Returns the DESCRIPTOR_SIZE coefficients that `readDescriptor` reads. */
export function encodeStroke(normalizedStroke: Polyline): number[] {
  const points = resamplePolyline(normalizedStroke, SAMPLE_COUNT);
  const coefficients: number[] = [];
  for (const weights of COSINE_BASIS) {
    let x = 0;
    let y = 0;
    weights.forEach((weight, index) => {
      const point = getPoint(points, index);
      x += weight * point[0];
      y += weight * point[1];
    });
    coefficients.push(x * DESCRIPTOR_SCALE, y * DESCRIPTOR_SCALE);
  }
  return coefficients;
}

export function readDescriptor(coefficients: ArrayLike<number>, offset: number): StrokeDescriptor {
  const centerX = (coefficients[offset] ?? 0) / DESCRIPTOR_SCALE;
  const centerY = (coefficients[offset + 1] ?? 0) / DESCRIPTOR_SCALE;
  const extentX = (coefficients[offset + 2] ?? 0) / DESCRIPTOR_SCALE;
  const extentY = (coefficients[offset + 3] ?? 0) / DESCRIPTOR_SCALE;
  const bendX = (coefficients[offset + 4] ?? 0) / DESCRIPTOR_SCALE;
  const bendY = (coefficients[offset + 5] ?? 0) / DESCRIPTOR_SCALE;
  const twistX = (coefficients[offset + 6] ?? 0) / DESCRIPTOR_SCALE;
  const twistY = (coefficients[offset + 7] ?? 0) / DESCRIPTOR_SCALE;
  const radius = Math.sqrt(extentX * extentX + extentY * extentY + bendX * bendX + bendY * bendY);
  return { centerX, centerY, extentX, extentY, bendX, bendY, twistX, twistY, radius };
}
