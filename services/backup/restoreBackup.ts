import JSZip from 'jszip';
import { findAttachment } from '@/repositories/attachments';
import type { Database } from '@/repositories/database';
import { addAttachment, type AttachmentContext } from '@/services/attachments/attachmentStore';
import { restoreEntities, type RestoreOutcome } from '@/services/commands/restore';
import type { EntityType } from '@/shared/api/entities';
import { splitIntoChunks } from '@/shared/utils/collections';
import { createStepReporter, type ReportProgress } from '@/shared/utils/progress';
import { adaptRows } from './adaptRows';
import { getEntry } from './backupArchive';
import { parseBackupRows } from './backupRows';
import type { InspectedPart } from './inspectBackup';

const CHUNK_SIZE = 500;

export interface RestoreResult {
  rowCounts: Record<RestoreOutcome, number>;
  addedAttachmentCount: number;
}

async function restoreDataFile(
  database: Database,
  entityType: EntityType,
  json: string,
  { rowCounts }: RestoreResult,
  reportProgress: ReportProgress,
): Promise<void> {
  const { rows, invalidCount } = parseBackupRows(entityType, json);
  rowCounts.skipped += invalidCount;
  const chunks = splitIntoChunks(rows, CHUNK_SIZE);
  for (const [index, chunk] of chunks.entries()) {
    await reportProgress(index / chunks.length);
    const outcomes = await database.runTransaction(async (transaction) =>
      restoreEntities(transaction, entityType, await adaptRows(transaction, entityType, chunk)),
    );
    for (const outcome of outcomes) rowCounts[outcome] += 1;
  }
}

async function restorePart(
  context: AttachmentContext,
  { file, manifest: { attachments, dataFiles } }: InspectedPart,
  result: RestoreResult,
  reportProgress: ReportProgress,
): Promise<void> {
  const archive = await JSZip.loadAsync(await file.readBytes());
  const stepCount = dataFiles.length + attachments.length;
  for (const [index, { path, entityType }] of dataFiles.entries()) {
    const json = await getEntry(archive, path).async('string');
    await restoreDataFile(
      context.database,
      entityType,
      json,
      result,
      createStepReporter(reportProgress, index, stepCount),
    );
  }
  for (const [index, { path, id, contentType }] of attachments.entries()) {
    await reportProgress((dataFiles.length + index) / stepCount);
    if (await findAttachment(context.database, id)) continue;
    await addAttachment(
      context,
      { contentType, bytes: await getEntry(archive, path).async('uint8array') },
      id,
    );
    result.addedAttachmentCount += 1;
  }
}

/** Restoring a part twice changes nothing, so an interrupted restore is finished by running it again. */
export async function restoreBackup(
  context: AttachmentContext,
  parts: InspectedPart[],
  reportProgress?: ReportProgress,
): Promise<RestoreResult> {
  const result: RestoreResult = {
    rowCounts: { added: 0, updated: 0, unchanged: 0, kept: 0, skipped: 0 },
    addedAttachmentCount: 0,
  };
  for (const [index, part] of parts.entries())
    await restorePart(
      context,
      part,
      result,
      createStepReporter(reportProgress, index, parts.length),
    );
  return result;
}
