import { groupBy, joinSyllables, listHanCharacters } from '@tiantian/core';

import { getRequired } from '../getRequired';
import type { PinyinDictionary } from '../pinyin/annotateText';
import { createReadingLookup } from '../pinyin/characterReadings';
import { createSegmenter } from '../pinyin/segmenter';
import { listStandardPronunciations } from '../pinyin/standardPronunciations';
import { type Mention, resolveMentions } from '../pinyin/wordPinyin';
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

/** Headwords come first, so a mention that fits several pronunciations refers to the word's first entry. */
function listMentions({ words, characters }: Lexicon): Mention[] {
  const unfiledWords = [
    ...words.map(({ word }) => word),
    ...words.flatMap(({ synonyms, antonyms }) => [...synonyms, ...antonyms]),
  ];
  const exampleWords = characters.flatMap(({ character, readings }) =>
    readings.flatMap(({ pinyin, senses }) =>
      senses.flatMap((sense) => sense.words).map((word) => ({ word, filedReading: { character, pinyin } })),
    ),
  );
  return [...unfiledWords.map((word) => ({ word, filedReading: null })), ...exampleWords];
}

/** Collects every word that the lexicon mentions. No other word enters the database. */
export function collectVocabulary(lexicon: Lexicon): Vocabulary {
  const dictionary: PinyinDictionary = {
    segmentText: createSegmenter([]),
    listPronunciations: listStandardPronunciations,
    listReadings: createReadingLookup(lexicon),
  };
  const wordByKey = new Map<string, VocabularyWord>();
  const wordByMention = new Map<MarkedText, VocabularyWord>();
  for (const [text, mentions] of groupBy(listMentions(lexicon), ({ word }) => word.text)) {
    for (const [mention, syllables] of resolveMentions(text, mentions, dictionary)) {
      const pinyin = joinSyllables(syllables);
      const key = `${text} ${pinyin}`;
      const word = wordByKey.get(key) ?? { text, syllables, pinyin, entry: null };
      wordByKey.set(key, word);
      wordByMention.set(mention.word, word);
    }
  }
  for (const entry of lexicon.words) getRequired(wordByMention, entry.word).entry = entry;
  return { words: rankWords([...wordByKey.values()]), wordByMention };
}
