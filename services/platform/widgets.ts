// Everything that a widget shows, already formatted. iOS stores it in a property list, which cannot hold null.
import type { ColorName } from '@/shared/constants/colors';

export interface WidgetRow {
  title: string;
  /** The time, "Overdue", or empty. */
  detail: string;
  color: ColorName;
  detailColor: ColorName;
  url: string;
}

export interface TodayContent {
  weekday: string;
  dateLabel: string;
  /** The first rows of `totalCount`. */
  rows: WidgetRow[];
  totalCount: number;
  /** Shown when there are no rows. */
  message: string;
}

export interface CalendarCell {
  /** Empty outside the month. */
  label: string;
  isToday: boolean;
  markColors: ColorName[];
}

export interface CalendarContent {
  title: string;
  weekdayLabels: string[];
  weeks: CalendarCell[][];
  /** Why no day is marked, or empty. */
  message: string;
}

export interface QuickAddContent {
  isSignedIn: boolean;
}

export interface WidgetEntry {
  /** The entry applies from this time until that of the next. */
  startsAtMs: number;
  today: TodayContent;
  calendar: CalendarContent;
  quickAdd: QuickAddContent;
}

export interface WidgetPublisher {
  publishTimeline(entries: WidgetEntry[]): Promise<void>;
  /** Called once, at bundle load. `listener` settles when the published timeline is current. */
  setRefreshListener(listener: () => Promise<void>): void;
}
