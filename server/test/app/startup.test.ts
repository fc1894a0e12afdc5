import { expect, it } from 'vitest';
import { createDevConfig } from '../../dev/config';
import { configSchema, parseEnvironment } from '../../src/config';
import { connectDatabase } from '../../src/db/database';
import { createLogger } from '../../src/logger';

it('names every missing variable', () => {
  expect(() => parseEnvironment(configSchema, {})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/,
  );
});

it('refuses a PORT that is no number', () => {
  expect(() => createDevConfig({ PORT: 'eighty', PUBLIC_URL: 'https://dayleaf.example' })).toThrow(
    /PORT/,
  );
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(createDevConfig({ PUBLIC_URL: 'https://dayleaf.example/' }).PUBLIC_URL).toBe(
    'https://dayleaf.example',
  );
});

it('reports an unreachable PostgreSQL in one line that names DATABASE_URL and no password', async () => {
  const error = await connectDatabase(
    'postgres://mina:hunter2@127.0.0.1:1/dayleaf',
    createLogger('silent'),
  ).catch((error) => error);

  expect(error.message).toMatch(
    /^Cannot connect to PostgreSQL at 127.0.0.1:1 .* Check DATABASE_URL.$/,
  );
  expect(error.message).not.toContain('hunter2');
});
