import type { DeviceSettings } from '@/repositories/companion';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import { getDeviceLocale, getDeviceTimeZone } from '@/shared/utils/deviceLocale';

/** Returns the function that reads the settings at the moment of sending. */
export function useDeviceSettings(): () => DeviceSettings {
  const weekStartsOn = useWeekStart();
  return () => ({
    timeZone: getDeviceTimeZone(),
    locale: getDeviceLocale(),
    referenceTime: new Date().toISOString(),
    weekStartsOn,
  });
}
