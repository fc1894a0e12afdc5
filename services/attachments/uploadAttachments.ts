import { createStore } from 'zustand/vanilla';
import { listAttachments, saveAttachments, type LocalAttachment } from '@/repositories/attachments';
import { getResponseStatus } from '@/services/api/apiErrors';
import { uploadAttachment } from '@/shared/api/generated';
import { ATTACHMENT_TIMEOUT_MS, readAttachment, type AttachmentContext } from './attachmentStore';

/** Statuses that a retry cannot change: an invalid file, no storage left, or an unsupported type. */
const REJECTION_STATUSES = new Set([400, 413, 415]);

/** The upload in progress, with the fraction of its bytes that has been sent. */
export const uploadProgressStore = createStore<{ attachmentId: string | null; fraction: number }>(
  () => ({ attachmentId: null, fraction: 0 }),
);

async function sendAttachment(
  context: AttachmentContext,
  attachmentId: string,
): Promise<LocalAttachment['uploadState']> {
  const { contentType, bytes } = await readAttachment(context, attachmentId);
  try {
    await uploadAttachment({
      client: context.apiClient,
      path: { id: attachmentId },
      // axios sends a view's whole underlying buffer, so the bytes are copied into one of their own.
      body: new Uint8Array(bytes),
      bodySerializer: null,
      headers: { 'Content-Type': contentType },
      timeout: ATTACHMENT_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) =>
        uploadProgressStore.setState({ attachmentId, fraction: progress }),
    });
    return 'uploaded';
  } catch (error) {
    if (REJECTION_STATUSES.has(getResponseStatus(error) ?? 0)) return 'rejected';
    throw error;
  } finally {
    uploadProgressStore.setState({ attachmentId: null, fraction: 0 });
  }
}

/** Uploads the queue, oldest first. A rejected file stays on the device and blocks no other. */
export async function uploadPendingAttachments(context: AttachmentContext): Promise<void> {
  for (const attachment of await listAttachments(context.database, 'pending')) {
    const uploadState = await sendAttachment(context, attachment.id);
    await saveAttachments(context.database, [{ ...attachment, uploadState }]);
  }
}
