import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';
import { ownerColumn } from './accounts';

/** Pending offers. The owner is the sender, whose account lock every writer of a row holds. */
export const transfers = pgTable(
  'transfers',
  {
    id: uuid().primaryKey(),
    ...ownerColumn,
    projectId: uuid().notNull(),
    /** An address and not an account, because the recipient may sign up later. */
    recipientEmail: text().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    uniqueIndex('transfers_project').on(table.ownerId, table.projectId),
    index('transfers_recipient').on(table.recipientEmail),
  ],
);
