import type { Database } from '@/repositories/database';
import { findEntities, listEntityIds } from '@/repositories/entities';
import type { AttachmentContext } from '@/services/attachments/attachmentStore';
import { createBackupParts } from '@/services/backup/createBackupParts';
import { inspectBackup } from '@/services/backup/inspectBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { PickedFile } from '@/services/platform/files';
import type { EntityType } from '@/shared/api/entities';

export async function listEntities<Type extends EntityType>(database: Database, entityType: Type) {
  return findEntities(database, entityType, await listEntityIds(database, entityType));
}

export function createPickedFile(fileName: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    fileName,
    contentType: 'application/octet-stream',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
}

export async function createBackupFiles(context: AttachmentContext, maxPartBytes?: number) {
  const files: PickedFile[] = [];
  for await (const { file } of createBackupParts(context, { today: '2027-01-08', maxPartBytes }))
    files.push(createPickedFile(file.fileName, file.bytes));
  return files;
}

export async function restoreFiles(context: AttachmentContext, files: PickedFile[]) {
  return restoreBackup(context, await inspectBackup(files));
}
