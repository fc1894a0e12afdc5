import { getMonthStart, type CalendarDate } from '@dayleaf/core';
import { loadAgenda, loadCalendarMonth, type CalendarDay } from '@/repositories/calendar';
import { ITEM_LIST_TOPICS, type ItemListEntry } from '@/repositories/items';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { QueryState } from '@/shared/components/QueryView';
import { useToday } from '@/shared/hooks/useToday';

interface Calendar {
  /** Empty while the month loads. */
  daysByDate: Record<CalendarDate, CalendarDay>;
  /** Its `refetch` also reloads the month, which has no Retry button of its own. */
  agendaQuery: QueryState<ItemListEntry[]>;
}

/** Loads the agenda of `date` and the month that contains it. */
export function useCalendar(date: CalendarDate): Calendar {
  const { timeZone } = useToday();
  const month = getMonthStart(date);
  const monthQuery = useLocalQuery({
    queryKey: ['calendarMonth', month, timeZone],
    topics: ['item', 'routineLog', 'dayClose'],
    load: (database) => loadCalendarMonth(database, month, timeZone),
  });
  const { data, isError, refetch } = useLocalQuery({
    queryKey: ['agenda', date, timeZone],
    topics: [...ITEM_LIST_TOPICS, 'routineLog'],
    keepsPreviousData: true,
    load: (database) => loadAgenda(database, date, timeZone),
  });
  return {
    daysByDate: monthQuery.data ?? {},
    agendaQuery: { data, isError, refetch: () => Promise.all([refetch(), monthQuery.refetch()]) },
  };
}
