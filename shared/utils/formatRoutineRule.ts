import { getDayOfMonth, getWeekday } from '@dayleaf/core';
import type { RoutineRule } from '@/shared/api/generated';
import { formatWeekday } from './formatDate';

const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** By weekday numbers in Monday-first order. */
const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

function formatWeekdays(weekdays: number[]): string {
  const sortedWeekdays = [1, 2, 3, 4, 5, 6, 0].filter((weekday) => weekdays.includes(weekday));
  return (
    WEEKDAY_SET_NAMES[sortedWeekdays.join('')] ??
    sortedWeekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ')
  );
}

/** Returns text such as "Every day", "Mon, Wed, Fri" or "Every 2 months on the 1st", without the time. */
export function formatRoutineRule({ freq, interval, days, startDate }: RoutineRule): string {
  switch (freq) {
    case 'daily':
      return interval === 1 ? 'Every day' : `Every ${interval} days`;
    case 'weekly': {
      const weekdayText = formatWeekdays(days.length > 0 ? days : [getWeekday(startDate)]);
      if (interval > 1) return `Every ${interval} weeks · ${weekdayText}`;
      return days.length > 1 ? weekdayText : `Every ${weekdayText}`;
    }
    case 'monthly': {
      const sortedDays =
        days.length > 0
          ? [...days].sort((left, right) => left - right)
          : [getDayOfMonth(startDate)];
      const dayText = sortedDays.map((day) => `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`).join(', ');
      return `${interval === 1 ? 'Monthly' : `Every ${interval} months`} on the ${dayText}`;
    }
  }
}
