import { addCalendarDays, isRoutineScheduled, type CalendarDate } from '@dayleaf/core';
import { formatSchedule } from '@/features/items/utils/formatSchedule';
import type { Item } from '@/shared/api/generated';
import { formatRelativeDate } from '@/shared/utils/formatDate';

const LOOKAHEAD_DAY_COUNT = 366;

export function describeSchedule({ routineRule }: Item, today: CalendarDate): string {
  return routineRule ? formatSchedule(routineRule, today) : 'No schedule';
}

/** Returns null for a routine that is scheduled today, or not within a year. */
export function describeNextOccurrence(routine: Item, today: CalendarDate): string | null {
  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = addCalendarDays(today, dayOffset);
    if (isRoutineScheduled(routine, date))
      return dayOffset === 0 ? null : `Next: ${formatRelativeDate(date, today)}`;
  }
  return null;
}
