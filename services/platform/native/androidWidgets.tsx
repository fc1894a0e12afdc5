'use no memo';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { androidAlarmClock } from '@/modules/alarm-clock';
import { AndroidCalendarWidget } from '@/services/widgets/layouts/AndroidCalendarWidget';
import { AndroidQuickAddWidget } from '@/services/widgets/layouts/AndroidQuickAddWidget';
import { AndroidTodayWidget } from '@/services/widgets/layouts/AndroidTodayWidget';
import { Colors, type ThemeColors } from '@/shared/constants/colors';
import type { WidgetEntry, WidgetPublisher } from '../widgets';

/** The names are those in app.config.ts. */
const WIDGET_NAMES = ['TodayWidget', 'CalendarWidget', 'QuickAddWidget'];

function renderEntry(
  entry: WidgetEntry,
  { widgetName, width, height }: WidgetInfo,
): WidgetRepresentation {
  function renderWithColors(colors: ThemeColors): ReactElement {
    const props = { colors, width, height };
    if (widgetName === 'TodayWidget')
      return <AndroidTodayWidget content={entry.today} {...props} />;
    if (widgetName === 'CalendarWidget')
      return <AndroidCalendarWidget content={entry.calendar} {...props} />;
    return <AndroidQuickAddWidget content={entry.quickAdd} {...props} />;
  }
  return { light: renderWithColors(Colors.light), dark: renderWithColors(Colors.dark) };
}

/** An Android widget is a picture with no timeline, so a headless task publishes again at midnight. */
export function createAndroidWidgetPublisher(): WidgetPublisher {
  let currentEntry: WidgetEntry | undefined;

  return {
    publishTimeline: async ([entry, nextEntry]) => {
      if (!entry || !nextEntry) throw new RangeError('entries must hold today and tomorrow');
      currentEntry = entry;
      await androidAlarmClock.grantWidgetImagesToLauncher();
      for (const widgetName of WIDGET_NAMES)
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderEntry(entry, info) });
      await androidAlarmClock.scheduleClockTask(nextEntry.startsAtMs);
    },
    setRefreshListener: (listener) =>
      registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        await listener();
        await androidAlarmClock.grantWidgetImagesToLauncher();
        if (currentEntry) renderWidget(renderEntry(currentEntry, widgetInfo));
      }),
  };
}
