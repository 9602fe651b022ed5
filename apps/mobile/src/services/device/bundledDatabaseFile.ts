import type { DatabaseFile } from '@tiantian/core';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_ASSET } from '../../../assets/generated';
import { cacheStatements } from './cacheStatements';

const DATABASE_NAME = 'dictionary.db';

/** expo-sqlite has no existence check, and opening a missing database creates an empty one. */
async function isDatabaseEmpty(): Promise<boolean> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return (await database.getFirstAsync('SELECT 1 FROM sqlite_schema')) === null;
  } finally {
    await database.closeAsync();
  }
}

export const bundledDatabaseFile: DatabaseFile = {
  async open() {
    // On Android the import hashes or extracts the whole asset even if a copy exists, which fails on a full disk.
    if (await isDatabaseEmpty()) {
      await deleteDatabaseAsync(DATABASE_NAME);
      // The copy behind SQLiteProvider's `assetSource`. The provider itself renders no children until the database
      // opens, and keeps a database that failed its check open, so it can neither show the tabs nor replace the file.
      await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId: DATABASE_ASSET });
    }
    return cacheStatements(await openDatabaseAsync(DATABASE_NAME));
  },
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
