import { listHanCharacters, listWordSearchKeys } from '@tiantian/core';

import { type ClipCatalog, findWordClips } from '../../audio/clipCatalog';
import { getRequired } from '../../getRequired';
import { getTextPinyin } from '../../pinyin/textPinyin';
import type { MarkedText } from '../../sources/markedText';
import type { Tables } from '../../writers/writeDatabase';
import type { Vocabulary } from '../vocabulary';
import { assignIds } from './assignIds';

function serializeMentions(vocabulary: Vocabulary, mentions: MarkedText[] = []): string {
  const words = mentions.map((mention) => getRequired(vocabulary.wordByMention, mention));
  return JSON.stringify(words.map(({ text, pinyin }) => ({ text, pinyin })));
}

export function createWordTables(vocabulary: Vocabulary, clips: ClipCatalog): Tables {
  const wordIds = [...assignIds(vocabulary.words)];
  return {
    Word: wordIds.map(([{ text, pinyin, syllables, entry }, id]) => {
      const headword = listHanCharacters(text).map((character, index) => ({
        character,
        pinyin: syllables[index] ?? '',
      }));
      return {
        id,
        word: text,
        pinyin,
        isIdiom: entry?.isIdiom ?? false,
        audioFiles: JSON.stringify(findWordClips(clips, syllables) ?? []),
        meaning: entry?.meaning?.text ?? null,
        meaningPinyin: entry?.meaning ? getTextPinyin(entry.meaning, headword) : null,
        example: entry?.example?.text ?? null,
        examplePinyin: entry?.example ? getTextPinyin(entry.example, headword) : null,
        synonyms: serializeMentions(vocabulary, entry?.synonyms),
        antonyms: serializeMentions(vocabulary, entry?.antonyms),
      };
    }),
    WordSearchKey: wordIds.flatMap(([{ text, pinyin }, wordId]) =>
      listWordSearchKeys(text, pinyin).map((searchKey) => ({ searchKey, wordId })),
    ),
  };
}
