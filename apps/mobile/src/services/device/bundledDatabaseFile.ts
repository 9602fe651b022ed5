import type { DatabaseFile } from '@tiantian/core';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_ASSET } from '../../../assets/generated';

const DATABASE_NAME = 'dictionary.db';

export const bundledDatabaseFile: DatabaseFile = {
  async open() {
    // The copy behind SQLiteProvider's `assetSource`. The provider itself renders no children until the database
    // opens, and keeps a database that failed its check open, so it can neither show the tabs nor replace the file.
    await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId: DATABASE_ASSET });
    return openDatabaseAsync(DATABASE_NAME);
  },
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
