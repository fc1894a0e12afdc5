import type { CalendarDate } from '@dayleaf/core';
import type { Database } from './database';
import { listItemsCompletedOn, listOpenItemsDueBy, type ItemListEntry } from './items';
import { listRoutineOccurrences } from './routines';

/** Returns All Today: what is overdue or due, today's routines, and last whatever was finished today. */
export async function loadTodayItems(
  database: Database,
  today: CalendarDate,
  timeZone: string,
): Promise<ItemListEntry[]> {
  const [openEntries, routineEntries, completedEntries] = await Promise.all([
    listOpenItemsDueBy(database, ['todo', 'reminder'], today, timeZone),
    listRoutineOccurrences(database, today),
    listItemsCompletedOn(database, ['todo', 'reminder'], today, timeZone),
  ]);
  const isSettled = ({ occurrence }: ItemListEntry): boolean =>
    Boolean(occurrence?.isDone || occurrence?.isSkipped);
  return [
    ...openEntries,
    ...routineEntries.filter((entry) => !isSettled(entry)),
    ...routineEntries.filter(isSettled),
    ...completedEntries,
  ];
}
