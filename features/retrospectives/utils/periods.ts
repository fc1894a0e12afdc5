import {
  addCalendarDays,
  formatCount,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  type CalendarDate,
} from '@dayleaf/core';
import { countPeriodDays, type Period } from '@dayleaf/core/companion';
import { formatDate, formatShortDate } from '@/shared/utils/formatDate';

interface PeriodPreset extends Period {
  label: string;
}

function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

export function listPeriodPresets(
  today: CalendarDate,
  weekStartsOn: number,
): [PeriodPreset, ...PeriodPreset[]] {
  const weekStart = getWeekStart(today, weekStartsOn);
  const lastMonthStart = getMonthStart(today, -1);
  const year = Number(getYear(today));
  return [
    { label: 'This week', from: weekStart, to: addCalendarDays(weekStart, 6) },
    {
      label: 'Last week',
      from: addCalendarDays(weekStart, -7),
      to: addCalendarDays(weekStart, -1),
    },
    { label: 'This month', from: getMonthStart(today), to: getMonthEnd(today) },
    { label: 'Last month', from: lastMonthStart, to: getMonthEnd(lastMonthStart) },
    { label: 'This year', from: `${year}-01-01`, to: `${year}-12-31` },
    { label: 'Last year', from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ];
}

/** Returns "2026" or "December 2026" for a whole year or month, and otherwise "Jan 4 – Jan 10". */
export function formatPeriod({ from, to }: Period, today: CalendarDate): string {
  const year = getYear(from);
  if (from === to) return formatShortDate(from, today);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return year;
  if (from === getMonthStart(from) && to === getMonthEnd(from))
    return formatDate(from, 'monthYear');

  const isOneYear = year === getYear(to);
  const isCurrentYear = isOneYear && year === getYear(today);
  const startText = formatDate(from, isOneYear ? 'monthDay' : 'monthDayYear');
  return `${startText} – ${formatDate(to, isCurrentYear ? 'monthDay' : 'monthDayYear')}`;
}

export function formatPeriodLength(period: Period): string {
  return formatCount(countPeriodDays(period), 'day');
}
