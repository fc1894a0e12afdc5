import { APP_ID } from '@dayleaf/core/app-identity';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { AppRegistry } from 'react-native';
import { androidAlarmClock, CLOCK_TASK_NAME } from '@/modules/alarm-clock';
import { Colors } from '@/shared/constants/colors';
import type {
  Alarm,
  AlarmEvent,
  AlarmPermissions,
  AlarmRestriction,
  AlarmScheduler,
} from '../alarms';
import {
  ALARM_ACTIONS,
  createNotification,
  createTrigger,
  listNotificationAlarms,
  parseAlarm,
  setNotificationListener,
} from './alarmNotifications';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
} from './notifee';
import { nativeSecureStorage } from './secureStorage';

/** Android fixes a channel's sound at creation, so another sound needs another id. */
const CHANNEL_ID = 'alarms';
const OPEN_ACTION_ID = 'default';

// Android reports a permission that was never requested as denied.
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

async function getSystemSettings(): Promise<{ canNotify: boolean; canScheduleExactly: boolean }> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    canNotify: authorizationStatus === AuthorizationStatus.AUTHORIZED,
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermissions(): Promise<AlarmPermissions> {
  // Every reconciliation starts here, so the channel exists before the first alarm is scheduled.
  await androidAlarmClock.createAlarmChannel(CHANNEL_ID, 'Alarms');
  const channel = await notifee.getChannel(CHANNEL_ID);
  const { canNotify, canScheduleExactly } = await getSystemSettings();
  if (!canNotify || channel?.blocked) {
    const wasRequested = (await nativeSecureStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return { canRequest: !canNotify && !wasRequested, restrictions: ['notifications'] };
  }

  const restrictions: AlarmRestriction[] = canScheduleExactly ? [] : ['exactAlarms'];
  const importance = channel?.importance ?? AndroidImportance.NONE;
  if (!channel?.soundURI || importance < AndroidImportance.DEFAULT) restrictions.push('sound');
  return { canRequest: false, restrictions };
}

async function requestPermissions(): Promise<void> {
  await notifee.requestPermission();
  await nativeSecureStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
}

async function openSettings(restriction: AlarmRestriction): Promise<void> {
  if (restriction === 'exactAlarms') {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${APP_ID}`,
    });
    return;
  }
  const { canNotify } = await getSystemSettings();
  await startActivityAsync(
    canNotify
      ? ActivityAction.CHANNEL_NOTIFICATION_SETTINGS
      : ActivityAction.APP_NOTIFICATION_SETTINGS,
    {
      extra: {
        'android.provider.extra.APP_PACKAGE': APP_ID,
        'android.provider.extra.CHANNEL_ID': CHANNEL_ID,
      },
    },
  );
}

/** Notifee parses a notification's text as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

async function scheduleAlarm(alarm: Alarm): Promise<void> {
  // Without the permission, Notifee drops an exact alarm and reports no error.
  const { canScheduleExactly } = await getSystemSettings();
  const type = canScheduleExactly ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      ...createNotification(alarm),
      title: escapeHtml(alarm.title),
      body: escapeHtml(alarm.body),
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.ALARM,
        smallIcon: 'dayleaf_notification',
        color: Colors.light.primary,
        loopSound: true,
        lightUpScreen: true,
        showTimestamp: true,
        pressAction: { id: OPEN_ACTION_ID, launchActivity: 'default' },
        actions: ALARM_ACTIONS.map(({ id, title }) => ({ title, pressAction: { id } })),
      },
    },
    { ...createTrigger(alarm), alarmManager: { type } },
  );
}

function setEventListener(listener: (event: AlarmEvent) => Promise<void>): void {
  setNotificationListener(listener);
  AppRegistry.registerHeadlessTask(CLOCK_TASK_NAME, () => () => listener({ type: 'systemChange' }));
  // The event of a tap that launches the app can precede the bundle.
  void notifee.getInitialNotification().then(async (launch) => {
    const alarm = parseAlarm(launch?.notification);
    if (alarm && launch?.pressAction?.id === OPEN_ACTION_ID)
      await listener({ type: 'open', alarm });
  });
}

export const androidAlarmScheduler: AlarmScheduler = {
  canLoseAlarms: true,
  getPermissions,
  requestPermissions,
  openSettings,
  listAlarms: listNotificationAlarms,
  scheduleAlarm,
  cancelAlarms: (alarmIds) => notifee.cancelTriggerNotifications(alarmIds),
  dismissAlarms: (alarmIds) => notifee.cancelDisplayedNotifications(alarmIds),
  setEventListener,
};
