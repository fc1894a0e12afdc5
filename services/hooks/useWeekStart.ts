import { getDeviceWeekStart } from '@/shared/utils/deviceLocale';
import { usePreference } from './usePreference';

export const WEEK_START_KEY = 'weekStartsOn';

/** Returns the first day of the week, 0 for Sunday: the user's choice, or else the locale's. */
export function useWeekStart(): number {
  return usePreference<number | null>(WEEK_START_KEY, null).value ?? getDeviceWeekStart();
}
