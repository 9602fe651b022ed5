import { computeCentroid, getPoint, measureDistance, type Point } from '../geometry/polyline';
import { computeMeanDotProduct, type Shape } from './strokeShape';

/** `trace` draws over the outline; `recall` draws in an empty grid. */
export type PracticeMode = 'trace' | 'recall';

/** Each tolerance is the largest error that passes when the other errors are zero. */
interface Tolerances {
  /** The distance between the centres, in stroke-data units: the grid is 1024 wide. */
  position: number;
  sizeRatio: number;
  /** The difference at equal size. For long straight strokes, it is about the angle between them in radians. */
  form: number;
  /** Low enough that a straight line fails for 横折. */
  bend: number;
}

const TOLERANCES: Record<PracticeMode, Tolerances> = {
  trace: { position: 220, sizeRatio: 1.7, form: 0.6, bend: 0.5 },
  recall: { position: 340, sizeRatio: 2.1, form: 0.7, bend: 0.55 },
};
/** The radius of a typical dot. Adding it to every radius tolerates the size and angle of short strokes most. */
const RADIUS_PADDING = 40;

function getPaddedRadius(shape: Shape): number {
  return shape.radius + RADIUS_PADDING;
}

/** Returns the offset of the chord's midpoint from the centre, relative to the size: zero for a straight stroke. */
function computeBend(shape: Shape): Point {
  const [x, y] = computeCentroid([getPoint(shape.points, 0), getPoint(shape.points, shape.points.length - 1)]);
  return [x / getPaddedRadius(shape), y / getPaddedRadius(shape)];
}

/** Returns the sum of the squared errors relative to their tolerances, which is 1 at the limit of acceptance. */
export function computeStrokeCost(drawn: Shape, median: Shape, positionError: number, mode: PracticeMode): number {
  const { position, sizeRatio, form, bend } = TOLERANCES[mode];
  const sizeError = Math.log(getPaddedRadius(drawn) / getPaddedRadius(median));
  const bendError = measureDistance(computeBend(drawn), computeBend(median));
  const formResidual = drawn.radius * median.radius - computeMeanDotProduct(drawn.points, median.points);
  const squaredFormError = (2 * formResidual) / (getPaddedRadius(drawn) * getPaddedRadius(median));
  return (
    (positionError / position) ** 2 +
    (sizeError / Math.log(sizeRatio)) ** 2 +
    (bendError / bend) ** 2 +
    squaredFormError / form ** 2
  );
}
