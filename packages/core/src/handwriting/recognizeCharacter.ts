import type { Polyline } from '../geometry/polyline';
import { projectFeatures } from './embedding';
import { type HandwritingIndex, readTemplateStrokes } from './handwritingIndex';
import { normalizeStrokes } from './normalizeStrokes';
import { extractFeatures } from './orientationFeatures';
import { findShortlist } from './shortlist';
import { assignStrokes, warpTemplate } from './strokeAssignment';
import { listHypotheses } from './strokeHypotheses';

export const MAX_HANDWRITING_STROKES = 40;
const EMBEDDING_WEIGHT = 0.06;
const RARITY_WEIGHT = 0.01;
const FINALIST_COUNT = 16;

export function recognizeCharacter(
  index: HandwritingIndex,
  strokes: readonly Polyline[],
  candidateCount: number,
): number[] {
  const normalizedStrokes = normalizeStrokes(strokes.slice(0, MAX_HANDWRITING_STROKES));
  if (normalizedStrokes.length === 0) return [];
  const embedding = projectFeatures(index.projection, extractFeatures(normalizedStrokes));
  const hypotheses = listHypotheses(normalizedStrokes);
  return findShortlist(index, embedding)
    .map(({ templateIndex, distance }) => {
      const templateStrokes = readTemplateStrokes(index, templateIndex);
      const baseCost = EMBEDDING_WEIGHT * distance + RARITY_WEIGHT * (index.rarities[templateIndex] ?? 0);
      const { pairs, cost } = assignStrokes(hypotheses, templateStrokes);
      return { templateIndex, templateStrokes, pairs, baseCost, cost: baseCost + cost };
    })
    .sort((left, right) => left.cost - right.cost)
    .slice(0, Math.max(FINALIST_COUNT, candidateCount))
    .map(({ templateIndex, templateStrokes, pairs, baseCost }) => ({
      templateIndex,
      cost: baseCost + assignStrokes(hypotheses, warpTemplate(templateStrokes, pairs)).cost,
    }))
    .sort((left, right) => left.cost - right.cost)
    .slice(0, candidateCount)
    .map(({ templateIndex }) => index.codePoints[templateIndex] ?? 0);
}
