import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './repositories/schema',
  out: './repositories/migrations',
  casing: 'snake_case',
});
