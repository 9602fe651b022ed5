import path from 'node:path';

export const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const ROOT_DIRECTORY = path.resolve(CONTENT_DIRECTORY, '../..');
export const DATA_DIRECTORY = path.join(CONTENT_DIRECTORY, 'data');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/assets/generated');

/** Returns the path of a file in an npm package. Most data packages do not list their data files in `exports`. */
export function getPackagePath(packageRelativePath: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', packageRelativePath);
}
