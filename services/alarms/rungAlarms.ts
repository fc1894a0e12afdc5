import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getRoutineLogId,
  getWallClockTime,
} from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import type { Alarm } from '@/services/platform/alarms';
import type { Item } from '@/shared/api/generated';

/** What one ring of an alarm is about: an item, or one day of a routine. */
export type AlarmTarget = Pick<Alarm, 'itemId' | 'occurrence'>;

/** A repeating alarm carries only its first occurrence, so its latest is derived from the clock. */
export function getLatestTarget(alarm: Alarm, now: Date, timeZone: string): AlarmTarget {
  const { itemId, occurrence, repeatIntervalDays } = alarm;
  if (occurrence === null || repeatIntervalDays === null) return { itemId, occurrence };

  const hasRungToday = getWallClockTime(now, timeZone) >= occurrence.time;
  const latestDate = addCalendarDays(getCalendarDate(now, timeZone), hasRungToday ? 0 : -1);
  const dayCount = Math.max(0, countDaysBetween(occurrence.date, latestDate));
  const date = addCalendarDays(occurrence.date, dayCount - (dayCount % repeatIntervalDays));
  return { itemId, occurrence: { date, time: occurrence.time } };
}

/** Returns the item of an alarm that has rung, or null once it is closed, deleted or rescheduled. */
export async function findOutstandingItem(
  database: Database,
  { itemId, occurrence }: AlarmTarget,
  now: Date,
): Promise<Item | null> {
  const item = await findEntity(database, 'item', itemId);
  if (item?.status !== 'open' || item.deletedAt !== null || item.alarmAt === null) return null;
  if ((item.type === 'routine') !== (occurrence !== null)) return null;
  if (occurrence === null) return new Date(item.alarmAt) > now ? null : item;

  const log = await findEntity(database, 'routineLog', getRoutineLogId(itemId, occurrence.date));
  return log?.deletedAt === null && (log.done || log.skipped) ? null : item;
}
