import { selectMetadata, type SqlDatabase } from './SqlDatabase';

/** SQLite's text for SQLITE_CORRUPT. The drivers do not expose the result code. */
const CORRUPTION_MESSAGE = 'database disk image is malformed';

/** The device's copy of the bundled database. */
export interface DatabaseFile {
  /** Copies the bundled asset unless the file exists, then opens it. The copy is not atomic. */
  open(): Promise<SqlDatabase>;
  delete(): Promise<void>;
}

async function openVerifiedDatabase(file: DatabaseFile, expectedVersion: string): Promise<SqlDatabase> {
  const database = await file.open();
  try {
    // SQLite compares the file size with its header on the first read, so this query also detects truncation.
    const actualVersion = await selectMetadata<string>(database, 'contentVersion');
    if (actualVersion !== expectedVersion) {
      throw new Error(`Database has contentVersion "${actualVersion}", expected "${expectedVersion}"`);
    }
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function openOrReplaceDatabase(file: DatabaseFile, expectedVersion: string): Promise<SqlDatabase> {
  try {
    return await openVerifiedDatabase(file, expectedVersion);
  } catch {
    await file.delete();
    return openVerifiedDatabase(file, expectedVersion);
  }
}

/**
 * Opens `file`, replacing it if it is truncated or from another release. A query that later reaches a damaged page
 * fails, and the next query replaces the file.
 */
export async function openContentDatabase(file: DatabaseFile, expectedVersion: string): Promise<SqlDatabase> {
  let database = await openOrReplaceDatabase(file, expectedVersion);
  let status: 'open' | 'damaged' | 'deleted' = 'open';
  let replacement: Promise<void> | null = null;

  async function replaceFile(): Promise<void> {
    if (status === 'damaged') {
      await database.closeAsync();
      await file.delete();
      status = 'deleted';
    }
    database = await openOrReplaceDatabase(file, expectedVersion);
    status = 'open';
  }

  return {
    async getAllAsync(sql, parameters) {
      if (status !== 'open') {
        // Concurrent queries share one replacement.
        replacement ??= replaceFile().finally(() => {
          replacement = null;
        });
        await replacement;
      }
      try {
        return await database.getAllAsync(sql, parameters);
      } catch (error) {
        if (String(error).includes(CORRUPTION_MESSAGE)) status = 'damaged';
        throw error;
      }
    },
    closeAsync: () => database.closeAsync(),
  };
}
