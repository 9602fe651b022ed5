import type { Polyline } from '../geometry/polyline';
import { projectFeatures } from './embedding';
import { extractFeatures } from './features';
import { type HandwritingIndex, readTemplateStrokes } from './handwritingIndex';
import { normalizeStrokes } from './normalizeStrokes';
import { findShortlist, type ShortlistEntry } from './shortlist';
import { assignStrokes, type StrokeAssignment, warpTemplate } from './strokeAssignment';
import type { StrokeDescriptor } from './strokeDescriptor';
import { listHypotheses } from './strokeHypotheses';

/** The most complex character in the index has 33 strokes; the rest is allowance for split ones. */
export const MAX_HANDWRITING_STROKES = 40;
/** Converts a shortlist distance to the unit of an assignment's cost. */
const SHORTLIST_DISTANCE_WEIGHT = 0.00025;
/** This many of the best matches are warped and assigned a second time. */
const REFINED_MATCH_COUNT = 20;

interface Match extends ShortlistEntry {
  templateStrokes: StrokeDescriptor[];
  assignment: StrokeAssignment;
}

function computeMatchCost({ assignment, distance }: Match): number {
  return assignment.cost + SHORTLIST_DISTANCE_WEIGHT * distance;
}

function selectBestMatches(matches: readonly Match[], count: number): Match[] {
  return [...matches].sort((left, right) => computeMatchCost(left) - computeMatchCost(right)).slice(0, count);
}

/**
 * Returns the code points of up to `candidateCount` characters that resemble `strokes`, best first; none if `strokes`
 * holds only taps. Coordinates have any scale, y downward. Strokes beyond MAX_HANDWRITING_STROKES are ignored.
 */
export function recognizeCharacter(
  index: HandwritingIndex,
  strokes: readonly Polyline[],
  candidateCount: number,
): number[] {
  const normalizedStrokes = normalizeStrokes(strokes.slice(0, MAX_HANDWRITING_STROKES));
  if (normalizedStrokes.length === 0) return [];
  const embedding = projectFeatures(index.projection, extractFeatures(normalizedStrokes));
  const hypotheses = listHypotheses(normalizedStrokes);

  const matches = findShortlist(index, embedding, normalizedStrokes.length).map((entry): Match => {
    const templateStrokes = readTemplateStrokes(index, entry.templateIndex);
    return { ...entry, templateStrokes, assignment: assignStrokes(hypotheses, templateStrokes) };
  });
  const refinedMatches = selectBestMatches(matches, Math.max(REFINED_MATCH_COUNT, candidateCount)).map(
    (match): Match => {
      const warpedStrokes = warpTemplate(match.templateStrokes, match.assignment);
      return { ...match, assignment: assignStrokes(hypotheses, warpedStrokes) };
    },
  );
  return selectBestMatches(refinedMatches, candidateCount).map((match) => index.codePoints[match.templateIndex] ?? 0);
}
