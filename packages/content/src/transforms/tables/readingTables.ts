import { getCharId, groupBy, listHanCharacters, parseSyllable } from '@tiantian/core';

import { type ClipCatalog, findSyllableClip } from '../../audio/clipCatalog';
import { getRequired } from '../../getRequired';
import { restoreFullTone } from '../../pinyin/baseReadings';
import { getTextPinyin } from '../../pinyin/textPinyin';
import { isFormOfReading } from '../../pinyin/wordPronunciations';
import { loadCharacterRanks } from '../../sources/frequency';
import type { LexiconReading, LexiconSense } from '../../sources/lexicon';
import { loadStandardLevels } from '../../sources/mojidata';
import type { Tables } from '../../writers/writeDatabase';
import { getHintWord, type ResolvedEntry } from '../entries';
import { loadStrokeSequences } from '../strokes/strokeSequences';
import type { Vocabulary, VocabularyWord } from '../vocabulary';
import { assignIds } from './assignIds';

/** Greater than every frequency rank. */
const UNRANKED_OFFSET = 20_000;

/** A character's occurrence in a word. */
interface Occurrence {
  character: string;
  syllable: string;
  word: VocabularyWord;
}

interface FiledWord {
  reading: LexiconReading;
  sense: LexiconSense | null;
  word: VocabularyWord;
}

function listOccurrences(word: VocabularyWord): Occurrence[] {
  return listHanCharacters(word.text).map((character, index) => ({
    character,
    syllable: word.syllables[index] ?? '',
    word,
  }));
}

function findBaseReading(readings: LexiconReading[], occurrence: Occurrence): LexiconReading | undefined {
  const { character, syllable, word } = occurrence;
  const fullSyllable = restoreFullTone(word.text, character, syllable);
  return (
    readings.find(({ pinyin }) => pinyin === fullSyllable) ??
    readings.find(({ pinyin }) => isFormOfReading(character, syllable, pinyin))
  );
}

/** Lists the example words of each sense, then every other word that contains the character. */
function listFiledWords({ readings }: ResolvedEntry, occurrences: Occurrence[], vocabulary: Vocabulary): FiledWord[] {
  const filedWords: FiledWord[] = readings.flatMap((reading) =>
    reading.senses.flatMap((sense) =>
      sense.words.map((mention) => ({ reading, sense, word: getRequired(vocabulary.wordByMention, mention) })),
    ),
  );
  const seenWords = new Set(filedWords.map(({ word }) => word));
  for (const occurrence of occurrences) {
    const reading = findBaseReading(readings, occurrence);
    if (reading && !seenWords.has(occurrence.word)) filedWords.push({ reading, sense: null, word: occurrence.word });
    seenWords.add(occurrence.word);
  }
  return filedWords;
}

/** Sorts by frequency rank, and the characters without one by stroke count. */
function getSearchRank(character: string): number {
  return loadCharacterRanks().get(character) ?? UNRANKED_OFFSET + getRequired(loadStrokeSequences(), character).length;
}

export function createReadingTables(entries: ResolvedEntry[], vocabulary: Vocabulary, clips: ClipCatalog): Tables {
  const allReadings = entries.flatMap((entry) => entry.readings);
  const readingIds = assignIds(allReadings);
  const definitionIds = assignIds(allReadings.flatMap((reading) => reading.senses));
  const wordIds = assignIds(vocabulary.words);
  const occurrences = groupBy(vocabulary.words.flatMap(listOccurrences), (occurrence) => occurrence.character);

  return {
    Reading: entries.flatMap(({ character, readings }) =>
      readings.map((reading, order) => {
        const { plain, tone } = parseSyllable(reading.pinyin);
        return {
          id: getRequired(readingIds, reading),
          charId: getCharId(character),
          order,
          pinyin: reading.pinyin,
          pinyinPlain: plain,
          tone,
          audioFile: findSyllableClip(clips, reading.pinyin),
          hintWord: getHintWord(reading)?.text ?? null,
          firstSense: reading.senses[0]?.text.text ?? null,
          level: loadStandardLevels().get(character) ?? null,
          searchRank: getSearchRank(character),
        };
      }),
    ),
    Definition: entries.flatMap(({ character, readings }) =>
      readings.flatMap((reading) =>
        reading.senses.map((sense, order) => ({
          id: getRequired(definitionIds, sense),
          readingId: getRequired(readingIds, reading),
          order,
          text: sense.text.text,
          pinyin: getTextPinyin(sense.text, [{ character, pinyin: reading.pinyin }]),
        })),
      ),
    ),
    CharacterWord: entries.flatMap((entry) =>
      listFiledWords(entry, occurrences.get(entry.character) ?? [], vocabulary).map(
        ({ reading, sense, word }, order) => ({
          charId: getCharId(entry.character),
          order,
          readingId: getRequired(readingIds, reading),
          definitionId: sense && getRequired(definitionIds, sense),
          wordId: getRequired(wordIds, word),
        }),
      ),
    ),
  };
}
