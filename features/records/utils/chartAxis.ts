import { getDayOfMonth, type CalendarDate } from '@dayleaf/core';
import { formatDate } from '@/shared/utils/formatDate';

const MAX_WEEKS_WITH_DAY_TICKS = 13;
const MAX_WEEKS_WITH_MONTH_TICKS = 104;

export interface AxisTick {
  weekIndex: number;
  label: string;
}

function selectEvenly<Value>(values: Value[], maxCount: number): Value[] {
  const step = Math.ceil(values.length / Math.max(1, maxCount));
  // Counting from the end keeps the latest value.
  return values.filter((_, index) => (values.length - 1 - index) % step === 0);
}

/** Labels weeks, months or years, whichever suits the span of `weekStarts`. */
export function listAxisTicks(weekStarts: CalendarDate[], maxTickCount: number): AxisTick[] {
  const weeks = weekStarts.map((date, weekIndex) => ({ date, weekIndex }));
  if (weeks.length <= MAX_WEEKS_WITH_DAY_TICKS)
    return selectEvenly(weeks, maxTickCount).map(({ date, weekIndex }, index, tickWeeks) => {
      const isSameMonth = tickWeeks[index - 1]?.date.slice(0, 7) === date.slice(0, 7);
      const label = isSameMonth ? String(getDayOfMonth(date)) : formatDate(date, 'monthDay');
      return { weekIndex, label };
    });

  const isJanuary = (date: CalendarDate): boolean => date.slice(5, 7) === '01';
  const hasMonthTicks = weeks.length <= MAX_WEEKS_WITH_MONTH_TICKS;
  const firstWeeks = weeks.filter(
    ({ date }) => getDayOfMonth(date) <= 7 && (hasMonthTicks || isJanuary(date)),
  );
  return selectEvenly(firstWeeks, maxTickCount).map(({ date, weekIndex }) => ({
    weekIndex,
    label: isJanuary(date) ? date.slice(0, 4) : formatDate(date, 'monthShort'),
  }));
}
