import { buildApp } from './app';
import { configSchema, parseEnvironment } from './config';
import { connectDatabase } from './db/database';
import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';
import { startServer } from './start-server';
import { runEntryPoint } from './startup-error';

await runEntryPoint(async () => {
  const config = parseEnvironment(configSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await startServer(await buildApp({ config, database, logger, mailer: createSmtpMailer(config) }));
});
