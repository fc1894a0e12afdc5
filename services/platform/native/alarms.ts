import type { AlarmScheduler } from '../alarms';

export function createNativeAlarmScheduler(): AlarmScheduler {
  return {};
}
