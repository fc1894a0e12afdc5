import { httpErrors } from '@fastify/sensible';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { getStoredByteCount } from '../attachments/repository';

interface AttachmentCopy {
  senderId: string;
  recipientId: string;
  newIdsBySourceId: Map<string, string>;
  maxByteCount: number;
}

/** Copies the bytes inside PostgreSQL. Throws a 413 if the recipient would store over `maxByteCount`. */
export async function copyAttachments(
  executor: Executor,
  { senderId, recipientId, newIdsBySourceId, maxByteCount }: AttachmentCopy,
): Promise<void> {
  const sourceIds = sql.param([...newIdsBySourceId.keys()]);
  const newIds = sql.param([...newIdsBySourceId.values()]);
  // Ids are compared as text, because a document's attributes need not hold a valid UUID.
  const sourceRows = sql`
    attachments join unnest(${sourceIds}::text[], ${newIds}::uuid[]) as ids (source_id, new_id)
      on attachments.id::text = ids.source_id
    where attachments.owner_id = ${senderId}`;

  const { rows } = await executor.execute<{ byteCount: number | null }>(
    sql`select sum(byte_count)::float8 as "byteCount" from ${sourceRows}`,
  );
  const byteCount = rows[0]?.byteCount;
  if (!byteCount) return;
  if ((await getStoredByteCount(executor, recipientId)) + byteCount > maxByteCount) {
    throw httpErrors.payloadTooLarge(
      `The project's attachments exceed the account storage limit of ${maxByteCount} bytes`,
    );
  }
  await executor.execute(sql`
    insert into attachments (owner_id, id, content_type, byte_count, bytes)
    select ${recipientId}, new_id, content_type, byte_count, bytes from ${sourceRows}`);
}
