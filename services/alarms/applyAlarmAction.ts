import type { Database } from '@/repositories/database';
import { completeItem } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import type { Alarm } from '@/services/platform/alarms';
import { findOutstandingItem, getLatestTarget } from './rungAlarms';
import { snoozeAlarm } from './snoozes';

/** Runs a notification's button. It does nothing when the item was dealt with after the alarm rang. */
export function applyAlarmAction(
  database: Database,
  action: 'done' | 'snooze',
  alarm: Alarm,
  timeZone: string,
): Promise<void> {
  const now = new Date();
  const target = getLatestTarget(alarm, now, timeZone);
  return database.runTransaction(async (transaction) => {
    const item = await findOutstandingItem(transaction, target, now);
    if (!item) return;
    if (action === 'snooze') return snoozeAlarm(transaction, target, now);
    if (target.occurrence)
      return logRoutineDay(transaction, item.id, target.occurrence.date, 'done');
    // Events and memos cannot be completed, so for them Done only ends the alarm.
    if (item.type === 'todo' || item.type === 'reminder') await completeItem(transaction, item.id);
  });
}
