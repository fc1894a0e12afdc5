import type { EntityType, MutationOutcome } from '@dayleaf/core';
import { sql } from 'drizzle-orm';
import { bigint, bigserial, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp } from '../column-types';
import { ownerColumn } from './accounts';

export const tombstones = pgTable(
  'tombstones',
  {
    ...ownerColumn,
    entityType: text().$type<EntityType>().notNull(),
    entityId: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'tombstones_pkey',
      columns: [table.ownerId, table.entityId, table.entityType],
    }),
    index('tombstones_revision').on(table.ownerId, table.revision),
  ],
);

/** The result of each mutation that was not rejected, which makes a retry idempotent. */
export const processedMutations = pgTable(
  'processed_mutations',
  {
    ...ownerColumn,
    id: uuid().notNull(),
    status: text().$type<MutationOutcome['status']>().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ name: 'processed_mutations_pkey', columns: [table.ownerId, table.id] })],
);

/** Holds one row. Its value changes when the database is restored from a backup. */
export const syncEpochs = pgTable('sync_epochs', { id: uuid().primaryKey().defaultRandom() });

/** The table that @socket.io/postgres-adapter requires for payloads too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: isoTimestamp().default(sql`now()`),
  payload: bytea(),
});
