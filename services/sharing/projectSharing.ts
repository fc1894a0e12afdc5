import type { AccountSession } from '@/services/session/accountSession';
import {
  acceptTransfer,
  cancelTransfer,
  listTransfers,
  offerTransfer,
  publishProject,
  unpublishProject,
} from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';

export const OFFER_ENDED_MESSAGE = 'This offer was already answered or cancelled.';

/** Others see the server's copy of a project. Edits go first, as their response can requeue a file. */
async function pushPendingChanges({ syncLoop, uploadLoop }: AccountSession): Promise<void> {
  await syncLoop.runNow();
  await uploadLoop.runNow();
}

/** Brings in the rows that a request changed. That request succeeded, so a failure here is left to the retry. */
async function pullServerChanges({ syncLoop }: AccountSession): Promise<void> {
  await Promise.allSettled([syncLoop.runNow()]);
}

export async function makeProjectPublic(session: AccountSession, projectId: string): Promise<void> {
  await pushPendingChanges(session);
  await publishProject({ client: session.apiClient, path: { id: projectId } });
  await pullServerChanges(session);
}

export async function makeProjectPrivate(
  session: AccountSession,
  projectId: string,
): Promise<void> {
  await unpublishProject({ client: session.apiClient, path: { id: projectId } });
  await pullServerChanges(session);
}

export async function offerProject(
  session: AccountSession,
  projectId: string,
  email: string,
): Promise<void> {
  await pushPendingChanges(session);
  await offerTransfer({ client: session.apiClient, path: { id: projectId }, body: { email } });
  await pullServerChanges(session);
}

export async function cancelProjectOffer(
  session: AccountSession,
  projectId: string,
): Promise<void> {
  const client = session.apiClient;
  const { data } = await listTransfers({ client });
  const transfer = data.outgoing.find((outgoing) => outgoing.projectId === projectId);
  if (!transfer) throw new UserFacingError(OFFER_ENDED_MESSAGE);
  await cancelTransfer({ client, path: { id: transfer.id } });
  await pullServerChanges(session);
}

/** Returns the id that the project has in this account. */
export async function acceptProjectOffer(
  session: AccountSession,
  transferId: string,
): Promise<string> {
  const { data } = await acceptTransfer({ client: session.apiClient, path: { id: transferId } });
  await pullServerChanges(session);
  return data.projectId;
}
