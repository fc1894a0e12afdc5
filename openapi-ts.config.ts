import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Deleting the directory first would make a running Metro lose track of its files.
  output: { path: './shared/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // There is no global client: every call names the client of the account that it acts for.
    { name: '@hey-api/sdk', client: false },
  ],
});
