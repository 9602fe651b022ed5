import { getCharId } from '../../text/han';
import type { Level, StrokeCountMatch } from '../entities';
import type { SqlDatabase } from './SqlDatabase';

/** Reads the parallel strings of one StrokeCountList row. */
export async function selectStrokeCountList(database: SqlDatabase, strokeCount: number): Promise<StrokeCountMatch[]> {
  const [row] = await database.getAllAsync<Record<'chars' | 'pinyin' | 'levels' | 'firstStrokes', string>>(
    'SELECT chars, pinyin, levels, firstStrokes FROM StrokeCountList WHERE strokeCount = ?',
    [strokeCount],
  );
  if (!row) return [];
  const syllables = row.pinyin.split(' ');
  const classCount = Math.min(strokeCount, 2);
  return [...row.chars].map((char, index) => ({
    id: getCharId(char),
    char,
    level: (Number(row.levels[index]) || null) as Level,
    pinyin: syllables[index] ?? '',
    firstStrokes: row.firstStrokes.slice(index * classCount, (index + 1) * classCount),
  }));
}
