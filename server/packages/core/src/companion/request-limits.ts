/** A request that has no answer after this long counts as failed, and can be retried. */
export const COMPANION_REQUEST_TIMEOUT_MS = 60_000;
export const MAX_COMPANION_ATTACHMENT_COUNT = 4;
