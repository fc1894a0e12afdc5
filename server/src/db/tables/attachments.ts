import { sql } from 'drizzle-orm';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp } from '../column-types';
import { ownerColumn } from './accounts';

/** Photos, drawings and PDFs. The bytes of an id never change; an edited drawing gets a new id. */
export const attachments = pgTable(
  'attachments',
  {
    ...ownerColumn,
    id: uuid().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    bytes: bytea().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ name: 'attachments_pkey', columns: [table.ownerId, table.id] })],
);
