import { groupBy, joinSyllables } from '@tiantian/core';

import { memoize } from '../memoize';
import { readLexicon } from '../sources/lexicon';
import type { MarkedText } from '../sources/markedText';
import { collectVocabulary } from '../transforms/vocabulary';
import { annotateText, type FiledReading, type PinyinDictionary } from './annotateText';
import { createReadingLookup } from './characterReadings';
import { createSegmenter } from './segmenter';
import { isHomograph, listStandardPronunciations } from './standardPronunciations';

/** Prefers the lexicon to the word sources, so that a word in a sentence reads as in its own entry. */
export const loadLexiconDictionary = memoize((): PinyinDictionary => {
  const lexicon = readLexicon();
  const wordsByText = groupBy([...new Set(collectVocabulary(lexicon).wordByMention.values())], ({ text }) => text);
  return {
    segmentText: createSegmenter([...wordsByText.keys()]),
    listPronunciations(text) {
      const words = wordsByText.get(text);
      return words && !isHomograph(text) ? words.map(({ syllables }) => syllables) : listStandardPronunciations(text);
    },
    listReadings: createReadingLookup(lexicon),
  };
});

/** Returns the pinyin of a sentence. `headword` gives the readings of the entry that the sentence belongs to. */
export function getTextPinyin({ text, overrides }: MarkedText, headword: readonly FiledReading[]): string {
  const syllables = annotateText(text, headword, loadLexiconDictionary());
  return joinSyllables(syllables.map((syllable, index) => overrides.get(index) ?? syllable));
}
