import { isAxiosError } from 'axios';
import { UserFacingError } from '@/shared/utils/UserFacingError';

export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns whether a request got no response: there is no network, no server, or it timed out. */
export function isOfflineError(error: unknown): boolean {
  return isAxiosError(error) && !error.response?.status;
}

/** Returns a sentence for the user. `messagesByStatus` words the refusals that the caller expects. */
export function describeRequestError(
  error: unknown,
  messagesByStatus: Record<number, string> = {},
): string {
  if (error instanceof UserFacingError) return error.message;
  if (isOfflineError(error)) return "You're offline. Check your connection and try again.";
  const status = getResponseStatus(error) ?? 0;
  if (messagesByStatus[status]) return messagesByStatus[status];
  return status === 429
    ? 'Too many tries for now. Try again in an hour.'
    : 'Something went wrong on our side. Try again in a moment.';
}
