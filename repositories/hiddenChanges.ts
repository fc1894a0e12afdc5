import { eq, notExists } from 'drizzle-orm';
import type { EntityChange } from '@/shared/api/generated';
import type { Database } from './database';
import { hiddenChanges, outbox } from './schema/local';
import { isAnyOf, upsertRows } from './tableRows';

/** Forgets the hidden changes of `pulledIds`, which a pull has superseded, and stores `changes`. */
export async function replaceHiddenChanges(
  database: Database,
  pulledIds: string[],
  changes: EntityChange[],
): Promise<void> {
  await database.orm.delete(hiddenChanges).where(isAnyOf(hiddenChanges.entityId, pulledIds));
  await upsertRows(
    database,
    hiddenChanges,
    changes.map((change) => ({ entityId: change.entityId, change })),
  );
}

/** Returns the stored changes that no mutation hides any more. */
export async function listUnhiddenChanges({ orm }: Database): Promise<EntityChange[]> {
  const mutations = orm
    .select({ id: outbox.id })
    .from(outbox)
    .where(eq(outbox.entityId, hiddenChanges.entityId));
  const rows = await orm.select().from(hiddenChanges).where(notExists(mutations));
  return rows.map((row) => row.change);
}
