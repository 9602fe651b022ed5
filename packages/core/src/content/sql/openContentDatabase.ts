import { selectMetadata, type SqlDatabase } from './SqlDatabase';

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

/** Opens `file`, replacing it once if it is truncated, damaged or from another release. */
export async function openContentDatabase(file: DatabaseFile, expectedVersion: string): Promise<SqlDatabase> {
  try {
    return await openVerifiedDatabase(file, expectedVersion);
  } catch {
    await file.delete();
    return openVerifiedDatabase(file, expectedVersion);
  }
}
