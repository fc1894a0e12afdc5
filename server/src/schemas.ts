import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Lowercased as PostgreSQL returns it, so that one id has one spelling. */
export const idSchema = z.uuid().toLowerCase();

// PostgreSQL has no year 0, and ISO strings sort chronologically only while years have four digits.
const hasSupportedYear = (value: string): boolean => /^[1-8]/.test(value);
const YEAR_MESSAGE = 'year must be from 1000 to 8999';

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_MESSAGE);
export const wallClockTimeSchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z
  .string()
  .max(100)
  .refine(isTimeZone, 'must be an IANA time zone name');
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());
export const idParamsSchema = z.object({ id: idSchema });
export const noContentSchema = z.null().describe('No content');

const errorSchema = z
  .object({ statusCode: z.int(), error: z.string(), message: z.string() })
  .meta({ id: 'ErrorResponse' });

/** Spread into each route's `response`. */
export const errorResponses = { '4xx': errorSchema, '5xx': errorSchema };
