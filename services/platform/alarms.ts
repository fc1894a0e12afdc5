import type { CalendarDate, WallClockTime } from '@dayleaf/core';
import type { ItemType } from '@/shared/api/generated';

export interface Alarm {
  /** A UUID derived from everything that the OS is told, so a changed alarm has a new id. */
  id: string;
  accountId: string;
  itemId: string;
  itemType: ItemType;
  title: string;
  body: string;
  /** The first time that it rings. */
  fireAtMs: number;
  /** Null for an alarm that rings once. */
  repeatIntervalDays: 1 | 7 | null;
  /** For a routine, the occurrence that `fireAtMs` belongs to. */
  occurrence: { date: CalendarDate; time: WallClockTime } | null;
}

/** A system setting that keeps alarms from ringing as intended. */
export type AlarmRestriction = 'notifications' | 'exactAlarms' | 'silentMode' | 'sound';

export interface AlarmPermissions {
  /** True until the user has answered the system's prompts. */
  canRequest: boolean;
  restrictions: AlarmRestriction[];
}

export interface SystemAlarms {
  scheduledAlarms: Alarm[];
  /** Alarms that have rung and are still in the notification list. */
  displayedAlarms: Alarm[];
}

export type AlarmEvent =
  | { type: 'open' | 'done' | 'snooze'; alarm: Alarm }
  /** An alarm rang, or the date, the time zone or a notification setting changed. */
  | { type: 'systemChange' };

export interface AlarmScheduler {
  /** True where a force stop drops alarms that `listAlarms` still returns. */
  canLoseAlarms: boolean;
  getPermissions(): Promise<AlarmPermissions>;
  requestPermissions(): Promise<void>;
  openSettings(restriction: AlarmRestriction): Promise<void>;
  listAlarms(): Promise<SystemAlarms>;
  scheduleAlarm(alarm: Alarm): Promise<void>;
  /** Leaves displayed notifications in place. */
  cancelAlarms(alarmIds: string[]): Promise<void>;
  /** Removes displayed notifications, and leaves a repeating alarm scheduled. */
  dismissAlarms(alarmIds: string[]): Promise<void>;
  /** Called once, at bundle load. With the app closed, Android keeps the process until `listener` settles. */
  setEventListener(listener: (event: AlarmEvent) => Promise<void>): void;
}
