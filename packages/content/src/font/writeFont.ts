import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFont } from './buildFont';
import { listFontCharacters } from './fontCharacters';

/** Writes kaiti.ttf, with a glyph for each character of `listFontCharacters()`, to `outputDirectory`. */
export async function writeFont(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'kaiti.ttf'), await buildFont(listFontCharacters()));
}
