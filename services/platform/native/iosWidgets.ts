import { createWidget, type Widget } from 'expo-widgets';
import { IosCalendarWidget } from '@/services/widgets/layouts/IosCalendarWidget';
import { IosQuickAddWidget } from '@/services/widgets/layouts/IosQuickAddWidget';
import { IosTodayWidget } from '@/services/widgets/layouts/IosTodayWidget';
import type { IosWidgetProps } from '@/services/widgets/layouts/iosWidgetProps';
import { AppUrls } from '@/shared/constants/appLinks';
import { WIDGET_THEME } from '@/shared/constants/widgetTheme';
import type { WidgetEntry, WidgetPublisher } from '../widgets';

/** WidgetKit steps through the timeline by itself and never calls the app. */
export function createIosWidgetPublisher(): WidgetPublisher {
  // The names are those in app.config.ts.
  const todayWidget = createWidget('TodayWidget', IosTodayWidget);
  const calendarWidget = createWidget('CalendarWidget', IosCalendarWidget);
  const quickAddWidget = createWidget('QuickAddWidget', IosQuickAddWidget);

  async function publishTimeline(entries: WidgetEntry[]): Promise<void> {
    function updateWidget<Content>(
      widget: Widget<IosWidgetProps<Content>>,
      url: string,
      getContent: (entry: WidgetEntry) => Content,
    ): void {
      widget.updateTimeline(
        entries.map((entry) => ({
          date: new Date(entry.startsAtMs),
          props: { content: getContent(entry), theme: WIDGET_THEME, url },
        })),
      );
    }

    updateWidget(todayWidget, AppUrls.home, (entry) => entry.today);
    updateWidget(calendarWidget, AppUrls.calendar, (entry) => entry.calendar);
    updateWidget(quickAddWidget, AppUrls.quickAdd, (entry) => entry.quickAdd);
  }

  return { publishTimeline, setRefreshListener: () => undefined };
}
