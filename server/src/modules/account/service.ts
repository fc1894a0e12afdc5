import type { AppContext } from '../../context';
import { runTransaction } from '../../db/database';
import { deleteRateLimitsOfSubject } from '../rate-limits/service';
import { deleteTransfersOfAccount } from '../sharing/transfer-service';
import { deleteAccountRows, getAccount, removeJobsOfAccount } from './repository';

export async function deleteAccount(context: AppContext, accountId: string): Promise<void> {
  const account = await getAccount(context.database, accountId);
  await deleteTransfersOfAccount(context, account);
  await runTransaction(context.database, async (executor) => {
    await deleteAccountRows(executor, account);
    await deleteRateLimitsOfSubject(executor, account.id);
    await deleteRateLimitsOfSubject(executor, account.email);
    await removeJobsOfAccount(executor, account.id);
  });
  context.events.disconnectAccount(account.id);
}
