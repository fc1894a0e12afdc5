import { countDaysBetween, type CalendarDate } from '@dayleaf/core';

/** Returns how to refer, mid-sentence, to the day being closed and to the day after it. */
export function getDayNames(
  date: CalendarDate,
  today: CalendarDate,
): { dayName: string; nextDayName: string } {
  switch (countDaysBetween(date, today)) {
    case 0:
      return { dayName: 'today', nextDayName: 'tomorrow' };
    case 1:
      return { dayName: 'yesterday', nextDayName: 'today' };
    default:
      return { dayName: 'the day', nextDayName: 'next day' };
  }
}
