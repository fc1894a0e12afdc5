import {
  addCalendarDays,
  getCalendarDate,
  getDueDate,
  getWallClockTime,
  toInstant,
  toUtcMidnight,
  type CalendarDate,
  type WallClockTime,
} from '@dayleaf/core';
import type { ItemValues } from '@/repositories/itemDrafts';
import { formatDateAndTime, formatTime } from '@/shared/utils/formatDate';
import { MORNING_TIME } from './defaultTime';

const EVENING_TIME = '18:00';
const MILLISECONDS_PER_MINUTE = 60_000;
const LEAD_TIMES = [
  { label: 'On time', minuteCount: 0 },
  { label: '10 minutes before', minuteCount: 10 },
  { label: '30 minutes before', minuteCount: 30 },
  { label: '1 hour before', minuteCount: 60 },
  { label: '1 day before', minuteCount: 24 * 60 },
];

interface AlarmPreset {
  label: string;
  alarmAt: string;
}

/** Returns the alarms that fit the due date of `values`: timed, all-day or absent. */
export function listAlarmPresets(
  values: ItemValues,
  today: CalendarDate,
  timeZone: string,
): AlarmPreset[] {
  const { type, dueAt, allDay, alarmAt, routineRule } = values;
  if (type === 'routine') {
    // Any `alarmAt` makes a routine ring at the time of its rule.
    const label = `Each time, at ${formatTime(routineRule?.time ?? MORNING_TIME)}`;
    return [{ label, alarmAt: alarmAt ?? toUtcMidnight(today).toISOString() }];
  }
  if (dueAt !== null && !allDay) {
    return LEAD_TIMES.map(({ label, minuteCount }) => ({
      label,
      alarmAt: new Date(Date.parse(dueAt) - minuteCount * MILLISECONDS_PER_MINUTE).toISOString(),
    }));
  }

  const createPreset = (
    dayLabel: string,
    date: CalendarDate,
    time: WallClockTime,
  ): AlarmPreset => ({
    label: `${dayLabel} at ${formatTime(time)}`,
    alarmAt: toInstant(date, time, timeZone).toISOString(),
  });
  const dueDate = getDueDate(values, timeZone);
  return dueDate === null
    ? [
        createPreset('Today', today, EVENING_TIME),
        createPreset('Tomorrow', addCalendarDays(today, 1), MORNING_TIME),
      ]
    : [
        createPreset('On the day', dueDate, MORNING_TIME),
        createPreset('On the day', dueDate, EVENING_TIME),
        createPreset('The day before', addCalendarDays(dueDate, -1), EVENING_TIME),
      ];
}

/** Returns the label of the matching preset, or else the alarm's date and time. */
export function formatAlarm(
  values: ItemValues,
  today: CalendarDate,
  timeZone: string,
): string | null {
  const { alarmAt } = values;
  if (alarmAt === null) return null;
  const preset = listAlarmPresets(values, today, timeZone).find(
    (candidate) => candidate.alarmAt === alarmAt,
  );
  return (
    preset?.label ??
    formatDateAndTime(
      getCalendarDate(alarmAt, timeZone),
      getWallClockTime(alarmAt, timeZone),
      today,
    )
  );
}

export function isAlarmInPast({ type, alarmAt }: Pick<ItemValues, 'type' | 'alarmAt'>): boolean {
  return type !== 'routine' && alarmAt !== null && Date.parse(alarmAt) < Date.now();
}
