import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  /** The account's sync counter. Writers advance it while they hold this row's lock. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
});

/** The column that ties a row to its account, so that deleting the account deletes the row. */
export const ownerColumn = {
  ownerId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...ownerColumn,
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('sessions_owner').on(table.ownerId)],
);

/** The latest sign-in code of each email address. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
