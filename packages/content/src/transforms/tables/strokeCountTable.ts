import { getCharId, groupBy, parseSyllable, type StrokeCountMatch } from '@tiantian/core';

import { getRequired } from '../../getRequired';
import { loadStandardLevels } from '../../sources/mojidata';
import type { Tables } from '../../writers/writeDatabase';
import { getFirstReading, type ResolvedEntry } from '../entries';
import { loadStrokeSequences } from '../strokes/strokeSequences';

/** Dictionary order: letters, tone, then stroke sequence. */
function getSortKey({ char, pinyin, strokeSequence }: StrokeCountMatch): string {
  const { plain, tone } = parseSyllable(pinyin);
  return [plain, tone, strokeSequence, char].join(' ');
}

export function createStrokeCountTable(entries: ResolvedEntry[]): Tables {
  const sortedMatches = entries
    .map((entry): StrokeCountMatch => ({
      id: getCharId(entry.character),
      char: entry.character,
      level: loadStandardLevels().get(entry.character) ?? null,
      pinyin: getFirstReading(entry),
      strokeSequence: getRequired(loadStrokeSequences(), entry.character),
    }))
    .map((match) => ({ match, sortKey: getSortKey(match) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ match }) => match);
  const groups = groupBy(sortedMatches, ({ strokeSequence }) => strokeSequence.length);
  return {
    StrokeCountList: [...groups].map(([strokeCount, matches]) => ({ strokeCount, matches: JSON.stringify(matches) })),
  };
}
