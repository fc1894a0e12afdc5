import { createId, MAX_BACKUP_PART_BYTES, type CalendarDate } from '@dayleaf/core';
import JSZip from 'jszip';
import type { AttachmentContext } from '@/services/attachments/attachmentStore';
import type { SharedFile } from '@/services/platform/files';
import { createStepReporter, type ReportProgress } from '@/shared/utils/progress';
import { createBackupEntries, type AttachmentPaths, type BackupEntry } from './backupEntries';
import { BACKUP_FORMAT, BACKUP_VERSION, MANIFEST_PATH, type Manifest } from './manifest';
import { packArchive } from './packArchive';

/**
 * Covers an entry's two ZIP headers and its line in the manifest. It also keeps a part below the
 * 65,535 entries that an archive without ZIP64 can hold.
 */
const ENTRY_OVERHEAD_BYTES = 2048;

export interface BackupPart {
  file: SharedFile;
  partNumber: number;
  isLastPart: boolean;
  /** The number of attachments that could not be read. Known in the last part, and 0 before it. */
  missingAttachmentCount: number;
}

interface BackupOptions {
  /** Dates the file names. */
  today: CalendarDate;
  maxPartBytes?: number;
  reportProgress?: ReportProgress;
}

type PartHeader = Omit<Manifest, 'format' | 'version' | 'dataFiles' | 'attachments'>;

async function createPart(
  entries: BackupEntry[],
  header: PartHeader,
  { today, reportProgress }: BackupOptions,
): Promise<BackupPart> {
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...header,
    dataFiles: [],
    attachments: [],
  };
  const archive = new JSZip();
  for (const { path, bytes, entityType, attachment } of entries) {
    // Photos are already compressed, and each Markdown file is too small to repay a compressor.
    archive.file(path, bytes, { compression: entityType ? 'DEFLATE' : 'STORE' });
    if (entityType) manifest.dataFiles.push({ path, entityType });
    if (attachment) manifest.attachments.push({ path, ...attachment });
  }
  archive.file(MANIFEST_PATH, JSON.stringify(manifest, null, 2));

  const { partNumber, isLastPart, missingAttachmentCount } = header;
  const suffix = partNumber === 1 && isLastPart ? '' : ` part ${partNumber}`;
  const file = {
    fileName: `Dayleaf backup ${today}${suffix}.zip`,
    contentType: 'application/zip',
    bytes: await packArchive(archive, createStepReporter(reportProgress, 1, 2)),
  };
  return { file, partNumber, isLastPart, missingAttachmentCount };
}

/**
 * Yields the account as ZIP archives of at most `maxPartBytes`, packed or unpacked. A part is
 * built only when it is asked for, so memory holds one part however large the account is.
 */
export async function* createBackupParts(
  context: AttachmentContext,
  options: BackupOptions,
): AsyncGenerator<BackupPart, void> {
  const { maxPartBytes = MAX_BACKUP_PART_BYTES } = options;
  const reportProgress = createStepReporter(options.reportProgress, 0, 2);
  const header: PartHeader = {
    backupId: createId(),
    createdAt: new Date().toISOString(),
    partNumber: 1,
    isLastPart: false,
    missingAttachmentCount: 0,
  };
  const attachmentPaths: AttachmentPaths = new Map();
  const entries: BackupEntry[] = [];
  let partByteCount = 0;

  for await (const entry of createBackupEntries(context, attachmentPaths, reportProgress)) {
    const byteCount = entry.bytes.length + ENTRY_OVERHEAD_BYTES;
    if (entries.length > 0 && partByteCount + byteCount > maxPartBytes) {
      yield createPart(entries.splice(0), header, options);
      header.partNumber += 1;
      partByteCount = 0;
    }
    entries.push(entry);
    partByteCount += byteCount;
  }

  const missingAttachmentCount = [...attachmentPaths.values()].filter(
    (path) => path === null,
  ).length;
  yield createPart(
    entries.splice(0),
    { ...header, isLastPart: true, missingAttachmentCount },
    options,
  );
}
