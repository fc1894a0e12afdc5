import { createId } from '@dayleaf/core';
import type { Executor } from '../../db/database';
import { syncEpochs } from '../../db/tables/sync';

/** Makes every device upload its rows again and pull from revision 0. Run it after a restore. */
export async function rotateSyncEpoch(executor: Executor): Promise<void> {
  await executor.update(syncEpochs).set({ id: createId() });
}
