import type { AppContext } from '../../src/context';
import { attachments } from '../../src/db/tables/attachments';
import { applyServerChanges } from '../../src/modules/sync/server-changes';
import { runSyncTransaction } from '../../src/modules/sync/sync-transaction';
import { seedCanvas } from './canvas';
import { seedConversation, seedRetrospectives } from './companion';
import { seedDayCloses } from './day-closes';
import { seedEvents } from './events';
import { seedMemos } from './memos';
import { seedPages } from './pages';
import { seedProjects } from './projects';
import { seedRecords } from './records';
import { seedRoutines } from './routines';
import { createSeedBuilder, type SeedBuilder } from './seed-builder';
import { seedTodos } from './todos';

const SEED_STEPS: ((seed: SeedBuilder) => void | Promise<void>)[] = [
  seedTodos,
  seedRoutines,
  seedDayCloses,
  seedMemos,
  seedProjects,
  seedCanvas,
  seedPages,
  seedEvents,
  seedRecords,
  seedConversation,
];

/** Fills the account `ownerId` with a few months of demo content. */
export async function seedDemoContent(
  context: AppContext,
  ownerId: string,
  timeZone: string,
): Promise<void> {
  const seed = createSeedBuilder(ownerId, timeZone);
  for (const runStep of SEED_STEPS) await runStep(seed);

  await runSyncTransaction(context, [ownerId], async (transaction) => {
    for (const attachment of seed.attachments) {
      await transaction.executor
        .insert(attachments)
        .values({ ...attachment, ownerId, byteCount: attachment.bytes.length })
        .onConflictDoNothing();
    }
    await applyServerChanges(transaction, ownerId, seed.changes);
  });
  await seedRetrospectives(context, seed, ownerId, timeZone);
}
