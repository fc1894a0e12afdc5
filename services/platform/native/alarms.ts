import { Platform } from 'react-native';
import type { AlarmScheduler } from '../alarms';
import { androidAlarmScheduler } from './androidAlarms';
import { iosAlarmScheduler } from './iosAlarms';

export function createNativeAlarmScheduler(): AlarmScheduler {
  return Platform.OS === 'android' ? androidAlarmScheduler : iosAlarmScheduler;
}
