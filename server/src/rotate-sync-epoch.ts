import { databaseConfigSchema, parseEnvironment } from './config';
import { connectDatabase } from './db/database';
import { createLogger } from './logger';
import { rotateSyncEpoch } from './modules/sync/sync-epoch';
import { runEntryPoint } from './startup-error';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const logger = createLogger('info');
  const database = await connectDatabase(DATABASE_URL, logger);
  await rotateSyncEpoch(database);
  await database.$client.end();
  logger.info('Sync epoch changed');
});
