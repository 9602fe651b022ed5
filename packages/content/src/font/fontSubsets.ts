import { readFileSync } from 'node:fs';
import path from 'node:path';

import { memoize } from '../memoize';
import { getPackagePath } from '../paths';

/** One of the WOFF2 files into which the source font is split. */
export interface FontSubset {
  filePath: string;
  characters: string[];
}

/** The GB variant draws 宀 and 亠 as mainland school books do. */
const SUBSET_DIRECTORY = getPackagePath('lxgw-wenkai-screen-web/lxgwwenkaigbscreen');
const FONT_FACE_PATTERN = /url\("\.\/([^"]+)"\)[^}]*unicode-range:([^;]+);/g;
const UNICODE_RANGE_PATTERN = /U\+([0-9a-f]+)(?:-([0-9a-f]+))?/gi;

/** Lists the characters of a CSS `unicode-range` value such as "U+20-7e,U+3001". */
export function parseUnicodeRange(unicodeRange: string): string[] {
  return [...unicodeRange.matchAll(UNICODE_RANGE_PATTERN)].flatMap(([, first = '', last = first]) => {
    const firstCodePoint = parseInt(first, 16);
    const length = parseInt(last, 16) - firstCodePoint + 1;
    return Array.from({ length }, (_, offset) => String.fromCodePoint(firstCodePoint + offset));
  });
}

/** Lists the subsets that the source font's style sheet declares, without decoding them. */
export const listFontSubsets = memoize((): FontSubset[] => {
  const styleSheet = readFileSync(path.join(SUBSET_DIRECTORY, 'result.css'), 'utf8');
  return [...styleSheet.matchAll(FONT_FACE_PATTERN)].map(([, fileName = '', unicodeRange = '']) => ({
    filePath: path.join(SUBSET_DIRECTORY, fileName),
    characters: parseUnicodeRange(unicodeRange),
  }));
});
