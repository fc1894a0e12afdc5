import { httpErrors } from '@fastify/sensible';
import type { AppContext } from '../../context';
import type { Retrospective } from '../sync/entities/companion';
import { applyServerChanges } from '../sync/server-changes';
import { runSyncTransaction } from '../sync/sync-transaction';
import { loadReport } from './report';
import { findRetrospective } from './repository';
import type { RetrospectiveSubmission } from './schemas';
import { writeRetrospective } from './write-retrospective';

/** Writes and stores a retrospective. One that is already `ready` under `id` is returned as it is. */
export async function createRetrospective(
  context: AppContext,
  ownerId: string,
  { id, from, to, timeZone, locale }: RetrospectiveSubmission,
): Promise<Retrospective> {
  const existingRetrospective = await findRetrospective(context.database, ownerId, id);
  if (existingRetrospective?.status === 'ready') return existingRetrospective;

  const query = { ownerId, period: { from, to }, timeZone };
  const text = writeRetrospective(await loadReport(context.database, query, locale));
  const retrospective = await runSyncTransaction(context, [ownerId], async (transaction) => {
    await applyServerChanges(transaction, ownerId, [
      {
        entityType: 'retrospective',
        entityId: id,
        changedFields: { from, to, text, status: 'ready', deletedAt: null },
      },
    ]);
    return findRetrospective(transaction.executor, ownerId, id);
  });
  if (!retrospective) throw httpErrors.gone('The retrospective with this id was deleted forever');
  return retrospective;
}
