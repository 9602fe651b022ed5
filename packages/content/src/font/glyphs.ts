import { getCharId } from '@tiantian/core';
import type { TTF } from 'fonteditor-core';

/**
 * The source outlines lie on a 1,000-unit grid that was scaled to 2,048 units. Scaling them back loses no detail, and
 * more coordinates fit in one byte.
 */
export const UNITS_PER_EM = 1000;
const SOURCE_UNITS_PER_EM = 2048;

/**
 * Left side bearings of the marks that are proportional in the source and one em wide in Chinese text. The quotation
 * marks use the values of the source's unencoded full-width alternates. The middle dot is centred.
 */
const FULL_WIDTH_BEARINGS: Readonly<Record<string, number>> = { '“': 673, '”': 64, '‘': 789, '’': 78, '·': 406 };

export function scaleSourceUnits(sourceUnits: number): number {
  return Math.round((sourceUnits * UNITS_PER_EM) / SOURCE_UNITS_PER_EM);
}

function getExtent(coordinates: readonly number[]): [minimum: number, maximum: number] {
  return coordinates.length === 0 ? [0, 0] : [Math.min(...coordinates), Math.max(...coordinates)];
}

/** A glyph as the parser returns it: a space has no `contours`. */
type SourceGlyph = Pick<TTF.Glyph, 'advanceWidth' | 'leftSideBearing'> & { contours?: TTF.Contour[] };

/** Returns the output glyph of `character`, in `UNITS_PER_EM` units. */
export function convertGlyph(character: string, source: SourceGlyph): TTF.Glyph {
  const fullWidthBearing = FULL_WIDTH_BEARINGS[character];
  const xOffset = fullWidthBearing === undefined ? 0 : fullWidthBearing - scaleSourceUnits(source.leftSideBearing);
  const contours = (source.contours ?? []).map((contour) =>
    contour.map(({ x, y, onCurve }) => ({ x: scaleSourceUnits(x) + xOffset, y: scaleSourceUnits(y), onCurve })),
  );
  const points = contours.flat();
  const [xMin, xMax] = getExtent(points.map((point) => point.x));
  const [yMin, yMax] = getExtent(points.map((point) => point.y));
  return {
    name: '',
    unicode: [getCharId(character)],
    contours,
    xMin,
    xMax,
    yMin,
    yMax,
    leftSideBearing: xMin,
    advanceWidth: fullWidthBearing === undefined ? scaleSourceUnits(source.advanceWidth) : UNITS_PER_EM,
  };
}
