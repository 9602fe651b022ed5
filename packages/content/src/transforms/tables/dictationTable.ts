import { getCharId } from '@tiantian/core';

import { type ClipCatalog, findSyllableClip, findWordClips } from '../../audio/clipCatalog';
import { getRequired } from '../../getRequired';
import type { LexiconReading } from '../../sources/lexicon';
import type { Tables } from '../../writers/writeDatabase';
import { getHintWord, type ResolvedEntry } from '../entries';
import type { Vocabulary } from '../vocabulary';

/** A teacher says "晴，晴天的晴", since the syllable alone could be any of its homophones. All of it is in one voice. */
function listPhrases(reading: LexiconReading, vocabulary: Vocabulary, clips: ClipCatalog): string[][] {
  const hintWord = getHintWord(reading);
  const hintSyllables = hintWord && getRequired(vocabulary.wordByMention, hintWord).syllables;
  const hintPhrase = hintSyllables && findWordClips(clips, [...hintSyllables, 'de', reading.pinyin]);
  if (hintPhrase) return [hintPhrase.slice(-1), hintPhrase];
  const clip = findSyllableClip(clips, reading.pinyin);
  return clip === null ? [] : [[clip]];
}

export function createDictationTable(entries: ResolvedEntry[], vocabulary: Vocabulary, clips: ClipCatalog): Tables {
  return {
    DictationPhrases: entries.flatMap(({ character, readings }) =>
      readings.slice(0, 1).map((reading) => ({
        charId: getCharId(character),
        phrases: JSON.stringify(listPhrases(reading, vocabulary, clips)),
      })),
    ),
  };
}
