import { getCalendarDate, getWallClockTime, type CalendarDate } from '@dayleaf/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { TimeOfDay } from '@/shared/constants/landscapeColors';
import { getDeviceTimeZone } from '@/shared/utils/deviceLocale';

const CLOCK_INTERVAL_MS = 15_000;

interface Clock {
  today: CalendarDate;
  timeZone: string;
  timeOfDay: TimeOfDay;
}

function getTimeOfDay(time: string): TimeOfDay {
  if (time < '05:00') return 'night';
  if (time < '12:00') return 'morning';
  if (time < '17:00') return 'afternoon';
  return time < '21:00' ? 'evening' : 'night';
}

function readClock(): Clock {
  const now = new Date();
  const timeZone = getDeviceTimeZone();
  return {
    today: getCalendarDate(now, timeZone),
    timeZone,
    timeOfDay: getTimeOfDay(getWallClockTime(now, timeZone)),
  };
}

export const useClockStore = create<Clock>(readClock);

/** Keeps the clock store current. Mounted once, at the root. */
export function useClockUpdates(): void {
  useEffect(() => {
    const updateClock = (): void => useClockStore.setState(readClock());
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateClock);
    updateClock();
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}

/** Renders again at midnight and when the time zone changes. */
export function useToday(): Pick<Clock, 'today' | 'timeZone'> {
  return useClockStore(useShallow(({ today, timeZone }) => ({ today, timeZone })));
}

export function useTimeOfDay(): TimeOfDay {
  return useClockStore((clock) => clock.timeOfDay);
}
