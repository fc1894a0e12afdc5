import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { connectDatabase, type Database } from '../src/db/database';
import { runMigrations } from '../src/db/run-migrations';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the same server, passing the name in `databaseUrl`. */
async function runOnMaintenanceDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
  operation: (database: Database, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const database = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), logger);
  try {
    await operation(database, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await database.$client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing, migrates it and returns a connection. */
export async function prepareDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<Database> {
  await runOnMaintenanceDatabase(databaseUrl, logger, async (database, databaseName) => {
    const { rowCount } = await database.execute(
      sql`select from pg_database where datname = ${databaseName}`,
    );
    if (rowCount === 0)
      await database.execute(
        sql`create database ${sql.identifier(databaseName)} template template0 encoding 'UTF8'`,
      );
  });
  const database = await connectDatabase(databaseUrl, logger);
  await runMigrations(database, MIGRATIONS_DIRECTORY);
  return database;
}

export function dropDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, logger, (database, databaseName) =>
    database.execute(sql`drop database ${sql.identifier(databaseName)} with (force)`),
  );
}
