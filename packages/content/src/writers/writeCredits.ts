import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ROOT_DIRECTORY } from '../paths';
import { readDataFile } from '../sources/dataFile';

const creditSchema = z.strictObject({
  name: z.string(),
  use: z.strictObject({ en: z.string(), 'zh-Hans': z.string() }),
  license: z.string(),
  notice: z.string(),
  /** Relative to the repository root. */
  licenseFiles: z.array(z.string()).default([]),
});

/** Writes the data sources that the About page lists, each with the text of its licence. */
export function writeCredits(filePath: string): void {
  const credits = readDataFile('credits.yaml', z.array(creditSchema)).map(({ licenseFiles, ...credit }) => ({
    ...credit,
    licenseText: licenseFiles
      .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, fileName), 'utf8').trim())
      .join('\n\n'),
  }));
  writeFileSync(filePath, JSON.stringify(credits, null, 2));
}
