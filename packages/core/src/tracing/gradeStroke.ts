import {
  computeCentroid,
  getPoint,
  measureDistance,
  type Point,
  type Polyline,
  resamplePolyline,
  reversePolyline,
} from '../geometry/polyline';

export type PracticeMode = 'trace' | 'recall';
export type StrokeVerdict = 'correct' | 'wrongOrder' | 'wrongDirection' | 'mismatch';

const SAMPLE_COUNT = 16;
const POSITION_TOLERANCES: Record<PracticeMode, number> = { trace: 200, recall: 300 };

function computeCost(drawn: Polyline, median: Polyline, mode: PracticeMode): number {
  const expected = resamplePolyline(median, SAMPLE_COUNT);
  const drawnCentroid = computeCentroid(drawn);
  const expectedCentroid = computeCentroid(expected);
  let shapeError = 0;
  drawn.forEach((point, index) => {
    const aligned: Point = [
      point[0] - drawnCentroid[0] + expectedCentroid[0],
      point[1] - drawnCentroid[1] + expectedCentroid[1],
    ];
    shapeError += measureDistance(aligned, getPoint(expected, index)) / SAMPLE_COUNT;
  });
  return Math.hypot(measureDistance(drawnCentroid, expectedCentroid) / POSITION_TOLERANCES[mode], shapeError / 100);
}

export function gradeStroke(
  stroke: Polyline,
  medians: readonly Polyline[],
  strokeIndex: number,
  mode: PracticeMode,
): StrokeVerdict {
  const drawn = resamplePolyline(stroke, SAMPLE_COUNT);
  const [expected = [], ...later] = medians.slice(strokeIndex);
  const expectedCost = computeCost(drawn, expected, mode);
  const reversedCost = computeCost(reversePolyline(drawn), expected, mode);
  const laterCost = Math.min(...later.map((median) => computeCost(drawn, median, mode)));
  if (expectedCost <= Math.min(1, reversedCost, laterCost + 0.1)) return 'correct';
  if (Math.min(reversedCost, laterCost) > 1) return 'mismatch';
  return reversedCost <= laterCost ? 'wrongDirection' : 'wrongOrder';
}
