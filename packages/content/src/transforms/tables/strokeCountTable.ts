import { groupBy, parseSyllable } from '@tiantian/core';

import { getRequired } from '../../getRequired';
import { loadStandardLevels } from '../../sources/mojidata';
import type { Tables } from '../../writers/writeDatabase';
import { getFirstReading, type ResolvedEntry } from '../entries';
import { loadStrokeSequences } from '../strokes/strokeSequences';

interface ListItem {
  character: string;
  pinyin: string;
  strokeSequence: string;
  sortKey: string;
}

function createListItem(entry: ResolvedEntry): ListItem {
  const { character } = entry;
  const pinyin = getFirstReading(entry);
  const { plain, tone } = parseSyllable(pinyin);
  const strokeSequence = getRequired(loadStrokeSequences(), character);
  return {
    character,
    pinyin,
    strokeSequence,
    // Dictionary order: letters, tone, then stroke sequence.
    sortKey: [plain, tone, strokeSequence, character].join(' '),
  };
}

export function createStrokeCountTable(entries: ResolvedEntry[]): Tables {
  const sortedItems = entries.map(createListItem).sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  return {
    StrokeCountList: [...groupBy(sortedItems, (item) => item.strokeSequence.length)].map(([strokeCount, items]) => ({
      strokeCount,
      chars: items.map(({ character }) => character).join(''),
      pinyin: items.map(({ pinyin }) => pinyin).join(' '),
      levels: items.map(({ character }) => loadStandardLevels().get(character) ?? 0).join(''),
      firstStrokes: items.map(({ strokeSequence }) => strokeSequence.slice(0, 2)).join(''),
    })),
  };
}
