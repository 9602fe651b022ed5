import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

export const BUILT_DATABASE_PATH = path.join(__dirname, '../assets/generated/dictionary.db');

/** Implements SqlDatabase on Node's driver. */
export function openNodeDatabase(filePath) {
  const database = new Database(filePath, { readOnly: true });
  // Otherwise the driver creates and removes a lock directory for every query.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    closeAsync: async () => database.close(),
  };
}

/** Opens the built database through a link of its own, because the driver locks the path that it opens. */
export function openBuiltDatabase() {
  const linkDirectory = mkdtempSync(path.join(tmpdir(), 'tiantian-'));
  const linkPath = path.join(linkDirectory, 'dictionary.db');
  symlinkSync(BUILT_DATABASE_PATH, linkPath);
  const database = openNodeDatabase(linkPath);
  return {
    ...database,
    async closeAsync() {
      await database.closeAsync();
      rmSync(linkDirectory, { recursive: true });
    },
  };
}
