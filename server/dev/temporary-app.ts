import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../src/app';
import type { AppDependencies } from '../src/context';
import { createLogger } from '../src/logger';
import { createDevConfig } from './config';
import { dropDatabase, prepareDatabase, replaceDatabaseName } from './databases';
import { createMemoryMailer, type MemoryMailer } from './mailers';

export interface TemporaryAppOptions {
  environment?: NodeJS.ProcessEnv;
  dependencies?: Partial<AppDependencies>;
}

export interface TemporaryApp {
  app: FastifyInstance;
  mailer: MemoryMailer;
  /** Closes the app and drops its database. */
  destroyApp(): Promise<void>;
}

/** Builds the real app on a new database of the PostgreSQL server in DATABASE_URL, for tests and benchmarks. */
export async function createTemporaryApp({
  environment,
  dependencies,
}: TemporaryAppOptions = {}): Promise<TemporaryApp> {
  const databaseUrl = replaceDatabaseName(
    createDevConfig().DATABASE_URL,
    `dayleaf_test_${randomBytes(6).toString('hex')}`,
  );
  const config = createDevConfig({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '100000',
    ...environment,
  });
  const logger = createLogger('error');
  const database = await prepareDatabase(databaseUrl, logger);
  const mailer = createMemoryMailer();
  const app = await buildApp({ config, database, logger, mailer, ...dependencies });

  async function destroyApp(): Promise<void> {
    await app.close();
    await database.$client.end();
    await dropDatabase(databaseUrl, logger);
  }

  return { app, mailer, destroyApp };
}
