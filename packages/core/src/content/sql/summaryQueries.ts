import { type ContentRepo, PRELOADED_OUTLINE_COUNT } from '../ContentRepo';
import type { CharacterSummary } from '../entities';
import type { SqlDatabase } from './SqlDatabase';

type SummaryQueries = Pick<ContentRepo, 'searchPinyin' | 'getSummaries' | 'listSimilarCharacters' | 'listHomophones'>;

type SummaryRow = CharacterSummary & { outlinesJson: string | null };

/** The columns of Reading that make a CharacterSummary. */
const SUMMARY_COLUMNS = `Reading.charId AS id, char(Reading.charId) AS char, Reading.level, Reading.pinyin,
  Reading.hintWord, Reading.firstSense`;

const OUTLINES_JSON_SQL = `ifnull((SELECT strokes FROM StrokeData WHERE charId = Reading.charId), 'null')`;

const RANKED_READINGS_SQL = 'FROM Reading WHERE pinyinPlain = ?1 ORDER BY tone IS NOT ?2, searchRank, Reading.id';

function convertSummaryRow({ outlinesJson, ...summary }: SummaryRow): CharacterSummary {
  return outlinesJson === null ? summary : { ...summary, outlines: JSON.parse(outlinesJson) as string[] | null };
}

export function createSummaryQueries(database: SqlDatabase): SummaryQueries {
  return {
    async searchPinyin(pinyinPlain, tone, limit) {
      const rows = await database.getAllAsync<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS},
           CASE WHEN Reading.id IN (SELECT id ${RANKED_READINGS_SQL} LIMIT ?3) THEN ${OUTLINES_JSON_SQL} END AS outlinesJson
         ${RANKED_READINGS_SQL} LIMIT ?4`,
        [pinyinPlain, tone, PRELOADED_OUTLINE_COUNT, limit],
      );
      return rows.map(convertSummaryRow);
    },

    async getSummaries(charIds, limit = charIds.length) {
      const rows = await database.getAllAsync<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS}, CASE WHEN requested.key < ?2 THEN ${OUTLINES_JSON_SQL} END AS outlinesJson
         FROM json_each(?1) AS requested
         CROSS JOIN Reading ON charId = requested.value AND Reading."order" = 0 ORDER BY requested.key LIMIT ?3`,
        [JSON.stringify(charIds), PRELOADED_OUTLINE_COUNT, limit],
      );
      return rows.map(convertSummaryRow);
    },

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
  };
}
