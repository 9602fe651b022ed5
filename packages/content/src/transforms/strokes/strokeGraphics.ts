import type { StrokeName } from '@tiantian/core';

import { memoize } from '../../memoize';
import { readCncharStrokes } from '../../sources/cncharStrokes';
import { readStrokeOutlines, type StrokeOutlines } from '../../sources/strokeOutlines';
import { loadStrokeSequences } from './strokeSequences';

export interface StrokeGraphics extends StrokeOutlines {
  strokeTypes: StrokeName[];
}

/** Returns the outlines, medians and stroke names of each character that has them. */
export const loadStrokeGraphics = memoize((): Map<string, StrokeGraphics> => {
  const candidates = readCncharStrokes();
  const graphics = new Map<string, StrokeGraphics>();
  for (const [character, sequence] of loadStrokeSequences()) {
    const outlines = readStrokeOutlines(character);
    const strokeTypes = candidates.get(character)?.flatMap((names) => names.slice(0, 1));
    if (outlines?.strokes.length === sequence.length && strokeTypes?.length === sequence.length) {
      graphics.set(character, { ...outlines, strokeTypes });
    }
  }
  return graphics;
});
