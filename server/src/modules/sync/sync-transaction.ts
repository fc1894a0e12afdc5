import { httpErrors } from '@fastify/sensible';
import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Executor } from '../../db/database';
import { accounts } from '../../db/tables/accounts';

/** A transaction that holds the row lock of each account in `revisionsByAccountId`. */
export interface SyncTransaction {
  executor: Executor;
  revisionsByAccountId: Map<string, number>;
  /** Defers `callback` until the writes are visible to other requests. A rollback discards it. */
  runAfterCommit(callback: () => void): void;
}

/**
 * Runs `operation` while holding the sync counters of `accountIds`, then notifies the devices of
 * each account that changed. Every write of a synced row goes through here: the lock makes
 * revisions commit in order, so a pull cursor never passes a row that is still uncommitted.
 */
export async function runSyncTransaction<Result>(
  context: Pick<AppContext, 'database' | 'events'>,
  accountIds: string[],
  operation: (transaction: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const changedRevisions = new Map<string, number>();
  const commitCallbacks: (() => void)[] = [];
  const result = await runTransaction(context.database, async (executor) => {
    // Locking in id order prevents a deadlock between two transactions on the same accounts.
    const lockedAccounts = await executor
      .select({ id: accounts.id, revision: accounts.revision })
      .from(accounts)
      .where(inArray(accounts.id, accountIds))
      .orderBy(accounts.id)
      .for('no key update');
    if (lockedAccounts.length < new Set(accountIds).size)
      throw httpErrors.notFound('The account no longer exists');

    const revisionsByAccountId = new Map(lockedAccounts.map(({ id, revision }) => [id, revision]));
    const operationResult = await operation({
      executor,
      revisionsByAccountId,
      runAfterCommit: (callback) => commitCallbacks.push(callback),
    });

    for (const account of lockedAccounts) {
      const revision = revisionsByAccountId.get(account.id) ?? account.revision;
      if (revision === account.revision) continue;
      await executor.update(accounts).set({ revision }).where(eq(accounts.id, account.id));
      changedRevisions.set(account.id, revision);
    }
    return operationResult;
  });

  for (const [accountId, revision] of changedRevisions)
    context.events.emitRevision(accountId, revision);
  for (const callback of commitCallbacks) callback();
  return result;
}
