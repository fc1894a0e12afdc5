import { httpErrors } from '@fastify/sensible';
import { like, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { rateLimits } from '../../db/tables/accounts';
import { hashText } from '../../hash';

interface HourlyLimit {
  /** Describes what is counted, such as "codes per email". It appears in the 429 message. */
  name: string;
  maxCount: number;
  /** The email address, IP address or account id whose requests are counted. */
  subject: string;
}

function getRateLimitKey(name: string, subject: string): string {
  return `${hashText(subject)}:${hashText(name)}`;
}

/** Counts a request and throws a 429 past `maxCount`. The counter is shared by all instances. */
export async function enforceHourlyLimit(
  executor: Executor,
  { name, maxCount, subject }: HourlyLimit,
): Promise<void> {
  const isExpired = sql`${rateLimits.expiresAt} < now()`;
  const [counter] = await executor
    .insert(rateLimits)
    .values({
      keyHash: getRateLimitKey(name, subject),
      requestCount: 1,
      expiresAt: sql`now() + interval '1 hour'`,
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.requestCount > maxCount) {
    throw httpErrors.tooManyRequests(`Exceeded the limit of ${maxCount} ${name} per hour`);
  }
}

export async function deleteRateLimitsOfSubject(
  executor: Executor,
  subject: string,
): Promise<void> {
  await executor.delete(rateLimits).where(like(rateLimits.keyHash, `${hashText(subject)}:%`));
}

export async function deleteExpiredRateLimits(executor: Executor): Promise<void> {
  await executor.delete(rateLimits).where(lt(rateLimits.expiresAt, sql`now()`));
}
