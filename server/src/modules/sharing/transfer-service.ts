import { createId } from '@dayleaf/core';
import { httpErrors } from '@fastify/sensible';
import type { AppContext } from '../../context';
import { getAccount } from '../account/repository';
import type { Account } from '../account/schemas';
import { enforceHourlyLimit } from '../rate-limits/service';
import { runSyncTransaction, type SyncTransaction } from '../sync/sync-transaction';
import { moveProject } from './move-project';
import { getLiveProject } from './project-repository';
import type { TransferList } from './schemas';
import { updateSharingFields } from './sharing-fields';
import {
  deleteProjectTransfers,
  deleteTransfer,
  findTransfer,
  insertTransfer,
  listAccountTransfers,
  listIncomingTransfers,
  listOutgoingTransfers,
  listParticipantIds,
  type Transfer,
} from './transfer-repository';

const OFFERS_PER_ACCOUNT_LIMIT = { name: 'transfer offers per account', maxCount: 20 };

// An offer between two other accounts gets the same answer as one that does not exist.
const NOT_PENDING_MESSAGE = 'No pending transfer has this id';

export async function notifyParticipants(
  { events }: AppContext,
  { executor, runAfterCommit }: SyncTransaction,
  changedTransfers: Transfer[],
): Promise<void> {
  for (const transfer of changedTransfers) {
    for (const accountId of await listParticipantIds(executor, transfer))
      runAfterCommit(() => events.emitTransfersChanged(accountId));
  }
}

/** Offers a project to `recipientEmail`, in place of any earlier offer of it. */
export async function offerTransfer(
  context: AppContext,
  ownerId: string,
  projectId: string,
  recipientEmail: string,
): Promise<Transfer> {
  const sender = await getAccount(context.database, ownerId);
  if (sender.email === recipientEmail)
    throw httpErrors.badRequest("email is the address of the project's current owner");
  await enforceHourlyLimit(context.database, { ...OFFERS_PER_ACCOUNT_LIMIT, subject: ownerId });

  return runSyncTransaction(context, [ownerId], async (transaction) => {
    const { executor } = transaction;
    const project = await getLiveProject(executor, ownerId, projectId);
    const replacedTransfers = await deleteProjectTransfers(executor, ownerId, projectId);
    const createdAt = new Date().toISOString();
    const transfer = { id: createId(), ownerId, projectId, recipientEmail, createdAt };
    await insertTransfer(executor, transfer);
    await updateSharingFields(transaction, project, { pendingTransferTo: recipientEmail });
    await notifyParticipants(context, transaction, [...replacedTransfers, transfer]);
    return transfer;
  });
}

export async function listTransfers(
  { database }: AppContext,
  accountId: string,
): Promise<TransferList> {
  const { email } = await getAccount(database, accountId);
  return {
    incoming: await listIncomingTransfers(database, email),
    outgoing: await listOutgoingTransfers(database, accountId),
  };
}

async function getIncomingTransfer(
  { database }: AppContext,
  recipientId: string,
  transferId: string,
): Promise<Transfer> {
  const { email } = await getAccount(database, recipientId);
  const transfer = await findTransfer(database, transferId);
  if (transfer?.recipientEmail !== email) throw httpErrors.notFound(NOT_PENDING_MESSAGE);
  return transfer;
}

/** Moves the offered project to `recipientId` and returns its new id. */
export async function acceptTransfer(
  context: AppContext,
  recipientId: string,
  transferId: string,
): Promise<string> {
  const { ownerId, projectId } = await getIncomingTransfer(context, recipientId, transferId);
  return runSyncTransaction(context, [ownerId, recipientId], async (transaction) => {
    // Of the requests that race for an offer, only the first to hold the lock deletes its row.
    const deletedTransfers = await deleteTransfer(transaction.executor, transferId);
    if (deletedTransfers.length === 0) throw httpErrors.notFound(NOT_PENDING_MESSAGE);
    await notifyParticipants(context, transaction, deletedTransfers);
    const project = await getLiveProject(transaction.executor, ownerId, projectId);
    return moveProject(context, transaction, project, recipientId);
  });
}

/** Ends an offer and leaves the project with its sender. Returns false if it had already ended. */
function withdrawTransfer(
  context: AppContext,
  { id, ownerId, projectId }: Transfer,
): Promise<boolean> {
  return runSyncTransaction(context, [ownerId], async (transaction) => {
    const deletedTransfers = await deleteTransfer(transaction.executor, id);
    if (deletedTransfers.length === 0) return false;
    await updateSharingFields(transaction, { ownerId, id: projectId }, { pendingTransferTo: null });
    await notifyParticipants(context, transaction, deletedTransfers);
    return true;
  });
}

export async function declineTransfer(
  context: AppContext,
  recipientId: string,
  transferId: string,
): Promise<void> {
  const transfer = await getIncomingTransfer(context, recipientId, transferId);
  if (!(await withdrawTransfer(context, transfer))) throw httpErrors.notFound(NOT_PENDING_MESSAGE);
}

export async function cancelTransfer(
  context: AppContext,
  senderId: string,
  transferId: string,
): Promise<void> {
  const transfer = await findTransfer(context.database, transferId);
  if (transfer?.ownerId !== senderId || !(await withdrawTransfer(context, transfer)))
    throw httpErrors.notFound(NOT_PENDING_MESSAGE);
}

/** Ends the offers to and from `account`. It locks each sender, so call it outside a transaction. */
export async function deleteTransfersOfAccount(
  context: AppContext,
  account: Pick<Account, 'id' | 'email'>,
): Promise<void> {
  for (const transfer of await listAccountTransfers(context.database, account))
    await withdrawTransfer(context, transfer);
}
