import { MAX_ATTACHMENT_BYTES, MAX_BACKUP_PART_BYTES } from '@dayleaf/core';
import JSZip from 'jszip';
import type { PickedFile } from '@/services/platform/files';
import type { ReportProgress } from '@/shared/utils/progress';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import {
  BACKUP_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './manifest';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

const PROBLEMS = {
  foreign: "isn't a Dayleaf backup. For a file from another app, use Import in Settings.",
  damaged: 'is damaged or incomplete. Copy it to this phone again, or use another backup.',
  newer: 'was made by a newer version of Dayleaf. Update the app to restore it.',
  oversized: 'holds more than 100 MB, which no part of a Dayleaf backup does.',
};

export function createArchiveError(
  { fileName }: PickedFile,
  problem: keyof typeof PROBLEMS,
): UserFacingError {
  return new UserFacingError(`“${fileName}” ${PROBLEMS[problem]}`);
}

export function getEntry(archive: JSZip, path: string): JSZip.JSZipObject {
  const entry = archive.file(path);
  if (!entry) throw new Error(`The archive has no entry at path ${path}`);
  return entry;
}

/** Unpacks `entry` without keeping it, and stops past `maxByteCount`: a ZIP header can lie about size. */
function countEntryBytes(entry: JSZip.JSZipObject, maxByteCount: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      resolve(byteCount);
    });
    stream
      .on('error', reject)
      .on('end', () => resolve(byteCount))
      .resume();
  });
}

/** Returns the unpacked size of each entry, or throws when together they exceed a part's limit. */
async function measureEntries(
  file: PickedFile,
  archive: JSZip,
  reportProgress: ReportProgress,
): Promise<Map<string, number>> {
  const byteCountsByPath = new Map<string, number>();
  let remainingBytes = MAX_BACKUP_PART_BYTES;
  const entries = Object.values(archive.files);
  for (const [index, entry] of entries.entries()) {
    await reportProgress(index / entries.length);
    const byteCount = await countEntryBytes(entry, remainingBytes);
    remainingBytes -= byteCount;
    if (remainingBytes < 0) throw createArchiveError(file, 'oversized');
    byteCountsByPath.set(entry.name, byteCount);
  }
  return byteCountsByPath;
}

async function readManifest(file: PickedFile, archive: JSZip): Promise<Manifest> {
  const manifest: unknown = JSON.parse(await getEntry(archive, MANIFEST_PATH).async('string'));
  const header = manifestHeaderSchema.safeParse(manifest);
  if (!header.success) throw createArchiveError(file, 'foreign');
  if (header.data.version > BACKUP_VERSION) throw createArchiveError(file, 'newer');
  return manifestSchema.parse(manifest);
}

/** Opens a backup part after checking its size, version and checksums. */
export async function openVerifiedArchive(
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<{ archive: JSZip; manifest: Manifest }> {
  if (file.byteCount > MAX_BACKUP_PART_BYTES) throw createArchiveError(file, 'oversized');
  const bytes = await file.readBytes();
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK')
    throw createArchiveError(file, 'foreign');
  const archive = await JSZip.loadAsync(bytes);
  if (!archive.file(MANIFEST_PATH)) throw createArchiveError(file, 'foreign');

  const byteCountsByPath = await measureEntries(file, archive, reportProgress);
  // JSZip verifies checksums only while loading, which is safe now that the sizes are known.
  await JSZip.loadAsync(bytes, { checkCRC32: true });
  const manifest = await readManifest(file, archive);
  if (
    manifest.attachments.some(
      ({ path }) => (byteCountsByPath.get(path) ?? Infinity) > MAX_ATTACHMENT_BYTES,
    )
  )
    throw createArchiveError(file, 'damaged');
  return { archive, manifest };
}
