import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { StartupError } from '../startup-error';

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a connection that PostgreSQL closes would end the process.
  const logConnectionError = (err: Error): void =>
    logger.warn({ err }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Use this in place of `database.transaction`, which never releases a connection whose `begin` fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(operation);
  } finally {
    client.release();
  }
}

/** Like `createDatabase`, but throws a StartupError unless PostgreSQL answers. */
export async function connectDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<Database> {
  const database = createDatabase(databaseUrl, logger);
  await database.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  return database;
}
