import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { load, YAMLException } from 'js-yaml';
import type { z } from 'zod';

import { ContentError } from '../ContentError';
import { DATA_DIRECTORY } from '../paths';

/** Parses YAML `text` and validates it against `schema`. Throws a ContentError that names `fileName` and the entry. */
export function parseDataFile<Data>(fileName: string, text: string, schema: z.ZodType<Data>): Data {
  let document: unknown;
  try {
    document = load(text);
  } catch (error) {
    if (error instanceof YAMLException) throw new ContentError([`${fileName}: ${error.message}`]);
    throw error;
  }
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  throw new ContentError(result.error.issues.map((issue) => `${fileName}: ${issue.path.join('.')}: ${issue.message}`));
}

/** Reads `fileName`, which is relative to the data directory. */
export function readDataFile<Data>(fileName: string, schema: z.ZodType<Data>): Data {
  return parseDataFile(fileName, readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'), schema);
}

/** Lists the YAML files below `directoryName`, sorted, as names that `readDataFile` accepts. */
export function listDataFiles(directoryName: string): string[] {
  return readdirSync(path.join(DATA_DIRECTORY, directoryName), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => path.posix.join(directoryName, ...fileName.split(path.sep)))
    .sort();
}
