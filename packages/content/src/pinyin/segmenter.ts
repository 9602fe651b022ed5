import { Jieba } from '@node-rs/jieba';

import { memoize } from '../memoize';
import { loadCedict } from '../sources/cedict';
import { loadWordCounts } from '../sources/frequency';
import { loadModernWords } from '../sources/modernWords';
import { loadCorrectedPronunciations } from './standardPronunciations';
import { readWordGroups } from './wordGroups';

/** Splits a text into words and single characters, whose concatenation is the text. */
export type Segmenter = (text: string) => string[];

/** jieba's counts come from adult text. Below this count, a children's word loses to its two characters. */
const MIN_PREFERRED_WORD_COUNT = 100;

/** jieba's other words are mostly phrases with no known pronunciation, which would hide the words inside them. */
const loadSourceWordCounts = memoize((): [word: string, count: number][] =>
  [...loadWordCounts()].filter(([word]) => word.length === 1 || loadModernWords().has(word) || loadCedict().has(word)),
);

/** Creates a segmenter that knows the words of the sources, the corrected words and `lexiconWords`. */
export function createSegmenter(lexiconWords: readonly string[]): Segmenter {
  const counts = new Map(loadSourceWordCounts());
  for (const word of [...loadCorrectedPronunciations().keys(), ...lexiconWords]) {
    counts.set(word, Math.max(loadWordCounts().get(word) ?? 0, MIN_PREFERRED_WORD_COUNT));
  }
  for (const word of readWordGroups('pinyin/splitWords.yaml')) counts.delete(word);
  const jieba = Jieba.withDict(Buffer.from([...counts].map(([word, count]) => `${word} ${count}\n`).join('')));
  return (text) => jieba.cut(text, false);
}
