import { joinSyllables, listHanCharacters } from '@tiantian/core';

import { type FiledReading, getWordSyllables } from '../pinyin/wordPinyin';
import { loadWordCounts } from '../sources/frequency';
import type { Lexicon, WordEntry } from '../sources/lexicon';
import type { MarkedText } from '../sources/markedText';
import { loadStandardLevels } from '../sources/mojidata';

/** One pronunciation of a word. */
export interface VocabularyWord {
  text: string;
  /** One syllable for each Han character. */
  syllables: string[];
  pinyin: string;
  entry: WordEntry | null;
}

export interface Vocabulary {
  /** Most useful to a child first. */
  words: VocabularyWord[];
  /** The word that each mention in the lexicon (headword, example word, synonym or antonym) refers to. */
  wordByMention: Map<MarkedText, VocabularyWord>;
}

/** Word frequency favours adult vocabulary, so it only breaks ties between words of one tier. */
function getUsefulnessTier({ text, entry }: VocabularyWord): number {
  if (entry?.example) return 0;
  if (listHanCharacters(text).some((character) => loadStandardLevels().get(character) !== 1)) return 3;
  return entry?.meaning ? 1 : 2;
}

function rankWords(words: VocabularyWord[]): VocabularyWord[] {
  return words
    .map((word) => ({ word, tier: getUsefulnessTier(word), count: loadWordCounts().get(word.text) ?? 0 }))
    .sort((left, right) => left.tier - right.tier || right.count - left.count)
    .map(({ word }) => word);
}

/** Collects every word that the lexicon mentions. No other word enters the database. */
export function collectVocabulary(lexicon: Lexicon): Vocabulary {
  const wordByKey = new Map<string, VocabularyWord>();
  const wordByMention = new Map<MarkedText, VocabularyWord>();

  function addMention(mention: MarkedText, filedReadings: FiledReading[]): VocabularyWord {
    const syllables = getWordSyllables(mention, filedReadings);
    const pinyin = joinSyllables(syllables);
    const key = `${mention.text} ${pinyin}`;
    const word = wordByKey.get(key) ?? { text: mention.text, syllables, pinyin, entry: null };
    wordByKey.set(key, word);
    wordByMention.set(mention, word);
    return word;
  }

  for (const entry of lexicon.words) {
    addMention(entry.word, []).entry = entry;
    for (const mention of [...entry.synonyms, ...entry.antonyms]) addMention(mention, []);
  }
  for (const { character, readings } of lexicon.characters) {
    for (const { pinyin, senses } of readings) {
      for (const mention of senses.flatMap((sense) => sense.words)) addMention(mention, [{ character, pinyin }]);
    }
  }
  return { words: rankWords([...wordByKey.values()]), wordByMention };
}
