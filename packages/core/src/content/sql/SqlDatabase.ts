export type SqlParameter = string | number | null;

/** The subset of expo-sqlite's database that the repository uses. Tests implement it on Node's driver. */
export interface SqlDatabase {
  getAllAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export async function selectMetadata<Value>(database: SqlDatabase, key: string): Promise<Value> {
  const [row] = await database.getAllAsync<{ value: Value }>('SELECT value FROM Metadata WHERE key = ?', [key]);
  if (!row) throw new Error(`Metadata has no row with key "${key}"`);
  return row.value;
}
