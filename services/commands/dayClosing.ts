import { addCalendarDays, getDayCloseId, type CalendarDate } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import { listOpenItemsDueBy } from '@/repositories/items';
import { createEntity, updateEntity } from './entities';
import { completeItem, letGoOfItem, moveItemToDate } from './items';

export interface TodoDecision {
  /** Without one, the to-do stays open. */
  action?: 'done' | 'move' | 'letGo';
  /** Used only by `letGo`. */
  reason?: string;
}

export interface DayClosing {
  date: CalendarDate;
  timeZone: string;
  decisionsByItemId: Record<string, TodoDecision>;
  mood: number;
  /** Omitted when the user left the note alone, so that it cannot overwrite another device's. */
  note?: string;
  /** The DayClose's `revision` when the user began to edit `note`. */
  baseRevision?: number;
}

/** A to-do that was closed, moved or deleted elsewhere meanwhile is no longer the day's to settle. */
async function applyDecisions(
  database: Database,
  { date, timeZone, decisionsByItemId }: DayClosing,
): Promise<void> {
  for (const { item } of await listOpenItemsDueBy(database, ['todo'], date, timeZone)) {
    const { action, reason = '' } = decisionsByItemId[item.id] ?? {};
    if (action === 'done') await completeItem(database, item.id);
    if (action === 'move')
      await moveItemToDate(database, item.id, addCalendarDays(date, 1), timeZone);
    if (action === 'letGo') await letGoOfItem(database, item.id, reason);
  }
}

async function saveDayClose(
  database: Database,
  { date, mood, note, baseRevision }: DayClosing,
): Promise<void> {
  const id = getDayCloseId(database.accountId, date);
  const dayClose = await findEntity(database, 'dayClose', id);
  const fields = {
    mood,
    note,
    closedAt: dayClose?.closedAt ?? new Date().toISOString(),
    deletedAt: null,
  };
  if (dayClose) await updateEntity(database, 'dayClose', id, fields, { baseRevision });
  else await createEntity(database, 'dayClose', { id, date, ...fields });
}

/** Settles the day's to-dos and writes its one DayClose, all or nothing. */
export function closeDay(database: Database, closing: DayClosing): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await applyDecisions(transaction, closing);
    await saveDayClose(transaction, closing);
  });
}
