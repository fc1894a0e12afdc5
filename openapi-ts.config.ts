import { defineConfig } from '@hey-api/openapi-ts';

const input = './server/openapi.json';

export default defineConfig([
  {
    input,
    // Deleting the directory first would make a running Metro lose track of its files.
    output: { path: './shared/api/generated', clean: false },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      '@hey-api/typescript',
      // There is no global client: every call names the client of the account that it acts for.
      { name: '@hey-api/sdk', client: false },
    ],
  },
  // The schemas of the synced entities, against which a restore checks the rows of a backup.
  {
    input,
    output: { path: './shared/api/generated/schemas', clean: false },
    parser: { filters: { operations: { include: ['GET /sync/pull'] } } },
    plugins: [{ name: 'zod', requests: false, responses: false, dates: { offset: true } }],
  },
]);
