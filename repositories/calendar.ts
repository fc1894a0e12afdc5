import {
  getDueDate,
  getDueTime,
  getMonthEnd,
  getRuleOnDate,
  listCalendarDates,
  type CalendarDate,
} from '@dayleaf/core';
import { getRoutineDayState } from '@dayleaf/core/routines';
import { and, between, isNull, type SQL } from 'drizzle-orm';
import type { ItemType } from '@/shared/api/generated';
import { groupBy } from '@/shared/utils/collections';
import type { Database } from './database';
import { listItemEntries, matchDueRange, matchItems, type ItemListEntry } from './items';
import { listRoutineOccurrences, listRoutines, loadRoutineHistories, NO_TIME } from './routines';
import { dayCloses, items } from './schema/entities';

/** What a day's cell in the month shows. */
export interface CalendarDay {
  types: ItemType[];
  mood: number | null;
}

/** Routines are left out: their days come from their rules. */
function matchDueItems(
  startDate: CalendarDate,
  endDate: CalendarDate,
  timeZone: string,
): SQL | undefined {
  return and(
    matchItems(['todo', 'reminder', 'event', 'memo'], ['open', 'done']),
    matchDueRange(startDate, endDate, timeZone),
  );
}

/** Returns each day of the month that begins on `startDate`. */
export async function loadCalendarMonth(
  database: Database,
  startDate: CalendarDate,
  timeZone: string,
): Promise<Record<CalendarDate, CalendarDay>> {
  const endDate = getMonthEnd(startDate);
  const dueItems = await database.orm
    .selectDistinct({ type: items.type, dueAt: items.dueAt, allDay: items.allDay })
    .from(items)
    .where(matchDueItems(startDate, endDate, timeZone));
  const moods = await database.orm
    .select({ date: dayCloses.date, mood: dayCloses.mood })
    .from(dayCloses)
    .where(and(between(dayCloses.date, startDate, endDate), isNull(dayCloses.deletedAt)));
  const routines = await loadRoutineHistories(database, await listRoutines(database, ['open']), {
    startDate,
    endDate,
  });
  const itemsByDate = groupBy(dueItems, (item) => getDueDate(item, timeZone));

  function createDay(date: CalendarDate): CalendarDay {
    const types = new Set(itemsByDate.get(date)?.map((item) => item.type));
    if (routines.some(({ history }) => getRoutineDayState(history, date, date) !== 'unscheduled'))
      types.add('routine');
    return {
      types: [...types],
      mood: moods.find((dayClose) => dayClose.date === date)?.mood ?? null,
    };
  }

  return Object.fromEntries(
    listCalendarDates(startDate, endDate).map((date) => [date, createDay(date)]),
  );
}

function isOpen({ item, occurrence }: ItemListEntry): boolean {
  return item.status === 'open' && !occurrence?.isDone && !occurrence?.isSkipped;
}

/** Returns what is due on `date` and its routine occurrences: by time of day, then all-day, then finished. */
export async function loadAgenda(
  database: Database,
  date: CalendarDate,
  timeZone: string,
): Promise<ItemListEntry[]> {
  const isDue = matchDueItems(date, date, timeZone);
  const dueEntries = await listItemEntries(database, isDue, [items.createdAt]);
  const getTime = ({ item, occurrence }: ItemListEntry): string =>
    (occurrence ? getRuleOnDate(item, date)?.time : getDueTime(item, timeZone)) ?? NO_TIME;

  const entriesByTime = groupBy(
    [...dueEntries, ...(await listRoutineOccurrences(database, date))],
    getTime,
  );
  const entries = [...entriesByTime.keys()].sort().flatMap((time) => entriesByTime.get(time) ?? []);
  return [...entries.filter(isOpen), ...entries.filter((entry) => !isOpen(entry))];
}
