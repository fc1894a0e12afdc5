import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { matchLiveRows } from '../../db/item-conditions';
import { companionPermissions, companionRequests } from '../../db/tables/entities';
import type { CompanionRequest } from '../sync/entities/companion';

export async function findCompanionRequest(
  executor: Executor,
  ownerId: string,
  requestId: string,
): Promise<CompanionRequest | undefined> {
  const [request] = await executor
    .select()
    .from(companionRequests)
    .where(and(eq(companionRequests.ownerId, ownerId), eq(companionRequests.id, requestId)));
  return request;
}

/** An account that has never saved its permissions has the default, which allows reading. */
export async function canReadAttachments(executor: Executor, ownerId: string): Promise<boolean> {
  const rows = await executor
    .select({ readAttachments: companionPermissions.readAttachments })
    .from(companionPermissions)
    .where(eq(companionPermissions.ownerId, ownerId));
  return rows.every((row) => row.readAttachments);
}

export async function listLatestCards(
  executor: Executor,
  ownerId: string,
): Promise<CompanionRequest['resultCards']> {
  const [request] = await executor
    .select({ resultCards: companionRequests.resultCards })
    .from(companionRequests)
    .where(and(matchLiveRows(companionRequests, ownerId), eq(companionRequests.state, 'done')))
    .orderBy(desc(companionRequests.createdAt))
    .limit(1);
  return request?.resultCards ?? [];
}
