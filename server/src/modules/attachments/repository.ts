import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { attachments } from '../../db/tables/attachments';

// Decoding a whole 10 MB bytea would block the event loop.
const SLICE_BYTES = 512 * 1024;

export interface AttachmentInfo {
  ownerId: string;
  id: string;
  contentType: string;
  byteCount: number;
}

function matchAttachment(ownerId: string, attachmentId: string): SQL | undefined {
  return and(eq(attachments.ownerId, ownerId), eq(attachments.id, attachmentId));
}

export async function findAttachment(
  executor: Executor,
  ownerId: string,
  attachmentId: string,
): Promise<AttachmentInfo | undefined> {
  const [attachment] = await executor
    .select({
      ownerId: attachments.ownerId,
      id: attachments.id,
      contentType: attachments.contentType,
      byteCount: attachments.byteCount,
    })
    .from(attachments)
    .where(matchAttachment(ownerId, attachmentId));
  return attachment;
}

export async function* readAttachmentSlices(
  executor: Executor,
  { ownerId, id, byteCount }: AttachmentInfo,
): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < byteCount; offset += SLICE_BYTES) {
    const [row] = await executor
      .select({
        slice: sql<Buffer>`substring(${attachments.bytes} from ${offset + 1}::int for ${SLICE_BYTES}::int)`,
      })
      .from(attachments)
      .where(matchAttachment(ownerId, id));
    if (!row) throw new Error(`Attachment ${id} was deleted while it was being read`);
    yield row.slice;
  }
}

export async function getStoredByteCount(executor: Executor, ownerId: string): Promise<number> {
  const [row] = await executor
    .select({ byteCount: sql<number | null>`sum(${attachments.byteCount})::float8` })
    .from(attachments)
    .where(eq(attachments.ownerId, ownerId));
  return row?.byteCount ?? 0;
}

export async function insertAttachment(
  executor: Executor,
  attachment: Omit<AttachmentInfo, 'byteCount'>,
  bytes: Buffer,
): Promise<void> {
  await executor.insert(attachments).values({ ...attachment, bytes, byteCount: bytes.length });
}
