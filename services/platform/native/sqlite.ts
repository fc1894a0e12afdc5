import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqliteDriver, SqliteValue } from '@/repositories/sqliteDriver';

async function runStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqliteValue[],
): Promise<SqliteValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result =
      await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // After a failed step, finalizeAsync throws a vaguer error that would mask the first.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export const expoSqliteDriver: SqliteDriver = {
  openConnection: async (fileName) => {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync('pragma journal_mode = wal');
    return {
      runStatement: (sql, parameters) => runStatement(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
