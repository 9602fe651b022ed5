import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parsePolyline } from '../geometry/parsePolyline.fixture';
import { mapPoints, reversePolyline } from '../geometry/polyline';
import { extractFeatures } from './features';
import { normalizeStrokes } from './normalizeStrokes';

const STROKES = ['50,10 51,80', '15,40 17,83 85,78', '86,40 84,90'].map(parsePolyline);
const computeFeatures = (strokes) => extractFeatures(normalizeStrokes(strokes));

describe('extractFeatures of normalized strokes', () => {
  it.each([
    ['stroke order', [...STROKES].reverse()],
    ['stroke direction', STROKES.map(reversePolyline)],
    ['position and scale', mapPoints(STROKES, ([x, y]) => [x / 1000 - 5, y / 1000 + 3])],
  ])('is independent of %s', (_, strokes) => {
    const expected = computeFeatures(STROKES);
    expect(Math.hypot(...computeFeatures(strokes).map((value, index) => value - expected[index]))).toBeCloseTo(0);
  });

  it('returns a unit vector for any drawing, including collinear and coincident points', () => {
    const coordinate = fc.oneof(fc.integer({ min: 0, max: 1 }), fc.integer({ min: -5000, max: 5000 }));
    fc.assert(
      fc.property(
        fc.array(fc.array(fc.tuple(coordinate, coordinate), { maxLength: 4 }), { maxLength: 4 }),
        (strokes) => {
          fc.pre(normalizeStrokes(strokes).length > 0);
          expect(Math.hypot(...computeFeatures(strokes))).toBeCloseTo(1);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
