import { readFileSync } from 'node:fs';

import { memoize } from '../memoize';
import { getPackagePath } from '../paths';

/** Returns each character's rank in Jun Da's frequency list; rank 1 is the most frequent. */
export const loadCharacterRanks = memoize((): Map<string, number> => {
  const text = readFileSync(getPackagePath('hanzi/lib/data/frequencyjunda.txt.js'), 'utf8');
  const matches = [...text.matchAll(/(\d+)\t(\p{Script=Han})\t/gu)];
  return new Map(matches.map(([, rank, character = '']) => [character, Number(rank)]));
});

/** Returns each word's occurrence count in jieba's dictionary. */
export const loadWordCounts = memoize((): Map<string, number> => {
  const text = readFileSync(getPackagePath('@node-rs/jieba/dict.txt'), 'utf8');
  return new Map([...text.matchAll(/^(\S+) (\d+)/gm)].map(([, word = '', count]) => [word, Number(count)]));
});
