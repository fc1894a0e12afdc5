import { createId, MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { findAttachment, saveAttachments, type LocalAttachment } from '@/repositories/attachments';
import type { Database } from '@/repositories/database';
import type { ApiClient } from '@/services/api/createApiClient';
import type { FileAccess } from '@/services/platform/files';
import { downloadAttachment } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';

/** Ten megabytes can take far longer than the API's 15 s on a mobile connection. */
export const ATTACHMENT_TIMEOUT_MS = 120_000;

/** An `AccountSession` is one. */
export interface AttachmentContext {
  database: Database;
  files: FileAccess;
  apiClient: ApiClient;
}

export interface AttachmentContent {
  contentType: string;
  bytes: Uint8Array;
}

export function getAttachmentDirectory(accountId: string): string {
  return `attachments/${accountId}`;
}

export function getAttachmentPath(accountId: string, attachmentId: string): string {
  // The id comes from a document, and must not be able to name another directory.
  return `${getAttachmentDirectory(accountId)}/${attachmentId.replace(/[^\w-]/g, '')}`;
}

/** Writes the file before its row, so that a row always has its bytes. */
async function storeAttachment(
  { database, files }: AttachmentContext,
  id: string,
  { contentType, bytes }: AttachmentContent,
  uploadState: LocalAttachment['uploadState'],
): Promise<LocalAttachment> {
  const attachment = {
    id,
    contentType,
    byteCount: bytes.length,
    createdAt: new Date().toISOString(),
    uploadState,
  };
  await files.writeFile(getAttachmentPath(database.accountId, id), bytes);
  await saveAttachments(database, [attachment]);
  return attachment;
}

/** Stores `content` on the device, queues its upload and returns its id. */
export async function addAttachment(
  context: AttachmentContext,
  content: AttachmentContent,
  attachmentId: string = createId(),
): Promise<string> {
  if (content.bytes.length > MAX_ATTACHMENT_BYTES)
    throw new UserFacingError('This file is over 10 MB. Choose a smaller one.');
  await storeAttachment(context, attachmentId, content, 'pending');
  return attachmentId;
}

/** Returns the local attachment, downloading it first if it is not on this device. */
async function ensureLocalAttachment(
  context: AttachmentContext,
  attachmentId: string,
): Promise<LocalAttachment> {
  const localAttachment = await findAttachment(context.database, attachmentId);
  if (localAttachment) return localAttachment;

  const { data, headers } = await downloadAttachment({
    client: context.apiClient,
    path: { id: attachmentId },
    responseType: 'arraybuffer',
    timeout: ATTACHMENT_TIMEOUT_MS,
  });
  const content = {
    contentType: String(headers['content-type']),
    bytes: new Uint8Array(data as ArrayBuffer),
  };
  return storeAttachment(context, attachmentId, content, 'uploaded');
}

export async function readAttachment(
  context: AttachmentContext,
  attachmentId: string,
): Promise<AttachmentContent> {
  const { contentType } = await ensureLocalAttachment(context, attachmentId);
  return {
    contentType,
    bytes: await context.files.readFile(
      getAttachmentPath(context.database.accountId, attachmentId),
    ),
  };
}

/** Returns a local URI that an image component can show. */
export async function getAttachmentUri(
  context: AttachmentContext,
  attachmentId: string,
): Promise<string> {
  await ensureLocalAttachment(context, attachmentId);
  return context.files.getFileUri(getAttachmentPath(context.database.accountId, attachmentId));
}
