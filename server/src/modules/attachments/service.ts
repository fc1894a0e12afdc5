import { Readable } from 'node:stream';
import { httpErrors } from '@fastify/sensible';
import type { FastifyReply } from 'fastify';
import type { AppContext } from '../../context';
import type { Executor } from '../../db/database';
import { runSyncTransaction } from '../sync/sync-transaction';
import {
  findAttachment,
  getStoredByteCount,
  insertAttachment,
  readAttachmentSlices,
  type AttachmentInfo,
} from './repository';

/** Stores `bytes`. An id that exists is left as it is, which makes a repeated upload harmless. */
export function saveAttachment(
  context: AppContext,
  attachment: Omit<AttachmentInfo, 'byteCount'>,
  bytes: Buffer,
): Promise<void> {
  const { ownerId, id } = attachment;
  const maxByteCount = context.config.ACCOUNT_STORAGE_BYTES;
  // The account's lock keeps concurrent uploads from passing the storage limit together.
  return runSyncTransaction(context, [ownerId], async ({ executor }) => {
    if (await findAttachment(executor, ownerId, id)) return;
    if ((await getStoredByteCount(executor, ownerId)) + bytes.length > maxByteCount) {
      throw httpErrors.payloadTooLarge(
        `The attachment exceeds the account storage limit of ${maxByteCount} bytes`,
      );
    }
    await insertAttachment(executor, attachment, bytes);
  });
}

/** Streams an attachment of `ownerId` as the response, or throws a 404. */
export async function sendAttachment(
  executor: Executor,
  reply: FastifyReply,
  ownerId: string,
  attachmentId: string,
): Promise<FastifyReply> {
  const attachment = await findAttachment(executor, ownerId, attachmentId);
  if (!attachment) throw httpErrors.notFound('No attachment has this id');
  return reply
    .headers({
      'content-type': attachment.contentType,
      'content-length': attachment.byteCount,
      'cache-control': 'no-store',
    })
    .send(Readable.from(readAttachmentSlices(executor, attachment), { objectMode: false }));
}
