import type { AlarmScheduler } from '@/services/platform/alarms';

export function createStandInAlarmScheduler(): AlarmScheduler {
  return {};
}
