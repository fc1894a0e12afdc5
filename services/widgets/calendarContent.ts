import {
  addCalendarDays,
  getDayOfMonth,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  isRoutineScheduled,
  listCalendarDates,
  type CalendarDate,
} from '@dayleaf/core';
import type { CalendarCell, CalendarContent } from '@/services/platform/widgets';
import type { ColorName } from '@/shared/constants/colors';
import { ITEM_TYPE_APPEARANCE, ITEM_TYPES } from '@/shared/constants/itemAppearance';
import { splitIntoChunks } from '@/shared/utils/collections';
import { formatDate } from '@/shared/utils/formatDate';
import type { WidgetSources } from './widgetSources';

const BLANK_CELL: CalendarCell = { label: '', isToday: false, markColors: [] };

/** A day has one mark for each type of item that is still to be done on it. */
function listMarkColors(
  { today, dueCounts, routines }: WidgetSources,
  date: CalendarDate,
): ColorName[] {
  const markedTypes = dueCounts.filter((due) => due.date === date).map((due) => due.type);
  if (date >= today && routines.some((routine) => isRoutineScheduled(routine, date)))
    markedTypes.push('routine');
  return ITEM_TYPES.filter((type) => markedTypes.includes(type)).map(
    (type) => ITEM_TYPE_APPEARANCE[type].color,
  );
}

/** Returns the month of `currentDate`, as it looks on that day. */
export function createCalendarContent(
  sources: WidgetSources,
  currentDate: CalendarDate,
): CalendarContent {
  const monthStart = getMonthStart(currentDate);
  const monthEnd = getMonthEnd(currentDate);
  const dates = listCalendarDates(
    getWeekStart(monthStart, sources.weekStartsOn),
    addCalendarDays(getWeekStart(monthEnd, sources.weekStartsOn), 6),
  );
  const cells = dates.map((date) =>
    date < monthStart || date > monthEnd
      ? BLANK_CELL
      : {
          label: String(getDayOfMonth(date)),
          isToday: date === currentDate,
          markColors: listMarkColors(sources, date),
        },
  );
  const hasMarks = cells.some((cell) => cell.markColors.length > 0);

  return {
    title: formatDate(currentDate, 'monthYear'),
    weekdayLabels: dates.slice(0, 7).map((date) => formatDate(date, 'weekdayNarrow')),
    weeks: splitIntoChunks(cells, 7),
    message: hasMarks ? '' : (sources.notice ?? 'Nothing planned yet'),
  };
}
