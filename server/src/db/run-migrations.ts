import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as runJobQueueMigrations } from 'graphile-worker';
import type { Database } from './database';

const MIGRATION_LOCK_ID = 7_301;

/** Applies pending migrations. An advisory lock makes instances that start together take turns. */
export async function runMigrations(
  database: Database,
  migrationsDirectory: string,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runJobQueueMigrations({
      pgPool: database.$client,
      logger: new Logger(() => () => undefined),
    });
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}
