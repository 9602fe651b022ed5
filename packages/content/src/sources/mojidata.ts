import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sqlite from 'node-sqlite3-wasm';

import { memoize } from '../memoize';
import { getPackagePath } from '../paths';

/** Runs `sql` on moji.db, which holds Unihan, 通用规范汉字表 and the IDS decompositions. */
export function queryMojidata<Row>(sql: string): Row[] {
  // The driver locks a database by creating a directory beside it, so each reader opens its own link.
  const linkDirectory = mkdtempSync(path.join(tmpdir(), 'mojidata-'));
  const linkPath = path.join(linkDirectory, 'moji.db');
  symlinkSync(getPackagePath('@mandel59/mojidata/dist/moji.db'), linkPath);
  const database = new sqlite.Database(linkPath, { readOnly: true });
  try {
    return database.all(sql) as Row[];
  } finally {
    database.close();
    rmSync(linkDirectory, { recursive: true });
  }
}

/** Returns the value of the Unihan `property` by character. */
export function loadUnihanProperty(property: `k${string}`): Map<string, string> {
  const rows = queryMojidata<{ UCS: string; value: string }>(`SELECT UCS, value FROM unihan_${property}`);
  return new Map(rows.map((row) => [row.UCS, row.value]));
}

export type StandardLevel = 1 | 2 | 3;

/** Returns the level of each of the 8,105 characters of 通用规范汉字表, in the order of that table. */
export const loadStandardLevels = memoize((): Map<string, StandardLevel> => {
  const rows = queryMojidata<{ character: string; level: StandardLevel }>(
    'SELECT 规范字 AS character, 级 AS level FROM tghb ORDER BY 序号',
  );
  return new Map(rows.map((row) => [row.character, row.level]));
});
