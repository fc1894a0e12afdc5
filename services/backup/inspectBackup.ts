import type { PickedFile } from '@/services/platform/files';
import type { EntityType } from '@/shared/api/entities';
import { createStepReporter, type ReportProgress } from '@/shared/utils/progress';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { createArchiveError, getEntry, openVerifiedArchive } from './backupArchive';
import { parseBackupRows } from './backupRows';
import type { Manifest } from './manifest';

export interface InspectedPart {
  file: PickedFile;
  manifest: Manifest;
  rowCounts: Partial<Record<EntityType, number>>;
  invalidRowCount: number;
}

async function inspectPart(
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<InspectedPart> {
  try {
    const { archive, manifest } = await openVerifiedArchive(
      file,
      createStepReporter(reportProgress, 0, 2),
    );
    const reportRowProgress = createStepReporter(reportProgress, 1, 2);
    const part: InspectedPart = { file, manifest, rowCounts: {}, invalidRowCount: 0 };
    for (const [index, { path, entityType }] of manifest.dataFiles.entries()) {
      await reportRowProgress(index / manifest.dataFiles.length);
      const { rows, invalidCount } = parseBackupRows(
        entityType,
        await getEntry(archive, path).async('string'),
      );
      part.rowCounts[entityType] = (part.rowCounts[entityType] ?? 0) + rows.length;
      part.invalidRowCount += invalidCount;
    }
    return part;
  } catch (error) {
    throw error instanceof UserFacingError ? error : createArchiveError(file, 'damaged');
  }
}

/** Checks all of `files`, one in memory at a time, so that a restore never stops halfway on a bad one. */
export async function inspectBackup(
  files: PickedFile[],
  reportProgress?: ReportProgress,
): Promise<InspectedPart[]> {
  const partsByNumber = new Map<number, InspectedPart>();
  const backupIds = new Set<string>();
  for (const [index, file] of files.entries()) {
    await reportProgress?.(index / files.length);
    const part = await inspectPart(file, createStepReporter(reportProgress, index, files.length));
    if (backupIds.add(part.manifest.backupId).size > 1)
      throw new UserFacingError(
        'These files belong to different backups. Restore one backup at a time.',
      );
    partsByNumber.set(part.manifest.partNumber, part);
  }
  return [...partsByNumber.values()].sort(
    (left, right) => left.manifest.partNumber - right.manifest.partNumber,
  );
}

export function hasEveryPart(parts: InspectedPart[]): boolean {
  return parts.some(({ manifest }) => manifest.isLastPart && manifest.partNumber === parts.length);
}
