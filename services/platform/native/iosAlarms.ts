// With AlarmKit, an alarm is a pair under one id: AlarmKit rings, and a silent notification carries
// Done, Snooze and the link to the item. Without it, the notification sounds.
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { ALARM_SOUND_FILE_NAME, iosAlarmClock } from '@/modules/alarm-clock';
import { Colors } from '@/shared/constants/colors';
import type { Alarm, AlarmPermissions, AlarmScheduler, SystemAlarms } from '../alarms';
import {
  ALARM_ACTIONS,
  createNotification,
  createTrigger,
  listNotificationAlarms,
  setNotificationListener,
} from './alarmNotifications';
import { AuthorizationStatus, IOSNotificationSetting, notifee, type Notification } from './notifee';

const CATEGORY_ID = 'alarm';

async function getPermissions(): Promise<AlarmPermissions> {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  const alarmKitAuthorization = await iosAlarmClock.getAuthorization();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) {
    const canRequest = authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return { canRequest, restrictions: ['notifications'] };
  }

  const canRequest = alarmKitAuthorization === 'notDetermined';
  if (
    alarmKitAuthorization === 'authorized' ||
    ios.criticalAlert === IOSNotificationSetting.ENABLED
  )
    return { canRequest, restrictions: [] };
  const hasSound = ios.sound === IOSNotificationSetting.ENABLED;
  return { canRequest, restrictions: [hasSound ? 'silentMode' : 'sound'] };
}

async function requestPermissions(): Promise<void> {
  const { authorizationStatus } = await notifee.requestPermission({
    badge: false,
    carPlay: false,
    criticalAlert: Constants.expoConfig?.extra?.hasCriticalAlerts === true,
  });
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED)
    await iosAlarmClock.requestAuthorization();
}

/** Resolves to false when AlarmKit is unavailable or refuses the alarm, as it does at its limit. */
async function scheduleWithAlarmKit(alarm: Alarm): Promise<boolean> {
  if ((await iosAlarmClock.getAuthorization()) !== 'authorized') return false;
  const [result] = await Promise.allSettled([
    iosAlarmClock.scheduleAlarm({
      id: alarm.id,
      title: alarm.title,
      tintColor: Colors.dark.accent,
      fireAtMs: alarm.fireAtMs,
      repeatIntervalDays: alarm.repeatIntervalDays ?? 0,
    }),
  ]);
  return result.status === 'fulfilled';
}

async function getSoundOptions(): Promise<Notification['ios']> {
  const { ios } = await notifee.getNotificationSettings();
  return ios.criticalAlert === IOSNotificationSetting.ENABLED
    ? { sound: ALARM_SOUND_FILE_NAME, critical: true, interruptionLevel: 'critical' }
    : { sound: ALARM_SOUND_FILE_NAME };
}

async function scheduleAlarm(alarm: Alarm): Promise<void> {
  const soundOptions = (await scheduleWithAlarmKit(alarm)) ? {} : await getSoundOptions();
  await notifee.createTriggerNotification(
    {
      ...createNotification(alarm),
      ios: { categoryId: CATEGORY_ID, interruptionLevel: 'timeSensitive', ...soundOptions },
    },
    createTrigger(alarm),
  );
}

/** Also cancels any AlarmKit alarm that has lost its notification, which nothing else could find. */
async function listAlarms(): Promise<SystemAlarms> {
  const systemAlarms = await listNotificationAlarms();
  const alarms = [...systemAlarms.scheduledAlarms, ...systemAlarms.displayedAlarms];
  await iosAlarmClock.cancelAlarmsExcept(alarms.map((alarm) => alarm.id));
  return systemAlarms;
}

async function cancelAlarms(alarmIds: string[]): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await iosAlarmClock.cancelAlarmsExcept(scheduledIds.filter((id) => !alarmIds.includes(id)));
  await notifee.cancelTriggerNotifications(alarmIds);
}

export const iosAlarmScheduler: AlarmScheduler = {
  canLoseAlarms: false,
  getPermissions,
  requestPermissions,
  openSettings: () => openSettings(),
  listAlarms,
  scheduleAlarm,
  cancelAlarms,
  dismissAlarms: (alarmIds) => notifee.cancelDisplayedNotifications(alarmIds),
  setEventListener: (listener) => {
    setNotificationListener(listener);
    void notifee.setNotificationCategories([{ id: CATEGORY_ID, actions: [...ALARM_ACTIONS] }]);
  },
};
