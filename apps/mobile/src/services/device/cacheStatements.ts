import type { SqlDatabase, SqlParameter } from '@tiantian/core';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Reuses prepared statements, which saves two of the five native calls of a query. Closing `database` finalises them. */
export function cacheStatements(database: SQLiteDatabase): SqlDatabase {
  const idleStatementsBySql = new Map<string, SQLiteStatement[]>();
  return {
    async getAllAsync<Row>(sql: string, parameters: SqlParameter[]) {
      const idleStatements = idleStatementsBySql.get(sql) ?? [];
      idleStatementsBySql.set(sql, idleStatements);
      // A statement has one cursor, so concurrent queries cannot share it.
      const statement = idleStatements.pop() ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return await result.getAllAsync();
      } finally {
        idleStatements.push(statement);
      }
    },
    closeAsync: () => database.closeAsync(),
  };
}
