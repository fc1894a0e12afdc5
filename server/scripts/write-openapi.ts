import { writeFile } from 'node:fs/promises';
import { createDevConfig } from '../dev/config';
import { buildApp } from '../src/app';
import { createDatabase } from '../src/db/database';
import { createLogger } from '../src/logger';
import { createSmtpMailer } from '../src/mailer';

// Describing the routes opens no database or SMTP connection.
const config = createDevConfig();
const logger = createLogger('silent');
const app = await buildApp({
  config,
  logger,
  database: createDatabase(config.DATABASE_URL, logger),
  mailer: createSmtpMailer(config),
});
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
