import type { StrokeName } from '@tiantian/core';

import { memoize } from '../../memoize';
import type { StrokeOutlines } from '../../sources/strokeOutlines';
import { listNameCandidates, readNameCorrections } from './nameCandidates';
import { resolveNames } from './nameClassifier';
import { readOrderCorrections } from './strokeOrder';
import { loadStrokeSequences } from './strokeSequences';
import { listValidGlyphs } from './validGlyphs';

export interface StrokeGraphics extends StrokeOutlines {
  strokeTypes: StrokeName[];
}

/** Returns the outlines, medians and stroke names of each character whose outlines agree with the standard. */
export const loadStrokeGraphics = memoize((): Map<string, StrokeGraphics> => {
  const glyphs = listValidGlyphs(loadStrokeSequences(), readOrderCorrections());
  const names = resolveNames(listNameCandidates(glyphs, readNameCorrections()));
  return new Map(
    [...names].map(([{ character, strokes, medians }, strokeTypes]) => [character, { strokes, medians, strokeTypes }]),
  );
});
