import { assertNoProblems, ContentError } from '../../ContentError';
import { loadStandardLevels } from '../../sources/mojidata';
import { readStrokeOutlines, type StrokeOutlines } from '../../sources/strokeOutlines';
import { findClassConflicts } from '../../validation/strokeClasses';
import { findStrokeSwaps } from '../../validation/strokeSwaps';
import { createGlyph, type Glyph, type GlyphConflict } from './glyph';
import { correctOutlines, formatOrderProblem, type OrderCorrection } from './strokeOrder';

/** Returns the corrected outlines of `character`, or null if `correction` excludes it. */
function readCorrectedOutlines(character: string, correction: OrderCorrection): StrokeOutlines | null {
  const outlines = readStrokeOutlines(character);
  if (outlines === null) throw new ContentError([formatOrderProblem(character, 'the source has no outlines')]);
  return correction.exclude ? null : correctOutlines(character, outlines, correction);
}

function omitConflicting(glyphs: readonly Glyph[], conflicts: readonly GlyphConflict[]): Glyph[] {
  const characters = new Set(conflicts.map((conflict) => conflict.character));
  return glyphs.filter((glyph) => !characters.has(glyph.character));
}

/**
 * Lists the corrected glyphs that agree with `sequences`. A conflict in a standard or corrected character throws a
 * ContentError; any other character with a conflict is omitted.
 */
export function listValidGlyphs(
  sequences: ReadonlyMap<string, string>,
  corrections: ReadonlyMap<string, OrderCorrection>,
): Glyph[] {
  const correctedOutlines = new Map(
    [...corrections].map(([character, correction]) => [character, readCorrectedOutlines(character, correction)]),
  );
  const glyphs = [...sequences].flatMap(([character, sequence]) => {
    const outlines = corrections.has(character) ? correctedOutlines.get(character) : readStrokeOutlines(character);
    return outlines ? [createGlyph(character, sequence, outlines)] : [];
  });
  const classConflicts = glyphs.flatMap(findClassConflicts);
  const classifiedGlyphs = omitConflicting(glyphs, classConflicts);
  const swaps = findStrokeSwaps(classifiedGlyphs);
  const levels = loadStandardLevels();
  assertNoProblems(
    [...classConflicts, ...swaps]
      .filter(({ character }) => levels.has(character) || corrections.has(character))
      .map(({ character, message }) => formatOrderProblem(character, message)),
  );
  return omitConflicting(classifiedGlyphs, swaps);
}
