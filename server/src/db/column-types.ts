import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes ISO 8601 strings, as the API does. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
