// A snooze stays on this device and leaves the item alone, so an alarm set "1 hour before" still is.
import type { ScheduledItem } from '@/repositories/alarms';
import type { Database } from '@/repositories/database';
import { getPreference, savePreference } from '@/repositories/preferences';
import { findOutstandingItem, type AlarmTarget } from './rungAlarms';

export const SNOOZE_MINUTES = 10;

const SNOOZES_KEY = 'alarmSnoozes';

interface Snooze extends AlarmTarget {
  fireAtMs: number;
}

export interface SnoozedItem extends Omit<Snooze, 'itemId'> {
  item: ScheduledItem;
}

async function listUpcomingSnoozes(database: Database, now: Date): Promise<Snooze[]> {
  const snoozes = (await getPreference<Snooze[]>(database, SNOOZES_KEY)) ?? [];
  return snoozes.filter((snooze) => snooze.fireAtMs > now.getTime());
}

export function snoozeAlarm(database: Database, target: AlarmTarget, now: Date): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const snoozes = await listUpcomingSnoozes(transaction, now);
    await savePreference(transaction, SNOOZES_KEY, [
      ...snoozes.filter((snooze) => snooze.itemId !== target.itemId),
      { ...target, fireAtMs: now.getTime() + SNOOZE_MINUTES * 60_000 },
    ]);
  });
}

export async function listSnoozedItems(database: Database, now: Date): Promise<SnoozedItem[]> {
  const snoozedItems: SnoozedItem[] = [];
  for (const snooze of await listUpcomingSnoozes(database, now)) {
    const item = await findOutstandingItem(database, snooze, now);
    if (item) snoozedItems.push({ item, occurrence: snooze.occurrence, fireAtMs: snooze.fireAtMs });
  }
  return snoozedItems;
}
