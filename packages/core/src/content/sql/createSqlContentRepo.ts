import type { ContentRepo } from '../ContentRepo';
import type { StrokeData } from '../entities';
import { selectCharacter } from './selectCharacter';
import { selectStrokeCountList } from './selectStrokeCountList';
import { selectMetadata, type SqlDatabase } from './SqlDatabase';
import { createWordQueries } from './wordQueries';

/** The columns of Reading that make a CharacterSummary. */
const SUMMARY_COLUMNS = `Reading.charId AS id, char(Reading.charId) AS char, Reading.level, Reading.pinyin,
  Reading.hintWord, Reading.firstSense`;

export function createSqlContentRepo(database: SqlDatabase): ContentRepo {
  return {
    ...createWordQueries(database),

    searchPinyin: (pinyinPlain, tone, limit) =>
      database.getAllAsync(
        `SELECT ${SUMMARY_COLUMNS} FROM Reading WHERE pinyinPlain = ?
         ORDER BY tone IS NOT ?, searchRank, Reading.id LIMIT ?`,
        [pinyinPlain, tone, limit],
      ),

    bySyllable: (pinyinPlain) =>
      database.getAllAsync(
        `SELECT Character.id, char, Character.level, Reading.pinyin FROM Reading JOIN Character ON Character.id = charId
         WHERE pinyinPlain = ? ORDER BY tone, strokeCount, strokeSequence, charId`,
        [pinyinPlain],
      ),

    byRadical: ({ radicalId, form }) =>
      database.getAllAsync(
        `SELECT id, char, level, pinyin, RadicalIndex.extraStrokes FROM RadicalIndex JOIN Character ON id = charId
         WHERE RadicalIndex.radicalId = ? AND form = ?
         ORDER BY RadicalIndex.extraStrokes, level NULLS LAST, strokeSequence, id`,
        [radicalId, form],
      ),

    byStrokeCount: (strokeCount) => selectStrokeCountList(database, strokeCount),

    getCharacter: (charId) => selectCharacter(database, charId),

    async getStrokes(charId) {
      const [row] = await database.getAllAsync<Record<'strokes' | 'medians' | 'strokeTypes', string>>(
        'SELECT strokes, medians, strokeTypes FROM StrokeData WHERE charId = ?',
        [charId],
      );
      if (!row) return null;
      return {
        charId,
        strokes: JSON.parse(row.strokes) as StrokeData['strokes'],
        medians: JSON.parse(row.medians) as StrokeData['medians'],
        strokeTypes: JSON.parse(row.strokeTypes) as StrokeData['strokeTypes'],
      };
    },

    async getOutlines(charIds) {
      const rows = await database.getAllAsync<{ strokes: string | null }>(
        'SELECT strokes FROM json_each(?) AS requested LEFT JOIN StrokeData ON charId = value ORDER BY key',
        [JSON.stringify(charIds)],
      );
      return rows.map(({ strokes }) => (strokes === null ? null : (JSON.parse(strokes) as string[])));
    },

    getSummaries: (charIds, limit = charIds.length) =>
      database.getAllAsync(
        `SELECT ${SUMMARY_COLUMNS} FROM json_each(?) AS requested
         CROSS JOIN Reading ON charId = requested.value AND Reading."order" = 0 ORDER BY requested.key LIMIT ?`,
        [JSON.stringify(charIds), limit],
      ),

    async getDictationItems(charIds) {
      const rows = await database.getAllAsync<{ headword: string; pinyin: string; phrases: string }>(
        `SELECT char AS headword, pinyin, phrases FROM json_each(?) AS requested
         JOIN Character ON Character.id = value JOIN DictationPhrases ON charId = value ORDER BY key`,
        [JSON.stringify(charIds)],
      );
      return rows.map((row) => ({ ...row, phrases: JSON.parse(row.phrases) as string[][] }));
    },

    async getMaxStrokeCount() {
      const [row] = await database.getAllAsync<{ count: number }>(
        'SELECT max(strokeCount) AS count FROM Character',
        [],
      );
      return row?.count ?? 0;
    },

    listRadicals: () =>
      database.getAllAsync(
        `SELECT radicalId, form, name, strokeCount, standardCharacterCount FROM RadicalForm
         ORDER BY strokeCount, standardCharacterCount DESC`,
        [],
      ),

    listSyllables: () =>
      database.getAllAsync(
        'SELECT pinyin, pinyinPlain, tone, audioFile, sampleChar, sampleLevel FROM Syllable ORDER BY pinyinPlain, tone',
        [],
      ),

    listSimilarCharacters: (charId) =>
      database.getAllAsync(
        `SELECT ${SUMMARY_COLUMNS} FROM SimilarCharacter
         JOIN Reading ON Reading.charId = similarId AND Reading."order" = 0
         WHERE SimilarCharacter.charId = ? ORDER BY SimilarCharacter."order"`,
        [charId],
      ),

    listHomophones: (charId) =>
      database.getAllAsync(
        `SELECT ${SUMMARY_COLUMNS} FROM Reading AS own
         JOIN Reading ON Reading.pinyinPlain = own.pinyinPlain AND Reading.tone = own.tone
         WHERE own.charId = ?1 AND Reading.charId <> ?1 AND Reading.level = 1 AND Reading.hintWord IS NOT NULL
         ORDER BY own."order", Reading."order" > 0, Reading.searchRank`,
        [charId],
      ),

    getHandwritingIndex: () => selectMetadata(database, 'handwritingIndex'),
  };
}
