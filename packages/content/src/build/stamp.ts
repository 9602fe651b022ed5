import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Lists the files at or below `fileOrDirectory`, sorted. A missing path has none. */
function listFiles(fileOrDirectory: string): string[] {
  if (!existsSync(fileOrDirectory)) return [];
  if (statSync(fileOrDirectory).isFile()) return [fileOrDirectory];
  return readdirSync(fileOrDirectory)
    .sort()
    .flatMap((name) => listFiles(path.join(fileOrDirectory, name)));
}

/** Hashes the names and contents of the files below `inputs`, which are relative to `directory`. Ignores tests. */
export function hashInputs(directory: string, inputs: readonly string[]): string {
  const hash = createHash('sha256');
  for (const filePath of inputs.flatMap((input) => listFiles(path.join(directory, input)))) {
    if (!filePath.endsWith('.test.ts')) hash.update(path.relative(directory, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Lists the name and size of each file below `outputs`, so that a deleted or truncated output changes the result. */
export function describeOutputs(directory: string, outputs: readonly string[]): string {
  return outputs
    .flatMap((output) => listFiles(path.join(directory, output)))
    .map((filePath) => `${path.relative(directory, filePath)} ${statSync(filePath).size}`)
    .join('\n');
}
