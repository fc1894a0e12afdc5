// Tables that exist only on the device.
import type { FieldValues } from '@dayleaf/core';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { EntityType } from '@/shared/api/entities';
import type { EntityChange, ItemStatus } from '@/shared/api/generated';

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    operation: text().$type<'upsert' | 'purge'>().notNull(),
    baseRevision: integer().notNull(),
    updatedAt: text().notNull(),
    /** Only `pending` mutations are pushed. The others stay to be listed in Settings. */
    state: text().$type<'pending' | 'rejected' | 'purged'>().notNull(),
    rejectionMessage: text(),
    changedFields: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  },
  (table) => [index('outbox_entity').on(table.entityId), index('outbox_state').on(table.state)],
);

/** Pulled rows, as the server sent them, whose fields an unapplied mutation hides. */
export const hiddenChanges = sqliteTable('hidden_changes', {
  entityId: text().primaryKey(),
  change: text({ mode: 'json' }).$type<EntityChange>().notNull(),
});

/** Ids that were purged. The server never accepts them again. */
export const tombstones = sqliteTable(
  'tombstones',
  { entityType: text().$type<EntityType>().notNull(), entityId: text().notNull() },
  (table) => [primaryKey({ columns: [table.entityId, table.entityType], name: 'tombstones_pkey' })],
);

/** Settings, drafts, view state and the sync cursor, as JSON by key. */
export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/** The attachments whose bytes are on this device. Those not yet uploaded form the upload queue. */
export const attachments = sqliteTable('attachments', {
  id: text().primaryKey(),
  contentType: text().notNull(),
  byteCount: integer().notNull(),
  createdAt: text().notNull(),
  uploadState: text().$type<'pending' | 'uploaded' | 'rejected'>().notNull(),
});

/** Normalized text in a narrow table, which a search scans. */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    entityId: text().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    /** An item's `type`; otherwise the entity type. */
    category: text().notNull(),
    updatedAt: text().notNull(),
    title: text().notNull(),
    /** Everything searchable, the title included. */
    text: text().notNull(),
    /** Set for an item. */
    status: text().$type<ItemStatus>(),
  },
  (table) => [uniqueIndex('search_entries_entity').on(table.entityId, table.entityType)],
);
