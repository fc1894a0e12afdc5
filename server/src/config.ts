import { z } from 'zod';
import { StartupError } from './startup-error';

const GIGABYTE = 1024 ** 3;

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const configSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Addresses or CIDR ranges, separated by commas, whose X-Forwarded-For header is believed. */
  TRUSTED_PROXIES: z.string().optional(),
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(200),
  ACCOUNT_STORAGE_BYTES: z.coerce
    .number()
    .int()
    .positive()
    .default(5 * GIGABYTE),
  /** The base URL of an OpenAI-compatible endpoint. Without it, the built-in companion engine runs. */
  COMPANION_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** An endpoint that serves a single model ignores the name. */
  COMPANION_MODEL_NAME: z.string().min(1).default('default'),
  COMPANION_MODEL_API_KEY: z.string().min(1).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  /** SHA-256 fingerprints of the Android signing certificates, separated by commas. */
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().min(1).optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Validates `environment` against `schema`; the error names each invalid variable and no value. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
}
