import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger';
import { createTestAccount, createTestApp } from '../helpers/test-app';

const logLines = [];
const { app, mailer } = await createTestApp({
  dependencies: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

it('logs no email address, code or token during a sign-in', async () => {
  const email = 'mina@example.com';
  await app.inject({ method: 'POST', url: '/auth/codes', payload: { email } });
  const code = mailer.getLatestCode(email);
  const { token } = (
    await app.inject({ method: 'POST', url: '/auth/sessions', payload: { email, code } })
  ).json();
  await app.inject({ url: '/account', headers: { authorization: `Bearer ${token}` } });

  expect(logLines.join('')).toContain('/auth/sessions');
  expect(logLines.join('')).not.toMatch(new RegExp(`${email}|"${code}|${token}`));
});

it('keeps user content out of the log and the response when a statement fails', async () => {
  const account = await createTestAccount(app);
  await app.appContext.database.execute(
    sql`alter table accounts add check (display_name not like 'Secret%')`,
  );

  const response = await account.sendRequest('PATCH', '/account', { displayName: 'Secret name' });

  expect(logLines.join('')).toContain('Request failed');
  expect(logLines.join('') + response.body).not.toContain('Secret name');
});
