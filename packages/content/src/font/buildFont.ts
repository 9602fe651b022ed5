import { readFileSync } from 'node:fs';

import { getCharId } from '@tiantian/core';
import { createFont, type TTF, woff2 } from 'fonteditor-core';

import { ContentError } from '../ContentError';
import { type FontSubset, listFontSubsets } from './fontSubsets';
import { convertGlyph, scaleSourceUnits, UNITS_PER_EM } from './glyphs';
import { correctOs2Coverage } from './os2Coverage';

/** A subset is a Modified Version under the SIL OFL, so it must not use the Reserved Font Name "LXGW". */
const FAMILY_NAME = 'Tiantian Kai';
const POSTSCRIPT_NAME = 'TiantianKai-Regular';

/** The line box is 1.2 em high, and its centre (360) matches the median centre of the Han glyphs (357). */
const ASCENT = 960;
const DESCENT = 240;

/** The other OS/2 fields that are measured in font units. */
const SCALED_OS2_FIELDS = [
  'sxHeight',
  'sCapHeight',
  'yStrikeoutSize',
  'yStrikeoutPosition',
  'ySubscriptXSize',
  'ySubscriptYSize',
  'ySubscriptYOffset',
  'ySuperscriptXSize',
  'ySuperscriptYSize',
  'ySuperscriptYOffset',
] as const;

/** Parses the tables of one subset, with .notdef and the glyphs of `characters` as simple outlines. */
function parseSubset({ filePath, characters }: FontSubset): TTF.TTFObject {
  const subset = characters.map(getCharId);
  return createFont(readFileSync(filePath), { type: 'woff2', subset, compound2simple: true }).get();
}

/** Returns the glyphs of `characters` in code point order, which keeps the number of cmap segments small. */
function collectGlyphs(characters: ReadonlySet<string>, sources: readonly TTF.TTFObject[]): TTF.Glyph[] {
  const encodedGlyphs = sources.flatMap((source) => source.glyf.slice(1));
  const glyphsByCodePoint = new Map(
    encodedGlyphs.flatMap((glyph) => glyph.unicode.map((codePoint) => [codePoint, glyph] as const)),
  );
  const sortedCharacters = [...characters].sort((left, right) => getCharId(left) - getCharId(right));
  return sortedCharacters.map((character) => {
    const glyph = glyphsByCodePoint.get(getCharId(character));
    if (glyph === undefined) throw new ContentError([`kaiti.ttf: the source font has no glyph for "${character}"`]);
    return convertGlyph(character, glyph);
  });
}

function createNameTable({ copyright = '', version }: TTF.Name): TTF.Name {
  return {
    copyright,
    fontFamily: FAMILY_NAME,
    fontSubFamily: 'Regular',
    uniqueSubFamily: `${POSTSCRIPT_NAME};${version}`,
    fullName: `${FAMILY_NAME} Regular`,
    version,
    postScriptName: POSTSCRIPT_NAME,
    licence: 'This Font Software is licensed under the SIL Open Font License, Version 1.1.',
    urlOfLicence: 'https://scripts.sil.org/OFL',
  };
}

/** Returns the tables of `source` with `glyphs`. Platforms read different vertical metrics, so all three sets agree. */
function createTables(source: TTF.TTFObject, glyphs: readonly TTF.Glyph[]): TTF.TTFObject {
  const notdefGlyphs = source.glyf.slice(0, 1).map((glyph) => ({ ...glyph, advanceWidth: UNITS_PER_EM }));
  return {
    ...source,
    glyf: [...notdefGlyphs, ...glyphs],
    name: createNameTable(source.name),
    head: { ...source.head, unitsPerEm: UNITS_PER_EM },
    hhea: { ...source.hhea, ascent: ASCENT, descent: -DESCENT, lineGap: 0 },
    post: {
      ...source.post,
      underlinePosition: scaleSourceUnits(source.post.underlinePosition),
      underlineThickness: scaleSourceUnits(source.post.underlineThickness),
    },
    'OS/2': {
      ...source['OS/2'],
      ...Object.fromEntries(SCALED_OS2_FIELDS.map((field) => [field, scaleSourceUnits(source['OS/2'][field])])),
      sTypoAscender: ASCENT,
      sTypoDescender: -DESCENT,
      sTypoLineGap: 0,
      usWinAscent: ASCENT,
      usWinDescent: DESCENT,
    },
  };
}

/** Merges the source glyphs of `characters` into one TrueType font. */
export async function buildFont(characters: ReadonlySet<string>): Promise<Buffer> {
  await woff2.init();
  const sources = listFontSubsets()
    .map((subset) => ({ ...subset, characters: subset.characters.filter((character) => characters.has(character)) }))
    .filter((subset) => subset.characters.length > 0)
    .map(parseSubset);
  const glyphs = collectGlyphs(characters, sources);
  const [firstSource] = sources;
  if (firstSource === undefined) throw new RangeError('characters must not be empty');
  const font = createFont().set(createTables(firstSource, glyphs)).write({ type: 'ttf', toBuffer: true });
  correctOs2Coverage(font);
  return font;
}
