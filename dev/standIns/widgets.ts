import type { WidgetPublisher } from '@/services/platform/widgets';

export function createStandInWidgetPublisher(): WidgetPublisher {
  return {};
}
