import { createDatabase, type AccountDatabase, type Transaction } from './database';
import statementsByVersion from './migrations/statements.json';
import type { SqliteDriver } from './sqliteDriver';

/** Holds the search text and the indexes of a large account. SQLite's default is 2,000. */
const PAGE_CACHE_KIB = 32_000;

export function getDatabaseFileName(accountId: string): string {
  return `${accountId}.db`;
}

/** `PRAGMA user_version` holds the number of migrations that have been applied. */
async function applyMigrations({ runStatement }: Transaction): Promise<void> {
  const [versionRow] = await runStatement('pragma user_version', []);
  const pendingMigrations = statementsByVersion.slice(Number(versionRow?.[0]));
  if (pendingMigrations.length === 0) return;
  for (const statement of pendingMigrations.flat()) await runStatement(statement, []);
  await runStatement(`pragma user_version = ${statementsByVersion.length}`, []);
}

/** Opens the SQLite file of `accountId`, creating and migrating it as needed. */
export async function openDatabase(
  driver: SqliteDriver,
  accountId: string,
): Promise<AccountDatabase> {
  const database = createDatabase(
    accountId,
    await driver.openConnection(getDatabaseFileName(accountId)),
  );
  await database.runStatement(`pragma cache_size = -${PAGE_CACHE_KIB}`, []);
  await database.runStatement('pragma temp_store = memory', []);
  await database.runTransaction(applyMigrations);
  return database;
}
