import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entity, EntityType } from '@/shared/api/entities';
import type {
  BoardElement,
  CompanionRequest,
  Item,
  Project,
  RecordEntry,
  RecordField,
  Retrospective,
  RichText,
  Sheet,
} from '@/shared/api/generated';

const JSON_MODE = { mode: 'json' } as const;
const BOOLEAN_MODE = { mode: 'boolean' } as const;
const IS_LIVE = sql`deleted_at is null`;

const syncedColumns = {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  /** The server revision that this device last pulled for the row; 0 before the first pull. */
  revision: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
};

export const items = sqliteTable(
  'items',
  {
    ...syncedColumns,
    type: text().$type<Item['type']>().notNull(),
    title: text().notNull(),
    status: text().$type<Item['status']>().notNull(),
    statusBeforeArchive: text().$type<Item['status']>(),
    columnStatusId: text(),
    priority: text().$type<Item['priority']>().notNull(),
    dueAt: text(),
    allDay: integer(BOOLEAN_MODE).notNull(),
    letGoReason: text(),
    closedAt: text(),
    alarmAt: text(),
    tags: text(JSON_MODE).$type<string[]>().notNull(),
    linkedItemIds: text(JSON_MODE).$type<string[]>().notNull(),
    routineRule: text(JSON_MODE).$type<Item['routineRule']>(),
    routineRuleHistory: text(JSON_MODE).$type<Item['routineRuleHistory']>().notNull(),
    place: text(JSON_MODE).$type<Item['place']>(),
    photos: text(JSON_MODE).$type<string[]>().notNull(),
    // Last, so that SQLite reads the other columns without walking a long body's overflow pages.
    body: text(JSON_MODE).$type<RichText>(),
  },
  (table) => [
    index('items_due').on(table.type, table.status, table.dueAt).where(IS_LIVE),
    index('items_closed').on(table.type, table.status, table.closedAt).where(IS_LIVE),
    index('items_updated').on(table.type, table.status, table.updatedAt).where(IS_LIVE),
    index('items_tags')
      .on(table.tags)
      .where(sql`${IS_LIVE} and tags <> '[]'`),
    index('items_links')
      .on(table.linkedItemIds)
      .where(sql`linked_item_ids <> '[]'`),
    index('items_alarm')
      .on(table.alarmAt)
      .where(sql`alarm_at is not null`),
    index('items_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);

export const routineLogs = sqliteTable(
  'routine_logs',
  {
    ...syncedColumns,
    itemId: text().notNull(),
    date: text().notNull(),
    done: integer(BOOLEAN_MODE).notNull(),
    skipped: integer(BOOLEAN_MODE).notNull(),
  },
  (table) => [
    // It covers the query of a streak, which reads years of logs.
    index('routine_logs_item').on(
      table.itemId,
      table.date,
      table.done,
      table.skipped,
      table.deletedAt,
    ),
    index('routine_logs_date').on(table.date),
  ],
);

export const folders = sqliteTable('folders', {
  ...syncedColumns,
  name: text().notNull(),
  parentId: text(),
  archivedAt: text(),
});

export const projects = sqliteTable('projects', {
  ...syncedColumns,
  folderId: text(),
  title: text().notNull(),
  color: text().$type<Project['color']>().notNull(),
  isPublic: integer(BOOLEAN_MODE).notNull(),
  shareSlug: text(),
  pendingTransferTo: text(),
  lastOpenedAt: text(),
  archivedAt: text(),
});

export const sheets = sqliteTable(
  'sheets',
  {
    ...syncedColumns,
    projectId: text().notNull(),
    title: text().notNull(),
    order: real().notNull(),
    columns: text(JSON_MODE).$type<Sheet['columns']>().notNull(),
    mode: text().$type<Sheet['mode']>().notNull(),
    archivedAt: text(),
  },
  (table) => [index('sheets_project').on(table.projectId)],
);

export const boardElements = sqliteTable(
  'board_elements',
  {
    ...syncedColumns,
    sheetId: text().notNull(),
    kind: text().$type<BoardElement['kind']>().notNull(),
    itemId: text(),
    x: real().notNull(),
    y: real().notNull(),
    w: real().notNull(),
    h: real().notNull(),
    parentId: text(),
    groupId: text(),
    collapsed: integer(BOOLEAN_MODE).notNull(),
    order: real().notNull(),
    archivedAt: text(),
    content: text(JSON_MODE).$type<BoardElement['content']>().notNull(),
  },
  (table) => [
    index('board_elements_sheet').on(table.sheetId),
    index('board_elements_item').on(table.itemId),
  ],
);

export const pages = sqliteTable(
  'pages',
  {
    ...syncedColumns,
    title: text().notNull(),
    themeId: text().notNull(),
    photos: text(JSON_MODE).$type<string[]>().notNull(),
    content: text(JSON_MODE).$type<RichText>(),
  },
  (table) => [index('pages_created').on(table.createdAt).where(IS_LIVE)],
);

export const recordFields = sqliteTable('record_fields', {
  ...syncedColumns,
  name: text().notNull(),
  unit: text().notNull(),
  kind: text().$type<RecordField['kind']>().notNull(),
  order: real().notNull(),
});

export const records = sqliteTable(
  'records',
  {
    ...syncedColumns,
    date: text().notNull(),
    values: text(JSON_MODE).$type<RecordEntry['values']>().notNull(),
  },
  (table) => [index('records_date').on(table.date)],
);

export const dayCloses = sqliteTable(
  'day_closes',
  {
    ...syncedColumns,
    date: text().notNull(),
    mood: integer().notNull(),
    note: text().notNull(),
    closedAt: text(),
  },
  (table) => [index('day_closes_date').on(table.date)],
);

export const retrospectives = sqliteTable('retrospectives', {
  ...syncedColumns,
  from: text().notNull(),
  to: text().notNull(),
  status: text().$type<Retrospective['status']>().notNull(),
  text: text().notNull(),
});

export const companionRequests = sqliteTable(
  'companion_requests',
  {
    ...syncedColumns,
    input: text().notNull(),
    attachments: text(JSON_MODE).$type<string[]>().notNull(),
    state: text().$type<CompanionRequest['state']>().notNull(),
    replyText: text().notNull(),
    resultCards: text(JSON_MODE).$type<CompanionRequest['resultCards']>().notNull(),
    cardResolutions: text(JSON_MODE).$type<CompanionRequest['cardResolutions']>().notNull(),
  },
  (table) => [index('companion_requests_created').on(table.createdAt)],
);

export const companionPermissions = sqliteTable('companion_permissions', {
  ...syncedColumns,
  createItems: integer(BOOLEAN_MODE).notNull(),
  editItems: integer(BOOLEAN_MODE).notNull(),
  deleteItems: integer(BOOLEAN_MODE).notNull(),
  readAttachments: integer(BOOLEAN_MODE).notNull(),
});

/** The `satisfies` clause fails to compile when a table lacks a field of its API entity. */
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
} satisfies { [Type in EntityType]: { $inferSelect: Entity<Type> } };
