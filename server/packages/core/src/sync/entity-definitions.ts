import { DEFAULT_SHEET_COLUMNS } from '../kanban';

export const ENTITY_TYPES = [
  'item',
  'routineLog',
  'folder',
  'project',
  'sheet',
  'boardElement',
  'page',
  'recordField',
  'record',
  'dayClose',
  'retrospective',
  'companionRequest',
  'companionPermissions',
] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
export type FieldValues = Record<string, unknown>;

interface EntityDefinition {
  /** Values of the fields that a create may omit. */
  defaults: FieldValues;
  /** Fields that are only consistent together, and so merge as one unit. */
  fieldGroups?: string[][];
  /** An object field that merges per key. A null value removes its key. */
  keyedField?: string;
  /** The field whose losing value becomes a conflict copy. */
  textField?: string;
}

/** The fields that have no default, and so must be present in a create. */
export const REQUIRED_FIELDS = {
  item: ['type', 'title'],
  routineLog: ['itemId', 'date'],
  folder: ['name'],
  project: ['title'],
  sheet: ['projectId', 'title'],
  boardElement: ['sheetId', 'kind'],
  page: [],
  recordField: ['name', 'kind'],
  record: ['date'],
  dayClose: ['date', 'mood'],
  retrospective: ['from', 'to'],
  companionRequest: ['input'],
  companionPermissions: [],
} as const satisfies Record<EntityType, readonly string[]>;

export const ENTITY_DEFINITIONS: Record<EntityType, EntityDefinition> = {
  item: {
    defaults: {
      body: null,
      status: 'open',
      statusBeforeArchive: null,
      columnStatusId: null,
      priority: 'none',
      dueAt: null,
      allDay: false,
      letGoReason: null,
      closedAt: null,
      tags: [],
      linkedItemIds: [],
      routineRule: null,
      routineRuleHistory: [],
      alarmAt: null,
      place: null,
      photos: [],
    },
    fieldGroups: [
      ['status', 'statusBeforeArchive', 'closedAt', 'letGoReason', 'columnStatusId'],
      ['dueAt', 'allDay'],
      ['routineRule', 'routineRuleHistory'],
      ['body', 'photos'],
    ],
    textField: 'body',
  },
  routineLog: { defaults: { done: false, skipped: false }, fieldGroups: [['done', 'skipped']] },
  folder: { defaults: { parentId: null, archivedAt: null } },
  project: {
    defaults: {
      folderId: null,
      color: 'clay',
      isPublic: false,
      shareSlug: null,
      pendingTransferTo: null,
      lastOpenedAt: null,
      archivedAt: null,
    },
  },
  sheet: {
    defaults: { order: 0, columns: DEFAULT_SHEET_COLUMNS, mode: 'kanban', archivedAt: null },
  },
  boardElement: {
    defaults: {
      itemId: null,
      x: 0,
      y: 0,
      w: 180,
      h: 84,
      content: {},
      parentId: null,
      groupId: null,
      collapsed: false,
      order: 0,
      archivedAt: null,
    },
    textField: 'content',
  },
  page: {
    defaults: { title: '', themeId: 'lined', content: null, photos: [] },
    fieldGroups: [['content', 'photos']],
    textField: 'content',
  },
  recordField: { defaults: { unit: '', order: 0 } },
  record: { defaults: { values: {} }, keyedField: 'values' },
  dayClose: { defaults: { note: '', closedAt: null }, textField: 'note' },
  retrospective: { defaults: { text: '', status: 'pending' } },
  companionRequest: {
    defaults: {
      attachments: [],
      state: 'sent',
      replyText: '',
      resultCards: [],
      cardResolutions: {},
    },
    keyedField: 'cardResolutions',
  },
  companionPermissions: {
    defaults: { createItems: true, editItems: true, deleteItems: false, readAttachments: true },
  },
};
