import type { DocumentNode, EntityType, FieldWrite } from '@dayleaf/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type PgTable,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import type { BoardElement, Project, Sheet } from '../../modules/sync/entities/board';
import type { CompanionRequest, Retrospective } from '../../modules/sync/entities/companion';
import type { Item } from '../../modules/sync/entities/item';
import type { RecordEntry, RecordField } from '../../modules/sync/entities/notebook';
import { isoTimestamp } from '../column-types';
import { ownerColumn } from './accounts';

// Synced rows have no foreign keys to each other, because a child may arrive before its parent.
const syncedColumns = {
  ...ownerColumn,
  id: uuid().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
  fieldWrites: jsonb().$type<FieldWrite[]>().notNull(),
  /** The length of the row as JSON, with which a pull bounds the size of a page. */
  jsonLength: integer().notNull(),
};

function createSyncIndexes(
  tableName: string,
  table: Record<'ownerId' | 'id' | 'revision' | 'deletedAt', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ name: `${tableName}_pkey`, columns: [table.ownerId, table.id] }),
    index(`${tableName}_revision`).on(table.ownerId, table.revision),
    index(`${tableName}_deleted`)
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ];
}

export const items = pgTable(
  'items',
  {
    ...syncedColumns,
    type: text().$type<Item['type']>().notNull(),
    title: text().notNull(),
    body: jsonb().$type<DocumentNode>(),
    status: text().$type<Item['status']>().notNull(),
    statusBeforeArchive: text().$type<Item['status']>(),
    columnStatusId: text(),
    priority: text().$type<Item['priority']>().notNull(),
    dueAt: isoTimestamp(),
    allDay: boolean().notNull(),
    letGoReason: text(),
    closedAt: isoTimestamp(),
    tags: jsonb().$type<string[]>().notNull(),
    linkedItemIds: jsonb().$type<string[]>().notNull(),
    routineRule: jsonb().$type<Item['routineRule']>(),
    routineRuleHistory: jsonb().$type<Item['routineRuleHistory']>().notNull(),
    alarmAt: isoTimestamp(),
    place: jsonb().$type<Item['place']>(),
    photos: jsonb().$type<string[]>().notNull(),
  },
  (table) => [
    ...createSyncIndexes('items', table),
    index('items_open')
      .on(table.ownerId, table.dueAt)
      .where(sql`status = 'open'`),
  ],
);

export const routineLogs = pgTable(
  'routine_logs',
  {
    ...syncedColumns,
    itemId: uuid().notNull(),
    date: date().notNull(),
    done: boolean().notNull(),
    skipped: boolean().notNull(),
  },
  (table) => createSyncIndexes('routine_logs', table),
);

export const folders = pgTable(
  'folders',
  { ...syncedColumns, name: text().notNull(), parentId: uuid(), archivedAt: isoTimestamp() },
  (table) => createSyncIndexes('folders', table),
);

export const projects = pgTable(
  'projects',
  {
    ...syncedColumns,
    folderId: uuid(),
    title: text().notNull(),
    color: text().$type<Project['color']>().notNull(),
    isPublic: boolean().notNull(),
    shareSlug: text(),
    pendingTransferTo: text(),
    lastOpenedAt: isoTimestamp(),
    archivedAt: isoTimestamp(),
  },
  (table) => [
    ...createSyncIndexes('projects', table),
    uniqueIndex('projects_share_slug').on(table.shareSlug),
  ],
);

export const sheets = pgTable(
  'sheets',
  {
    ...syncedColumns,
    projectId: uuid().notNull(),
    title: text().notNull(),
    order: doublePrecision().notNull(),
    columns: jsonb().$type<Sheet['columns']>().notNull(),
    mode: text().$type<Sheet['mode']>().notNull(),
    archivedAt: isoTimestamp(),
  },
  (table) => createSyncIndexes('sheets', table),
);

export const boardElements = pgTable(
  'board_elements',
  {
    ...syncedColumns,
    sheetId: uuid().notNull(),
    kind: text().$type<BoardElement['kind']>().notNull(),
    itemId: uuid(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    w: doublePrecision().notNull(),
    h: doublePrecision().notNull(),
    content: jsonb().$type<BoardElement['content']>().notNull(),
    parentId: uuid(),
    groupId: text(),
    collapsed: boolean().notNull(),
    order: doublePrecision().notNull(),
    archivedAt: isoTimestamp(),
  },
  (table) => [
    ...createSyncIndexes('board_elements', table),
    index('board_elements_sheet').on(table.ownerId, table.sheetId),
  ],
);

export const pages = pgTable(
  'pages',
  {
    ...syncedColumns,
    title: text().notNull(),
    themeId: text().notNull(),
    content: jsonb().$type<DocumentNode>(),
    photos: jsonb().$type<string[]>().notNull(),
  },
  (table) => createSyncIndexes('pages', table),
);

export const recordFields = pgTable(
  'record_fields',
  {
    ...syncedColumns,
    name: text().notNull(),
    unit: text().notNull(),
    kind: text().$type<RecordField['kind']>().notNull(),
    order: doublePrecision().notNull(),
  },
  (table) => createSyncIndexes('record_fields', table),
);

export const records = pgTable(
  'records',
  {
    ...syncedColumns,
    date: date().notNull(),
    values: jsonb().$type<RecordEntry['values']>().notNull(),
  },
  (table) => createSyncIndexes('records', table),
);

export const dayCloses = pgTable(
  'day_closes',
  {
    ...syncedColumns,
    date: date().notNull(),
    mood: integer().notNull(),
    note: text().notNull(),
    closedAt: isoTimestamp(),
  },
  (table) => createSyncIndexes('day_closes', table),
);

export const retrospectives = pgTable(
  'retrospectives',
  {
    ...syncedColumns,
    from: date().notNull(),
    to: date().notNull(),
    text: text().notNull(),
    status: text().$type<Retrospective['status']>().notNull(),
  },
  (table) => createSyncIndexes('retrospectives', table),
);

export const companionRequests = pgTable(
  'companion_requests',
  {
    ...syncedColumns,
    input: text().notNull(),
    attachments: jsonb().$type<string[]>().notNull(),
    state: text().$type<CompanionRequest['state']>().notNull(),
    replyText: text().notNull(),
    resultCards: jsonb().$type<CompanionRequest['resultCards']>().notNull(),
    cardResolutions: jsonb().$type<CompanionRequest['cardResolutions']>().notNull(),
  },
  (table) => createSyncIndexes('companion_requests', table),
);

export const companionPermissions = pgTable(
  'companion_permissions',
  {
    ...syncedColumns,
    createItems: boolean().notNull(),
    editItems: boolean().notNull(),
    deleteItems: boolean().notNull(),
    readAttachments: boolean().notNull(),
  },
  (table) => createSyncIndexes('companion_permissions', table),
);

export const ENTITY_TABLES = {
  item: items,
  routineLog: routineLogs,
  folder: folders,
  project: projects,
  sheet: sheets,
  boardElement: boardElements,
  page: pages,
  recordField: recordFields,
  record: records,
  dayClose: dayCloses,
  retrospective: retrospectives,
  companionRequest: companionRequests,
  companionPermissions,
} satisfies Record<EntityType, PgTable>;
