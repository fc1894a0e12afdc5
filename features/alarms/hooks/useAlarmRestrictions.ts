import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AlarmRestriction } from '@/services/platform/alarms';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { showErrorToast } from '@/shared/utils/toast';

interface AlarmRestrictions {
  /** Empty until the user has been asked for permission, which happens when the first alarm is saved. */
  restrictions: AlarmRestriction[];
  openSettings(restriction: AlarmRestriction): void;
}

/** Reads the system's settings on mount and on each return to the foreground. */
export function useAlarmRestrictions(): AlarmRestrictions {
  const { alarms } = usePlatform();
  const { data: permissions, refetch } = useQuery({
    queryKey: ['alarmPermissions'],
    queryFn: () => alarms.getPermissions(),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return {
    restrictions: permissions && !permissions.canRequest ? permissions.restrictions : [],
    openSettings: (restriction) =>
      alarms.openSettings(restriction).then(
        () => refetch(),
        () => showErrorToast("Couldn't open that page. Find Dayleaf in your phone's settings."),
      ),
  };
}
