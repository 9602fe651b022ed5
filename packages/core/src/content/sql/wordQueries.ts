import { getCharId, listHanCharacters } from '../../text/han';
import type { ContentRepo } from '../ContentRepo';
import type { Compound, PinyinText, Word } from '../entities';
import type { SqlDatabase } from './SqlDatabase';

type WordQueries = Pick<
  ContentRepo,
  'listCompounds' | 'getWords' | 'listWordCharacters' | 'searchWordsByKey' | 'searchWordsByPattern'
>;

interface WordRow {
  word: string;
  pinyin: string;
  isIdiom: 0 | 1;
  audioFiles: string;
  meaning: string | null;
  meaningPinyin: string;
  example: string | null;
  examplePinyin: string;
  synonyms: string;
  antonyms: string;
}

/** Sorts after every letter of a search key, so appending it gives the upper bound of a prefix range. */
const MAX_KEY_CHARACTER = '\uffff';

function convertWordRow(row: WordRow): Word {
  return {
    word: row.word,
    pinyin: row.pinyin,
    isIdiom: row.isIdiom === 1,
    audioFiles: JSON.parse(row.audioFiles) as string[],
    meaning: row.meaning === null ? null : { text: row.meaning, pinyin: row.meaningPinyin },
    example: row.example === null ? null : { text: row.example, pinyin: row.examplePinyin },
    synonyms: JSON.parse(row.synonyms) as PinyinText[],
    antonyms: JSON.parse(row.antonyms) as PinyinText[],
  };
}

export function createWordQueries(database: SqlDatabase): WordQueries {
  return {
    async listCompounds(charId) {
      // A word can illustrate several definitions of one reading.
      const rows = await database.getAllAsync<Omit<Compound, 'isIdiom'> & Pick<WordRow, 'isIdiom'>>(
        `SELECT word, Compound.pinyin, meaning, isIdiom, Reading.pinyin AS readingPinyin
         FROM Compound JOIN Reading ON Reading.id = readingId
         WHERE Compound.charId = ? GROUP BY readingId, wordId ORDER BY min(Compound."order")`,
        [charId],
      );
      return rows.map((row) => ({ ...row, isIdiom: row.isIdiom === 1 }));
    },

    async getWords(words) {
      const rows = await database.getAllAsync<WordRow>(
        'SELECT Word.* FROM json_each(?) AS requested JOIN Word ON word = requested.value ORDER BY requested.key, Word.id',
        [JSON.stringify(words)],
      );
      return rows.map(convertWordRow);
    },

    listWordCharacters: (word) =>
      database.getAllAsync(
        `SELECT Character.id, char, Character.level, Reading.pinyin, NULL AS hintWord, Definition.text AS firstSense
         FROM json_each(?1) AS requested
         CROSS JOIN CharacterWord ON CharacterWord.charId = requested.value
         JOIN Character ON Character.id = requested.value
         JOIN Reading ON Reading.id = CharacterWord.readingId
         LEFT JOIN Definition ON Definition.readingId = Reading.id
           AND ifnull(Definition.id = definitionId, Definition."order" = 0)
         WHERE wordId = (SELECT min(id) FROM Word WHERE word = ?2) GROUP BY requested.key ORDER BY requested.key`,
        [JSON.stringify([...new Set(listHanCharacters(word))].map(getCharId)), word],
      ),

    searchWordsByKey: (searchKey, match) =>
      database.getAllAsync(
        `SELECT word, pinyin, meaning FROM WordSearchKey JOIN Word ON id = wordId
         WHERE searchKey BETWEEN ?1 AND ?2 GROUP BY id ORDER BY min(searchKey) <> ?1, id`,
        [searchKey, match === 'prefix' ? searchKey + MAX_KEY_CHARACTER : searchKey],
      ),

    searchWordsByPattern: (pattern, limit) =>
      database.getAllAsync(
        `SELECT word, pinyin, meaning FROM Compound
         WHERE charId = ? AND word GLOB ? GROUP BY wordId ORDER BY wordId LIMIT ?`,
        [getCharId(listHanCharacters(pattern).join('')), pattern, limit],
      ),
  };
}
