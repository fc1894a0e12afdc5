import {
  ATTACHMENT_EXTENSIONS,
  ENTITY_TYPES,
  listAttachmentIds,
  type DocumentNode,
} from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntities, listEntityIds } from '@/repositories/entities';
import type { AttachmentContext } from '@/services/attachments/attachmentStore';
import { toExportedImage } from '@/services/export/exportedImage';
import { createAttachmentReader } from '@/services/export/exportPages';
import { createFileNameAllocator } from '@/services/export/fileNames';
import { renderMarkdown } from '@/services/export/markdown';
import type { Entity, EntityType } from '@/shared/api/entities';
import { createStepReporter, type ReportProgress } from '@/shared/utils/progress';
import { toBackupRow } from './backupRows';
import { readEntityChunks } from './entityChunks';
import { renderRecordsCsv } from './recordsCsv';

/** A data file ends with the row that takes it past this many characters. */
const DATA_FILE_LENGTH = 2_000_000;

export interface BackupEntry {
  path: string;
  bytes: Uint8Array;
  /** Set for a data file. */
  entityType?: EntityType;
  attachment?: { id: string; contentType: string };
}

/** The path by which Markdown shows each referenced attachment; null until the attachment is read. */
export type AttachmentPaths = Map<string, string | null>;

function createTextEntry(path: string, text: string): BackupEntry {
  return { path, bytes: new TextEncoder().encode(text) };
}

function listEntityAttachmentIds(entity: Entity): string[] {
  if ('body' in entity) return [...entity.photos, ...listAttachmentIds(entity.body)];
  if ('themeId' in entity) return [...entity.photos, ...listAttachmentIds(entity.content)];
  if ('sheetId' in entity) return entity.content.attachmentId ? [entity.content.attachmentId] : [];
  return 'attachments' in entity ? entity.attachments : [];
}

async function* createDataEntries(
  database: Database,
  entityType: EntityType,
  attachmentPaths: AttachmentPaths,
  reportProgress: ReportProgress,
): AsyncGenerator<BackupEntry> {
  let lines: string[] = [];
  let length = 0;
  let fileNumber = 1;
  const createEntry = (): BackupEntry => ({
    ...createTextEntry(`data/${entityType}-${fileNumber}.json`, `[\n${lines.join(',\n')}\n]\n`),
    entityType,
  });

  for await (const entities of readEntityChunks(database, entityType, reportProgress)) {
    for (const entity of entities) {
      for (const attachmentId of listEntityAttachmentIds(entity))
        attachmentPaths.set(attachmentId, null);
      const line = JSON.stringify(toBackupRow(entity));
      lines.push(line);
      length += line.length;
      if (length < DATA_FILE_LENGTH) continue;
      yield createEntry();
      lines = [];
      length = 0;
      fileNumber += 1;
    }
  }
  if (lines.length > 0) yield createEntry();
}

async function* createAttachmentEntries(
  context: AttachmentContext,
  attachmentPaths: AttachmentPaths,
  reportProgress: ReportProgress,
): AsyncGenerator<BackupEntry> {
  const readContent = createAttachmentReader(context);
  for (const [index, id] of [...attachmentPaths.keys()].entries()) {
    await reportProgress(index / attachmentPaths.size);
    const content = await readContent(id);
    const extension = content && ATTACHMENT_EXTENSIONS[content.contentType];
    if (!content || !extension) continue;

    let path = `attachments/${id}.${extension}`;
    yield { path, bytes: content.bytes, attachment: { id, contentType: content.contentType } };
    const image = toExportedImage(content);
    if (image?.kind === 'drawing') {
      path = `attachments/${id}.${image.extension}`;
      yield { path, bytes: image.bytes };
    }
    attachmentPaths.set(id, path);
  }
}

function getMarkdownSource(
  entity: Entity<'item' | 'page'>,
): { document: DocumentNode | null } | null {
  if (entity.deletedAt !== null) return null;
  if ('themeId' in entity) return { document: entity.content };
  return entity.type === 'memo' ? { document: entity.body } : null;
}

async function* createMarkdownEntries(
  database: Database,
  entityType: 'item' | 'page',
  attachmentPaths: AttachmentPaths,
  reportProgress: ReportProgress,
): AsyncGenerator<BackupEntry> {
  const directory = entityType === 'item' ? 'memos' : 'pages';
  const allocateFileName = createFileNameAllocator();
  const getRelativePath = (attachmentId: string): string | null => {
    const path = attachmentPaths.get(attachmentId);
    return path ? `../${path}` : null;
  };
  for await (const entities of readEntityChunks(database, entityType, reportProgress)) {
    for (const entity of entities) {
      const source = getMarkdownSource(entity);
      if (!source) continue;
      const markdown = renderMarkdown(entity.title, source.document, getRelativePath);
      yield createTextEntry(`${directory}/${allocateFileName(entity.title, 'md')}`, markdown);
    }
  }
}

async function createRecordsEntry(database: Database): Promise<BackupEntry> {
  const fields = await findEntities(
    database,
    'recordField',
    await listEntityIds(database, 'recordField'),
  );
  const records = await findEntities(database, 'record', await listEntityIds(database, 'record'));
  return createTextEntry('records.csv', renderRecordsCsv(fields, records));
}

/** Yields the files of a backup one at a time, and fills `attachmentPaths` as it goes. */
export async function* createBackupEntries(
  context: AttachmentContext,
  attachmentPaths: AttachmentPaths,
  reportProgress?: ReportProgress,
): AsyncGenerator<BackupEntry> {
  const { database } = context;
  const getReporter = (stepIndex: number): ReportProgress =>
    createStepReporter(reportProgress, stepIndex, 4);
  for (const [index, entityType] of ENTITY_TYPES.entries()) {
    const reportTypeProgress = createStepReporter(getReporter(0), index, ENTITY_TYPES.length);
    yield* createDataEntries(database, entityType, attachmentPaths, reportTypeProgress);
  }
  yield* createAttachmentEntries(context, attachmentPaths, getReporter(1));
  yield* createMarkdownEntries(database, 'item', attachmentPaths, getReporter(2));
  yield* createMarkdownEntries(database, 'page', attachmentPaths, getReporter(3));
  yield await createRecordsEntry(database);
}
