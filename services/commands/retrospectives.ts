import { createId } from '@dayleaf/core';
import { getRetrospectivePeriodError, type Period } from '@dayleaf/core/companion';
import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import type { Retrospective } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { getCardEntityId } from './companionProposals';
import { createEntity, updateEntity } from './entities';

/**
 * Stores a pending retrospective for `startCompanion` to submit. With the `id` of a card that was
 * opened before, it returns that retrospective, restored if it was deleted.
 */
export function queueRetrospective(
  database: Database,
  { id = createId(), from, to }: Period & { id?: string },
): Promise<Retrospective> {
  return database.runTransaction(async (transaction) => {
    const periodError = getRetrospectivePeriodError({ from, to });
    if (periodError) throw new UserFacingError(periodError);
    if (await findEntity(transaction, 'retrospective', id))
      return updateEntity(transaction, 'retrospective', id, { deletedAt: null });
    const entityId = await getCardEntityId(transaction, 'retrospective', id);
    return createEntity(transaction, 'retrospective', { id: entityId, from, to });
  });
}

export function retryRetrospective(database: Database, id: string): Promise<Retrospective> {
  return updateEntity(database, 'retrospective', id, { status: 'pending' });
}
