import type { AccountDatabase } from '@/repositories/database';
import { getDatabaseFileName, openDatabase } from '@/repositories/openDatabase';
import type { SqliteDriver } from '@/repositories/sqliteDriver';

export interface AccountDatabases {
  getDatabase(accountId: string): Promise<AccountDatabase>;
  deleteDatabase(accountId: string): Promise<void>;
}

/**
 * Holds one connection per account. It outlives the account's session, so that an editor can
 * still save while a 401 or a switch unmounts it, and alarms can read every saved account.
 */
export function createAccountDatabases(driver: SqliteDriver): AccountDatabases {
  const databasesByAccountId = new Map<string, Promise<AccountDatabase>>();

  function getDatabase(accountId: string): Promise<AccountDatabase> {
    const database =
      databasesByAccountId.get(accountId) ??
      openDatabase(driver, accountId).catch((error: unknown) => {
        databasesByAccountId.delete(accountId);
        throw error;
      });
    databasesByAccountId.set(accountId, database);
    return database;
  }

  async function deleteDatabase(accountId: string): Promise<void> {
    await (await getDatabase(accountId)).close();
    // A later sign-in must not get the closed connection, even if the file could not be deleted.
    await driver
      .deleteDatabase(getDatabaseFileName(accountId))
      .finally(() => databasesByAccountId.delete(accountId));
  }

  return { getDatabase, deleteDatabase };
}
