import { readFileSync } from 'node:fs';

import { memoize } from '../memoize';
import { getPackagePath } from '../paths';

/** Returns one syllable per character for each word of pinyin-pro's modern list, which omits many neutral tones. */
export const loadModernWords = memoize((): Map<string, string[]> => {
  const text = readFileSync(getPackagePath('@pinyin-pro/data/json/modern.json'), 'utf8');
  const entries = Object.entries(JSON.parse(text) as Record<string, [pinyin: string, probability: number]>);
  return new Map(entries.map(([word, [pinyin]]) => [word, pinyin.split(' ')]));
});
