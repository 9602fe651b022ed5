import { existsSync, readFileSync } from 'node:fs';

import { getPackagePath } from '../paths';

/** A stroke's centre line as [x, y] points in writing direction. x spans 0…1024 and y −124…900, y upward. */
export type Median = number[][];

export interface StrokeOutlines {
  /** One SVG path per stroke. */
  strokes: string[];
  medians: Median[];
}

/** Returns the uncorrected outlines of `character` from hanzi-writer-data, or null if the package lacks it. */
export function readStrokeOutlines(character: string): StrokeOutlines | null {
  const filePath = getPackagePath(`hanzi-writer-data/${character}.json`);
  if (!existsSync(filePath)) return null;
  const { strokes, medians } = JSON.parse(readFileSync(filePath, 'utf8')) as StrokeOutlines;
  return { strokes, medians };
}
