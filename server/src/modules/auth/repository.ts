import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { sessions, signInCodes } from '../../db/tables/accounts';
import { hashText } from '../../hash';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}

/** Replaces any earlier code of `email`. */
export async function saveSignInCode(
  executor: Executor,
  email: string,
  code: string,
): Promise<void> {
  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await executor
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/** Counts an attempt, and returns whether `code` was valid. Of concurrent attempts, one can succeed. */
export async function consumeSignInCode(
  executor: Executor,
  email: string,
  code: string,
): Promise<boolean> {
  const attempt = await executor
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(signInCodes.expiresAt, sql`now()`),
      ),
    );
  if (attempt.rowCount === 0) return false;
  const deletion = await executor
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(email, code))));
  return deletion.rowCount === 1;
}

export async function deleteExpiredSignInCodes(executor: Executor): Promise<void> {
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
}

export async function saveSession(
  executor: Executor,
  accountId: string,
  token: string,
): Promise<void> {
  await executor.insert(sessions).values({ ownerId: accountId, tokenHash: hashText(token) });
}

export async function findSessionAccountId(
  executor: Executor,
  token: string,
): Promise<string | undefined> {
  const [session] = await executor
    .select({ accountId: sessions.ownerId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashText(token)));
  return session?.accountId;
}

export async function deleteSession(executor: Executor, token: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashText(token)));
}
