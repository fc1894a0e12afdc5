import { addCalendarDays, toInstant } from '@dayleaf/core';
import type { WidgetEntry } from '@/services/platform/widgets';
import { createCalendarContent } from './calendarContent';
import { createTodayContent } from './todayContent';
import { TIMELINE_DAY_COUNT, WidgetNotices, type WidgetSources } from './widgetSources';

/** It stays up indefinitely, so it shows no date. */
const EXPIRED_CONTENT: Pick<WidgetEntry, 'today' | 'calendar'> = {
  today: {
    weekday: 'Dayleaf',
    dateLabel: 'Today',
    rows: [],
    totalCount: 0,
    message: WidgetNotices.expired,
  },
  calendar: { title: 'Dayleaf', weekdayLabels: [], weeks: [], message: WidgetNotices.expired },
};

/** Returns an entry for each local midnight from today's on, so that widgets roll over by themselves. */
export function createWidgetTimeline(sources: WidgetSources): WidgetEntry[] {
  const quickAdd = { isSignedIn: sources.notice !== WidgetNotices.signedOut };
  return Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, dayIndex) => {
    const date = addCalendarDays(sources.today, dayIndex);
    const startsAtMs = toInstant(date, '00:00', sources.timeZone).getTime();
    if (dayIndex === TIMELINE_DAY_COUNT) return { startsAtMs, quickAdd, ...EXPIRED_CONTENT };
    return {
      startsAtMs,
      quickAdd,
      today: createTodayContent(sources, date),
      calendar: createCalendarContent(sources, date),
    };
  });
}
