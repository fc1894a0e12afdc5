const MAX_RETRY_DELAY_MS = 10_000;

export function getAttachmentRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * Query options for an attachment on screen. Its row can sync before its upload ends, and no event
 * announces the upload, so the download is retried for as long as the attachment is shown.
 */
export const ATTACHMENT_RETRY_OPTIONS = { retry: true, retryDelay: getAttachmentRetryDelayMs };
