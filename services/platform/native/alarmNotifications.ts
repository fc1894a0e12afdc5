// What both platforms share: each alarm is a Notifee trigger notification that carries the alarm as data.
import { SNOOZE_MINUTES } from '@/services/alarms/snoozes';
import type { Alarm, AlarmEvent, SystemAlarms } from '../alarms';
import {
  EventType,
  notifee,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
  type TimestampTrigger,
} from './notifee';

export const ALARM_ACTIONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: `Snooze ${SNOOZE_MINUTES} min` },
] as const;

const REPEAT_FREQUENCIES = { 1: RepeatFrequency.DAILY, 7: RepeatFrequency.WEEKLY };

const SYSTEM_CHANGE_EVENT_TYPES = [
  EventType.DELIVERED,
  EventType.DISMISSED,
  EventType.APP_BLOCKED,
  EventType.CHANNEL_BLOCKED,
];

export function createNotification(alarm: Alarm): Notification {
  const { id, title, body } = alarm;
  return { id, title, body, data: { alarm: JSON.stringify(alarm) } };
}

export function createTrigger({ fireAtMs, repeatIntervalDays }: Alarm): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAtMs,
    repeatFrequency: repeatIntervalDays ? REPEAT_FREQUENCIES[repeatIntervalDays] : undefined,
  };
}

export function parseAlarm(notification: Notification | undefined): Alarm | null {
  const alarmJson = notification?.data?.alarm;
  return typeof alarmJson === 'string' ? JSON.parse(alarmJson) : null;
}

function parseAlarms(entries: { notification?: Notification }[]): Alarm[] {
  return entries.flatMap(({ notification }) => parseAlarm(notification) ?? []);
}

export async function listNotificationAlarms(): Promise<SystemAlarms> {
  return {
    scheduledAlarms: parseAlarms(await notifee.getTriggerNotifications()),
    displayedAlarms: parseAlarms(await notifee.getDisplayedNotifications()),
  };
}

function toAlarmEvent({ type, detail }: Event): AlarmEvent | null {
  if (SYSTEM_CHANGE_EVENT_TYPES.includes(type)) return { type: 'systemChange' };
  const alarm = parseAlarm(detail.notification);
  if (!alarm) return null;
  if (type === EventType.PRESS) return { type: 'open', alarm };
  const action = ALARM_ACTIONS.find(({ id }) => id === detail.pressAction?.id);
  return action ? { type: action.id, alarm } : null;
}

export function setNotificationListener(listener: (event: AlarmEvent) => Promise<void>): void {
  async function handleEvent(event: Event): Promise<void> {
    const alarmEvent = toAlarmEvent(event);
    if (alarmEvent) await listener(alarmEvent);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}
