import type { WidgetPublisher } from '@/services/platform/widgets';

/** A browser has no home screen. */
export function createStandInWidgetPublisher(): WidgetPublisher {
  return { publishTimeline: async () => undefined, setRefreshListener: () => undefined };
}
