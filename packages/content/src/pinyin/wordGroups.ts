import { z } from 'zod';

import { readDataFile } from '../sources/dataFile';

const wordGroupsSchema = z.array(z.strictObject({ reason: z.string().min(1), words: z.string().min(1) }));

/** Reads the words of `fileName`, a table of space-separated words grouped by reason. */
export function readWordGroups(fileName: string): string[] {
  return readDataFile(fileName, wordGroupsSchema).flatMap(({ words }) => words.split(' '));
}
