import {
  deriveId,
  getCalendarDate,
  getDueDate,
  getDueTime,
  MILLISECONDS_PER_DAY,
  toInstant,
} from '@dayleaf/core';
import type { ScheduledItem, ScheduledRoutine } from '@/repositories/alarms';
import type { Alarm, AlarmRestriction } from '@/services/platform/alarms';
import type { Account } from '@/shared/api/generated';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { formatRelativeDate, formatTime } from '@/shared/utils/formatDate';
import { listRoutineTriggers } from './routineTriggers';
import type { SnoozedItem } from './snoozes';

/** Below the 64 pending notifications that iOS keeps for an app. */
export const MAX_SCHEDULED_ALARMS = 50;

export interface AlarmSources {
  account: Pick<Account, 'id' | 'email'>;
  items: ScheduledItem[];
  routines: ScheduledRoutine[];
  snoozedItems: SnoozedItem[];
}

interface PlanContext {
  now: Date;
  timeZone: string;
  /** They decide how the OS delivers an alarm, so a change reschedules every alarm. */
  restrictions: AlarmRestriction[];
}

interface Trigger extends Pick<Alarm, 'fireAtMs' | 'repeatIntervalDays' | 'occurrence'> {
  account: AlarmSources['account'];
  item: ScheduledItem;
}

function listTriggers(sources: AlarmSources, { now, timeZone }: PlanContext): Trigger[] {
  const { account, items, routines, snoozedItems } = sources;
  const oneTimeFields = { account, repeatIntervalDays: null, occurrence: null };
  return [
    ...items.flatMap((item) =>
      item.alarmAt ? [{ ...oneTimeFields, item, fireAtMs: Date.parse(item.alarmAt) }] : [],
    ),
    ...snoozedItems.map((snoozedItem) => ({ ...oneTimeFields, ...snoozedItem })),
    ...listRoutineTriggers(routines, now, timeZone, MAX_SCHEDULED_ALARMS).map(
      ({ routine, date, time, repeatIntervalDays }) => ({
        account,
        item: routine,
        fireAtMs: toInstant(date, time, timeZone).getTime(),
        repeatIntervalDays,
        occurrence: { date, time },
      }),
    ),
  ];
}

/** Returns such parts as "To-do", "Tomorrow" and "5:00 PM", worded for the day on which it rings. */
function describeTrigger({ item, occurrence, fireAtMs }: Trigger, timeZone: string): string[] {
  const parts = [ITEM_TYPE_APPEARANCE[item.type].label];
  const dueDate = occurrence ? null : getDueDate(item, timeZone);
  if (dueDate)
    parts.push(formatRelativeDate(dueDate, getCalendarDate(new Date(fireAtMs), timeZone)));
  const time = occurrence?.time ?? getDueTime(item, timeZone);
  if (time) parts.push(formatTime(time));
  return parts;
}

function createAlarm(trigger: Trigger, context: PlanContext, namesAccount: boolean): Alarm {
  const { account, item, fireAtMs, repeatIntervalDays, occurrence } = trigger;
  const { timeZone, restrictions } = context;
  const body = describeTrigger(trigger, timeZone)
    .concat(namesAccount ? account.email : [])
    .join(' · ');
  // A repeating alarm keeps its id from one ring to the next, until a UTC offset change shifts it.
  const phaseMs = repeatIntervalDays
    ? fireAtMs % (repeatIntervalDays * MILLISECONDS_PER_DAY)
    : fireAtMs;
  const identity = [item.id, item.title, body, phaseMs, repeatIntervalDays, timeZone, restrictions];
  return {
    id: deriveId(account.id, JSON.stringify(identity)),
    accountId: account.id,
    itemId: item.id,
    itemType: item.type,
    title: item.title,
    body,
    fireAtMs,
    repeatIntervalDays,
    occurrence,
  };
}

/** Returns the alarms that the OS should hold: the nearest of all accounts, earliest first. */
export function planAlarms(accountSources: AlarmSources[], context: PlanContext): Alarm[] {
  return accountSources
    .flatMap((sources) => listTriggers(sources, context))
    .filter((trigger) => trigger.fireAtMs > context.now.getTime())
    .sort((left, right) => left.fireAtMs - right.fireAtMs)
    .slice(0, MAX_SCHEDULED_ALARMS)
    .map((trigger) => createAlarm(trigger, context, accountSources.length > 1));
}
