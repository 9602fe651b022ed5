import { interpolatePoint, measureDistance, type Point, type Polyline, reversePolyline } from '../geometry/polyline';
import { computeStrokeCost, type PracticeMode } from './strokeCost';
import { computeMeanDotProduct, createShape, createStrokeShape, listStrokeVariants, type Shape } from './strokeShape';

export type StrokeVerdict = 'correct' | 'wrongOrder' | 'wrongDirection' | 'mismatch';

const MAX_COST = 1;
/** Added to the cost of a match with another stroke than the expected one, so that a near tie is accepted. */
const VERDICT_PENALTIES: Record<StrokeVerdict, number> = {
  correct: 0,
  wrongDirection: 0,
  wrongOrder: 0.08,
  mismatch: 0.25,
};
/** Two mistakes at once, the wrong stroke and the wrong direction, are less likely than one. */
const DOUBLE_MISTAKE_PENALTY = 0.3;
// These pull the alignment towards the identity while few strokes are accepted: a stroke count and a squared length.
const OFFSET_REGULARIZATION = 0.5;
const SCALE_REGULARIZATION = 200 ** 2;

/** Returns the least-squares offset and scale that map the centres of the first `medians` to those of `drawnShapes`. */
function fitAlignment(medians: readonly Shape[], drawnShapes: readonly Shape[]): (point: Point) => Point {
  const count = drawnShapes.length;
  const source = createShape(medians.slice(0, count).map(({ center }) => center));
  const target = createShape(drawnShapes.map(({ center }) => center));
  const covariance = computeMeanDotProduct(source.points, target.points);
  const scale = (count * covariance + SCALE_REGULARIZATION) / (count * source.radius ** 2 + SCALE_REGULARIZATION);
  const center = interpolatePoint(source.center, target.center, count / (count + OFFSET_REGULARIZATION));
  return ([x, y]) => [center[0] + scale * (x - source.center[0]), center[1] + scale * (y - source.center[1])];
}

function classifyMatch(matchedIndex: number, expectedIndex: number, isReversed: boolean): StrokeVerdict {
  if (matchedIndex === expectedIndex) return isReversed ? 'wrongDirection' : 'correct';
  return matchedIndex > expectedIndex ? 'wrongOrder' : 'mismatch';
}

/** Grades `stroke` by the one of `medians` that it fits best. The expected one follows `acceptedStrokes`. */
export function gradeStroke(
  stroke: Polyline,
  medians: readonly Polyline[],
  acceptedStrokes: readonly Polyline[],
  mode: PracticeMode,
): StrokeVerdict {
  const alignPoint = fitAlignment(medians.map(createStrokeShape), acceptedStrokes.map(createStrokeShape));
  const drawn = createStrokeShape(stroke);
  const reversed: Shape = { ...drawn, points: reversePolyline(drawn.points) };

  const variants = medians.flatMap((median, index) =>
    listStrokeVariants(median).map((variant) => ({ median: createStrokeShape(variant), index })),
  );
  const matches = variants.flatMap(({ median, index }) => {
    // A child may continue from where they drew the accepted strokes, or from where the screen shows them.
    const positionError = Math.min(
      measureDistance(drawn.center, alignPoint(median.center)),
      measureDistance(drawn.center, median.center),
    );
    const isReversed = computeMeanDotProduct(drawn.points, median.points) < 0;
    const cost = computeStrokeCost(isReversed ? reversed : drawn, median, positionError, mode);
    const verdict = classifyMatch(index, acceptedStrokes.length, isReversed);
    const isDoubleMistake = isReversed && verdict !== 'wrongDirection';
    const penalty = VERDICT_PENALTIES[verdict] + (isDoubleMistake ? DOUBLE_MISTAKE_PENALTY : 0);
    return cost <= MAX_COST ? [{ verdict, penalizedCost: cost + penalty }] : [];
  });
  return matches.sort((left, right) => left.penalizedCost - right.penalizedCost)[0]?.verdict ?? 'mismatch';
}
