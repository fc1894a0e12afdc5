import type {
  Alarm,
  AlarmEvent,
  AlarmPermissions,
  AlarmRestriction,
  AlarmScheduler,
} from '@/services/platform/alarms';

declare global {
  /** A browser test sets this before the app loads. */
  var standInAlarmRestrictions: AlarmRestriction[] | undefined;
}

interface StandInAlarmScheduler extends AlarmScheduler {
  permissions: AlarmPermissions;
  scheduledAlarms: Map<string, Alarm>;
  displayedAlarms: Map<string, Alarm>;
  /** Delivers `event` as the OS would. */
  emitEvent(event: AlarmEvent): Promise<void>;
}

/** Keeps alarms in memory and never rings. Its user grants whatever a prompt or a settings page offers. */
export function createStandInAlarmScheduler(): StandInAlarmScheduler {
  const scheduler: StandInAlarmScheduler = {
    permissions: { canRequest: false, restrictions: globalThis.standInAlarmRestrictions ?? [] },
    scheduledAlarms: new Map(),
    displayedAlarms: new Map(),
    emitEvent: async () => undefined,
    canLoseAlarms: false,
    getPermissions: async () => scheduler.permissions,
    requestPermissions: async () => {
      scheduler.permissions = { canRequest: false, restrictions: [] };
    },
    openSettings: async (liftedRestriction) => {
      const restrictions = scheduler.permissions.restrictions.filter(
        (restriction) => restriction !== liftedRestriction,
      );
      scheduler.permissions = { canRequest: false, restrictions };
    },
    listAlarms: async () => ({
      scheduledAlarms: [...scheduler.scheduledAlarms.values()],
      displayedAlarms: [...scheduler.displayedAlarms.values()],
    }),
    scheduleAlarm: async (alarm) => void scheduler.scheduledAlarms.set(alarm.id, alarm),
    cancelAlarms: async (alarmIds) =>
      alarmIds.forEach((alarmId) => scheduler.scheduledAlarms.delete(alarmId)),
    dismissAlarms: async (alarmIds) =>
      alarmIds.forEach((alarmId) => scheduler.displayedAlarms.delete(alarmId)),
    setEventListener: (listener) => {
      scheduler.emitEvent = listener;
    },
  };
  return scheduler;
}
