import { getRoutineLogId, type CalendarDate } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import { createEntity, updateEntity } from './entities';

export type RoutineLogState = 'done' | 'skipped' | 'open';

/** Writes the one log that a routine has for `date`. */
export function logRoutineDay(
  database: Database,
  itemId: string,
  date: CalendarDate,
  state: RoutineLogState,
): Promise<void> {
  const id = getRoutineLogId(itemId, date);
  const fields = { done: state === 'done', skipped: state === 'skipped', deletedAt: null };
  return database.runTransaction(async (transaction) => {
    if (await findEntity(transaction, 'routineLog', id))
      await updateEntity(transaction, 'routineLog', id, fields);
    else await createEntity(transaction, 'routineLog', { id, itemId, date, ...fields });
  });
}
