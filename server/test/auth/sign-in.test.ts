import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createEmail, createTestAccount, createTestApp } from '../helpers/test-app';

const IP_LIMIT = 60;
const { app, mailer } = await createTestApp({
  environment: { SIGN_IN_REQUESTS_PER_IP_PER_HOUR: String(IP_LIMIT) },
});
const { database } = app.appContext;

const requestCode = (email, remoteAddress?) =>
  app.inject({ method: 'POST', url: '/auth/codes', payload: { email }, remoteAddress });
const submitCode = (email, code) =>
  app.inject({ method: 'POST', url: '/auth/sessions', payload: { email, code } });

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  return { email, code: mailer.getLatestCode(email) };
}

it('returns a token that authenticates the new account', async () => {
  const { email, code } = await receiveCode();

  const { token } = (await submitCode(email, code)).json();

  const response = await app.inject({
    url: '/account',
    headers: { authorization: `Bearer ${token}` },
  });
  expect(response.json()).toMatchObject({ email, displayName: '' });
});

it('ignores the case and surrounding spaces of an email address', async () => {
  const account = await createTestAccount(app);
  const typedEmail = ` ${account.email.toUpperCase()} `;
  await requestCode(typedEmail);

  const response = await submitCode(typedEmail, mailer.getLatestCode(account.email));

  expect(response.json().account.id).toBe(account.id);
});

it('accepts a code that holds spaces', async () => {
  const { email, code } = await receiveCode();

  expect((await submitCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).statusCode).toBe(200);
});

it('accepts a code once among concurrent attempts', async () => {
  const { email, code } = await receiveCode();

  const responses = await Promise.all([
    submitCode(email, code),
    submitCode(email, code),
    submitCode(email, code),
  ]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401, 401]);
});

it.each([
  [4, 200],
  [5, 401],
])(
  'after %i wrong attempts answers the right code with %i',
  async (attemptCount, expectedStatus) => {
    const { email, code } = await receiveCode();
    for (let index = 0; index < attemptCount; index++) await submitCode(email, 'wrong!');

    expect((await submitCode(email, code)).statusCode).toBe(expectedStatus);
  },
);

it('refuses a code after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  await database.execute(
    sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes' where email = ${email}`,
  );

  expect((await submitCode(email, code)).statusCode).toBe(401);
});

it("refuses another address's code", async () => {
  const { code } = await receiveCode();

  expect((await submitCode(createEmail(), code)).statusCode).toBe(401);
});

it('refuses the eleventh code for one address in an hour', async () => {
  const email = createEmail();
  for (let index = 0; index < 10; index++) await requestCode(email);

  expect((await requestCode(email)).json()).toMatchObject({
    statusCode: 429,
    message: expect.stringContaining('10 codes per email'),
  });
});

it('refuses codes past the limit for one IP address', async () => {
  for (let index = 0; index < IP_LIMIT; index++) await requestCode(createEmail(), '127.0.0.2');

  expect((await requestCode(createEmail(), '127.0.0.2')).json().message).toContain(
    'per IP address',
  );
});

it.each([
  'mina',
  'mina@example.com\r\nBcc: theo@example.com',
  'mina@example.com, theo@example.com',
])('refuses the address %j', async (email) => {
  expect((await requestCode(email)).statusCode).toBe(400);
});

it('stores neither a code nor a token in plain text', async () => {
  const { token } = await createTestAccount(app);
  const { code } = await receiveCode();

  const { rows } = await database.execute(
    sql`select code_hash as value from sign_in_codes union all select token_hash from sessions`,
  );

  expect(rows.filter(({ value }) => value === token || value === code)).toEqual([]);
});

it("keeps an account's other session after a sign-out", async () => {
  const phone = await createTestAccount(app);
  const tablet = await createTestAccount(app, phone.email);

  await phone.sendRequest('DELETE', '/auth/sessions/current');

  expect((await tablet.sendRequest('GET', '/account')).statusCode).toBe(200);
});

it('requires a session on every route that does not declare itself public', async () => {
  await app.ready();
  const privateRoutes = Object.entries(app.swagger().paths).flatMap(([url, operations]) =>
    Object.keys(operations)
      .filter((method) => !operations[method].security)
      .map((method) => ({ method, url })),
  );

  const responses = await Promise.all(privateRoutes.map((route) => app.inject(route)));

  expect(new Set(responses.map((response) => response.statusCode))).toEqual(new Set([401]));
});
