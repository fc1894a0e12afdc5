import type { WidgetPublisher } from '../widgets';

export function createNativeWidgetPublisher(): WidgetPublisher {
  return {};
}
