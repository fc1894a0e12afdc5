import { createApiClient } from '@/services/api/createApiClient';
import { deleteAccount } from '@/shared/api/generated';
import type { SessionManager } from './sessionManager';

/** Deleting gigabytes of photos can take longer than the API's 15 s. */
const DELETION_TIMEOUT_MS = 120_000;

/** Deletes the account on the server and then, only if that succeeded, its data on this device. */
export async function deleteAccountEverywhere(
  sessionManager: SessionManager,
  apiUrl: string,
  accountId: string,
): Promise<void> {
  const { savedAccounts } = sessionManager.store.getState();
  const token = savedAccounts.find(({ account }) => account.id === accountId)?.token;
  if (!token) throw new Error(`accountId ${accountId} has no session token`);
  // The session's own client would be aborted by the 401 that a concurrent sync gets once the account is gone.
  await deleteAccount({ client: createApiClient({ apiUrl, token }), timeout: DELETION_TIMEOUT_MS });
  await sessionManager.signOut(accountId);
}
