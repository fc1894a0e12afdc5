// Runs Notifee's real JavaScript, validators included, above mocks of the native modules.
import { NativeModules, Platform } from 'react-native';
import { iosAlarmClock } from '@/modules/alarm-clock';
import { createNativeAlarmScheduler } from '../alarms';
import { AlarmType, EventType, notifee, RepeatFrequency } from '../notifee';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = new Proxy(
    { ANDROID_API_LEVEL: 35 },
    { get: (methods, name) => (methods[name] ??= jest.fn(async () => null)) },
  );
  return jest.requireActual('@notifee/react-native');
});
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@/modules/alarm-clock', () => ({
  ALARM_SOUND_FILE_NAME: 'alarm.wav',
  CLOCK_TASK_NAME: 'ClockTask',
  androidAlarmClock: { createAlarmChannel: jest.fn() },
  iosAlarmClock: {
    getAuthorization: jest.fn(),
    scheduleAlarm: jest.fn(),
    cancelAlarmsExcept: jest.fn(),
  },
}));

const nativeNotifee = NativeModules.NotifeeApiModule;
const scheduler = createNativeAlarmScheduler();
const ALARM = {
  id: 'alarm-1',
  accountId: 'account-1',
  itemId: 'item-1',
  itemType: 'routine',
  title: 'Run <5 km',
  body: 'Routine',
  fireAtMs: Date.now() + 3_600_000,
  repeatIntervalDays: 7,
  occurrence: null,
};

function setSystemSettings({ alarm = 1, criticalAlert = 0, alarmKit = 'unsupported' } = {}) {
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: { alarm },
    ios: { sound: 1, criticalAlert },
  });
  iosAlarmClock.getAuthorization.mockResolvedValue(alarmKit);
}

async function scheduleAlarm(settings) {
  setSystemSettings(settings);
  await scheduler.scheduleAlarm(ALARM);
  const [notification, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

it('creates a repeating trigger for a weekly alarm', async () => {
  const { trigger } = await scheduleAlarm();

  expect(trigger).toMatchObject({
    timestamp: ALARM.fireAtMs,
    repeatFrequency: RepeatFrequency.WEEKLY,
  });
});

it('reads a scheduled alarm back from its notification', async () => {
  nativeNotifee.getTriggerNotifications.mockResolvedValue([await scheduleAlarm()]);
  nativeNotifee.getDisplayedNotifications.mockResolvedValue([]);

  expect((await scheduler.listAlarms()).scheduledAlarms).toEqual([ALARM]);
});

it('passes on a Snooze press that arrives in the background', async () => {
  const { notification } = await scheduleAlarm();
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const listener = jest.fn();
  scheduler.setEventListener(listener);
  const [emitEvent] = onBackgroundEvent.mock.lastCall;

  await emitEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: 'snooze' } },
  });

  expect(listener).toHaveBeenCalledWith({ type: 'snooze', alarm: ALARM });
});

if (Platform.OS === 'android') {
  it.each([
    ['an alarm-clock trigger', 1, AlarmType.SET_ALARM_CLOCK],
    [
      'an inexact trigger without the exact alarm permission',
      0,
      AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    ],
  ])('uses %s', async (_trigger, alarm, expectedType) => {
    const { trigger } = await scheduleAlarm({ alarm });

    expect(trigger.alarmManager.type).toBe(expectedType);
  });

  it('escapes a title that Android would parse as HTML', async () => {
    const { notification } = await scheduleAlarm();

    expect(notification.title).toBe('Run &lt;5 km');
  });

  it('reports a channel whose sound the user removed', async () => {
    setSystemSettings();
    nativeNotifee.getChannel.mockResolvedValue({ importance: 4, blocked: false });

    expect((await scheduler.getPermissions()).restrictions).toEqual(['sound']);
  });
} else {
  it('leaves the notification silent when AlarmKit rings', async () => {
    const { notification } = await scheduleAlarm({ alarmKit: 'authorized' });

    expect(notification.ios.sound).toBeUndefined();
  });

  it('gives the notification a sound when AlarmKit refuses the alarm', async () => {
    iosAlarmClock.scheduleAlarm.mockRejectedValueOnce(new Error('maximumLimitReached'));

    const { notification } = await scheduleAlarm({ alarmKit: 'authorized' });

    expect(notification.ios).toMatchObject({
      sound: 'alarm.wav',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('uses a critical alert where it is allowed and AlarmKit is unsupported', async () => {
    const { notification } = await scheduleAlarm({ criticalAlert: 1 });

    expect(notification.ios).toMatchObject({ critical: true, interruptionLevel: 'critical' });
  });

  it('reports silent mode without AlarmKit and critical alerts', async () => {
    setSystemSettings();

    expect((await scheduler.getPermissions()).restrictions).toEqual(['silentMode']);
  });

  it('cancels the AlarmKit alarm with its notification', async () => {
    nativeNotifee.getTriggerNotificationIds.mockResolvedValue(['alarm-1', 'alarm-2']);

    await scheduler.cancelAlarms(['alarm-1']);

    expect(iosAlarmClock.cancelAlarmsExcept).toHaveBeenLastCalledWith(['alarm-2']);
  });
}
