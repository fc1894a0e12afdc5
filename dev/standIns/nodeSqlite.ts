import BetterSqlite, { type Statement } from 'better-sqlite3';
import type { SqliteConnection, SqliteDriver, SqliteValue } from '@/repositories/sqliteDriver';

/** Like the phone's driver, it prepares each statement afresh. */
export function createNodeConnection(database: BetterSqlite.Database): SqliteConnection {
  return {
    runStatement: async (sql, parameters) => {
      const statement: Statement<SqliteValue[], SqliteValue[]> = database.prepare(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    close: async () => undefined,
  };
}

/** Real SQLite in memory. A database keeps its data until it is deleted, so a test can reopen it. */
export function createNodeSqliteDriver(): SqliteDriver {
  const databasesByFileName = new Map<string, BetterSqlite.Database>();
  return {
    openConnection: async (fileName) => {
      const database = databasesByFileName.get(fileName) ?? new BetterSqlite(':memory:');
      databasesByFileName.set(fileName, database);
      return createNodeConnection(database);
    },
    deleteDatabase: async (fileName) => {
      databasesByFileName.delete(fileName);
    },
  };
}
