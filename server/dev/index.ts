import { buildApp } from '../src/app';
import { createLogger } from '../src/logger';
import { startServer } from '../src/start-server';
import { runEntryPoint } from '../src/startup-error';
import { createDevConfig } from './config';
import { prepareDatabase } from './databases';
import { DEMO_ACCOUNTS, seedDemoAccounts } from './demo-accounts';
import { consoleMailer } from './mailers';

await runEntryPoint(async () => {
  const config = createDevConfig();
  const logger = createLogger(config.LOG_LEVEL);
  const database = await prepareDatabase(config.DATABASE_URL, logger);
  const app = await buildApp({ config, database, logger, mailer: consoleMailer });
  await seedDemoAccounts(app.appContext);
  await startServer(app);

  console.log(`API: ${config.PUBLIC_URL}`);
  for (const { email, description } of DEMO_ACCOUNTS)
    console.log(`Demo login: ${email} (${description})`);
  console.log('Enter an address in the app, and its sign-in code is printed here.');
});
