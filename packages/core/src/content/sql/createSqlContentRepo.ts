import type { ContentRepo } from '../ContentRepo';
import type { StrokeData } from '../entities';
import { selectCharacter } from './selectCharacter';
import { selectStrokeCountList } from './selectStrokeCountList';
import { selectMetadata, type SqlDatabase } from './SqlDatabase';
import { createSummaryQueries } from './summaryQueries';
import { createWordQueries } from './wordQueries';

export function createSqlContentRepo(database: SqlDatabase): ContentRepo {
  return {
    ...createSummaryQueries(database),
    ...createWordQueries(database),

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

    getHandwritingIndex: () => selectMetadata(database, 'handwritingIndex'),
  };
}
