import { getCalendarDate } from '@dayleaf/core';
import { listScheduledRoutines, listUpcomingAlarmItems } from '@/repositories/alarms';
import type { Database } from '@/repositories/database';
import type {
  Alarm,
  AlarmPermissions,
  AlarmScheduler,
  SystemAlarms,
} from '@/services/platform/alarms';
import { MAX_SCHEDULED_ALARMS, planAlarms, type AlarmSources } from './planAlarms';
import { findOutstandingItem, getLatestTarget } from './rungAlarms';
import { listSnoozedItems } from './snoozes';

interface AccountStore extends Pick<AlarmSources, 'account'> {
  database: Database;
}

interface ReconcileRequest {
  accountStores: AccountStore[];
  timeZone: string;
  /** Also schedules the alarms that the OS claims to hold. */
  reschedulesAll?: boolean;
}

type SystemState = SystemAlarms & AlarmPermissions;

interface AlarmReconciler {
  /** Makes the OS hold exactly the planned alarms. Calls must not overlap. */
  reconcileAlarms(request: ReconcileRequest): Promise<{ needsPermission: boolean }>;
  /** Makes the next run read the OS again. Until then, unchanged data costs no native call. */
  invalidateSystemState(): void;
}

async function loadAlarmSources(
  { account, database }: AccountStore,
  now: Date,
  timeZone: string,
): Promise<AlarmSources> {
  const [items, routines, snoozedItems] = await Promise.all([
    listUpcomingAlarmItems(database, now, MAX_SCHEDULED_ALARMS),
    listScheduledRoutines(database, getCalendarDate(now, timeZone), { requiresAlarm: true }),
    listSnoozedItems(database, now),
  ]);
  return { account, items, routines, snoozedItems };
}

async function filterOutstandingAlarms(
  rungAlarms: Alarm[],
  { accountStores, timeZone }: ReconcileRequest,
): Promise<Alarm[]> {
  const now = new Date();
  const outstandingAlarms: Alarm[] = [];
  for (const alarm of rungAlarms) {
    const store = accountStores.find(({ account }) => account.id === alarm.accountId);
    const target = getLatestTarget(alarm, now, timeZone);
    if (store && (await findOutstandingItem(store.database, target, now)))
      outstandingAlarms.push(alarm);
  }
  return outstandingAlarms;
}

function subtractAlarms(alarms: Alarm[], excludedAlarms: Alarm[]): Alarm[] {
  const excludedIds = new Set(excludedAlarms.map((alarm) => alarm.id));
  return alarms.filter((alarm) => !excludedIds.has(alarm.id));
}

/** Applies the difference between `systemAlarms` and the plan, and returns what the OS then holds. */
async function applyPlan(
  scheduler: AlarmScheduler,
  systemAlarms: SystemAlarms,
  plannedAlarms: Alarm[],
  request: ReconcileRequest,
): Promise<SystemAlarms> {
  // An alarm whose time has just passed is no longer planned, but the OS may not have rung it yet.
  const unplannedAlarms = subtractAlarms(systemAlarms.scheduledAlarms, plannedAlarms);
  const dueAlarms = await filterOutstandingAlarms(
    unplannedAlarms.filter((alarm) => !alarm.repeatIntervalDays && alarm.fireAtMs <= Date.now()),
    request,
  );
  const cancelledIds = subtractAlarms(unplannedAlarms, dueAlarms).map((alarm) => alarm.id);
  if (cancelledIds.length > 0) await scheduler.cancelAlarms(cancelledIds);

  const displayedAlarms = await filterOutstandingAlarms(systemAlarms.displayedAlarms, request);
  const dismissedIds = subtractAlarms(systemAlarms.displayedAlarms, displayedAlarms).map(
    (alarm) => alarm.id,
  );
  if (dismissedIds.length > 0) await scheduler.dismissAlarms(dismissedIds);

  const heldAlarms = request.reschedulesAll ? [] : systemAlarms.scheduledAlarms;
  for (const alarm of subtractAlarms(plannedAlarms, heldAlarms))
    await scheduler.scheduleAlarm(alarm);
  return { scheduledAlarms: [...dueAlarms, ...plannedAlarms], displayedAlarms };
}

export function createAlarmReconciler(scheduler: AlarmScheduler): AlarmReconciler {
  let cachedState: SystemState | null = null;
  let isCacheStale = false;

  /** Empties the cache, so that a run that fails halfway is followed by a fresh read. */
  async function takeSystemState(): Promise<SystemState> {
    const state = isCacheStale ? null : cachedState;
    cachedState = null;
    isCacheStale = false;
    return state ?? { ...(await scheduler.getPermissions()), ...(await scheduler.listAlarms()) };
  }

  return {
    reconcileAlarms: async (request) => {
      const systemState = await takeSystemState();
      const { canRequest, restrictions } = systemState;
      const { accountStores, timeZone } = request;
      const now = new Date();
      const accountSources = await Promise.all(
        accountStores.map((store) => loadAlarmSources(store, now, timeZone)),
      );
      const alarms = planAlarms(accountSources, { now, timeZone, restrictions });
      // iOS rejects a notification from an app that may not show it.
      const plannedAlarms = restrictions.includes('notifications') ? [] : alarms;
      const systemAlarms = await applyPlan(scheduler, systemState, plannedAlarms, request);
      cachedState = { ...systemState, ...systemAlarms };
      return { needsPermission: canRequest && alarms.length > 0 };
    },
    invalidateSystemState: () => {
      isCacheStale = true;
    },
  };
}
