import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import sqlite from 'node-sqlite3-wasm';

export type Row = Record<string, string | number | boolean | Uint8Array | null>;
/** Rows by table name. The rows of one table have the same keys in the same order. */
export type Tables = Record<string, Row[]>;

function insertRows(database: sqlite.Database, tableName: string, rows: Row[]): void {
  const columns = Object.keys(rows[0] ?? {}).map((column) => `"${column}"`);
  if (columns.length === 0) return;
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
  );
  for (const row of rows) statement.run(Object.values(row));
  statement.finalize();
}

/** Creates the database at `filePath` and returns its content version, a hash of its schema and rows. */
export function writeDatabase(filePath: string, tables: Tables): string {
  const database = new sqlite.Database(filePath);
  try {
    database.exec(
      'PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -100000; PRAGMA foreign_keys = OFF',
    );
    database.exec(readFileSync(path.join(import.meta.dirname, 'schema.sql'), 'utf8'));
    database.exec('BEGIN');
    for (const [tableName, rows] of Object.entries(tables)) insertRows(database, tableName, rows);
    database.exec('COMMIT; VACUUM');

    const violation = database.get('PRAGMA foreign_key_check');
    if (violation) throw new Error(`Foreign key violation: ${JSON.stringify(violation)}`);

    const contentVersion = createHash('sha256').update(readFileSync(filePath)).digest('hex').slice(0, 12);
    insertRows(database, 'Metadata', [{ key: 'contentVersion', value: contentVersion }]);
    return contentVersion;
  } finally {
    database.close();
  }
}
