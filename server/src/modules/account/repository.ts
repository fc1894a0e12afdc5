import { httpErrors } from '@fastify/sensible';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { accounts, signInCodes } from '../../db/tables/accounts';
import type { Account } from './schemas';

const accountColumns = {
  id: accounts.id,
  displayName: accounts.displayName,
  email: accounts.email,
  createdAt: accounts.createdAt,
};

function requireAccount([account]: Account[]): Account {
  if (!account) throw httpErrors.notFound('The account no longer exists');
  return account;
}

export async function getAccount(executor: Executor, accountId: string): Promise<Account> {
  return requireAccount(
    await executor.select(accountColumns).from(accounts).where(eq(accounts.id, accountId)),
  );
}

export async function findOrCreateAccount(executor: Executor, email: string): Promise<Account> {
  await executor.insert(accounts).values({ email }).onConflictDoNothing();
  return requireAccount(
    await executor.select(accountColumns).from(accounts).where(eq(accounts.email, email)),
  );
}

export async function updateDisplayName(
  executor: Executor,
  accountId: string,
  displayName: string,
): Promise<Account> {
  return requireAccount(
    await executor
      .update(accounts)
      .set({ displayName })
      .where(eq(accounts.id, accountId))
      .returning(accountColumns),
  );
}

/** Every row with an `ownerColumn` goes with its account, by cascade. */
export async function deleteAccountRows(executor: Executor, { id, email }: Account): Promise<void> {
  await executor.delete(accounts).where(eq(accounts.id, id));
  await executor.delete(signInCodes).where(eq(signInCodes.email, email));
}

/** A job that works for one account has the account's id in its key. */
export async function removeJobsOfAccount(executor: Executor, accountId: string): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where strpos(key, ${accountId}) > 0`);
}
