import { configSchema, parseEnvironment, type Config } from '../src/config';

/** Returns the development defaults, overridden by the environment and then by `overrides`. */
export function createDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  return parseEnvironment(configSchema, {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/dayleaf_dev',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Dayleaf <hello@dayleaf.example>',
    PUBLIC_URL: `http://localhost:${overrides.PORT ?? process.env.PORT ?? 4000}`,
    // A phone on the same network must be able to connect.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
    ...overrides,
  });
}
