import { readFileSync } from 'node:fs';

import { getPackagePath } from '../paths';
import { queryMojidata } from './mojidata';

/** Returns the uncorrected sequence of stroke classes for each character in U+4E00–9FEF. */
export function readStrokeSequenceTable(): Map<string, string> {
  const text = readFileSync(getPackagePath('chinese-character-strokes/笔顺数据.js'), 'utf8');
  const matches = [...text.matchAll(/^"(\p{Script=Han})":"([1-5]+)"/gmu)];
  return new Map(matches.map(([, character = '', sequence = '']) => [character, sequence]));
}

/** Returns the stroke count under which 通用规范汉字表 lists each standard character. */
export function readStandardStrokeCounts(): Map<string, number> {
  const rows = queryMojidata<{ character: string; strokeCount: number }>(
    'SELECT 规范字 AS character, 笔画 AS strokeCount FROM tghb',
  );
  return new Map(rows.map((row) => [row.character, row.strokeCount]));
}
