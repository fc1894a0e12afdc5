import { getCalendarDate } from '@dayleaf/core';
import { dequal } from 'dequal';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import type { WidgetEntry } from '@/services/platform/widgets';
import type { SessionManager, SessionState } from '@/services/session/sessionManager';
import { startRefreshLoop } from '@/services/session/startRefreshLoop';
import type { RetryLoop } from '@/services/sync/createRetryLoop';
import { getDeviceTimeZone } from '@/shared/utils/deviceLocale';
import { createWidgetTimeline } from './createWidgetTimeline';
import {
  createEmptySources,
  loadWidgetSources,
  WidgetNotices,
  type WidgetSources,
} from './widgetSources';

/** Long, because widgets are seen after leaving the app, which refreshes them at once. */
const THROTTLE_MS = 20_000;

/** Keeps the home-screen widgets in step with the active account. */
export function startWidgets(
  { widgets, crashReporter }: PlatformAdapters,
  sessionManager: SessionManager,
  isContentHidden: () => Promise<boolean>,
): RetryLoop {
  let publishedTimeline: WidgetEntry[] = [];

  async function loadSources({ activeSession }: SessionState): Promise<WidgetSources> {
    const timeZone = getDeviceTimeZone();
    const today = getCalendarDate(new Date(), timeZone);
    if (!activeSession) return createEmptySources(today, timeZone, WidgetNotices.signedOut);
    if (await isContentHidden()) return createEmptySources(today, timeZone, WidgetNotices.locked);
    return loadWidgetSources(activeSession.database, today, timeZone);
  }

  async function refreshWidgets(sessionState: SessionState): Promise<void> {
    const timeline = createWidgetTimeline(await loadSources(sessionState));
    // iOS rations the reloads of a widget.
    if (dequal(timeline, publishedTimeline)) return;
    await widgets.publishTimeline(timeline);
    publishedTimeline = timeline;
  }

  const loop = startRefreshLoop({
    sessionManager,
    crashReporter,
    throttleMs: THROTTLE_MS,
    throttlesLocalEdits: true,
    refresh: refreshWidgets,
  });
  widgets.setRefreshListener(loop.runNow);
  return loop;
}
