import { fileURLToPath } from 'node:url';
import { databaseConfigSchema, parseEnvironment } from './config';
import { connectDatabase } from './db/database';
import { runMigrations } from './db/run-migrations';
import { createLogger } from './logger';
import { runEntryPoint } from './startup-error';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const logger = createLogger('info');
  const database = await connectDatabase(DATABASE_URL, logger);
  await runMigrations(database, fileURLToPath(new URL('../migrations', import.meta.url)));
  await database.$client.end();
  logger.info('Migrations applied');
});
