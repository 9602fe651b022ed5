import { getCharId, groupBy, parseSyllable, type StrokeCountTuple } from '@tiantian/core';

import { getRequired } from '../../getRequired';
import { loadStandardLevels } from '../../sources/mojidata';
import type { Tables } from '../../writers/writeDatabase';
import { getFirstReading, type ResolvedEntry } from '../entries';
import { loadStrokeSequences } from '../strokes/strokeSequences';

function createListItem(entry: ResolvedEntry): { strokeCount: number; sortKey: string; tuple: StrokeCountTuple } {
  const { character } = entry;
  const pinyin = getFirstReading(entry);
  const { plain, tone } = parseSyllable(pinyin);
  const strokeSequence = getRequired(loadStrokeSequences(), character);
  return {
    strokeCount: strokeSequence.length,
    // Dictionary order: letters, tone, then stroke sequence.
    sortKey: [plain, tone, strokeSequence, character].join(' '),
    tuple: [getCharId(character), loadStandardLevels().get(character) ?? null, pinyin, strokeSequence.slice(0, 2)],
  };
}

export function createStrokeCountTable(entries: ResolvedEntry[]): Tables {
  const sortedItems = entries.map(createListItem).sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  return {
    StrokeCountList: [...groupBy(sortedItems, (item) => item.strokeCount)].map(([strokeCount, items]) => ({
      strokeCount,
      matches: JSON.stringify(items.map((item) => item.tuple)),
    })),
  };
}
