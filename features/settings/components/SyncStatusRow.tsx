import { formatCount, getCalendarDate, getWallClockTime } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { useSyncSummary } from '@/services/hooks/useSyncSummary';
import { useAccountSession } from '@/services/session/SessionContext';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate, formatTime } from '@/shared/utils/formatDate';

export function SyncStatusRow(): ReactElement {
  const { syncLoop, uploadLoop } = useAccountSession();
  const { isRunning, lastError } = useStore(syncLoop.statusStore);
  const { pendingCount = 0, syncState } = useSyncSummary() ?? {};
  const isOffline = useIsOffline();
  const { today, timeZone } = useToday();

  function getStatus(): { icon: IconName; title: string } {
    if (isOffline) return { icon: 'cloud-off', title: "You're offline" };
    if (lastError) return { icon: 'alert-circle', title: "Couldn't sync. Trying again soon" };
    return isRunning || pendingCount > 0
      ? { icon: 'refresh-cw', title: 'Syncing…' }
      : { icon: 'cloud', title: 'Up to date' };
  }

  function getDetail(): string {
    if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} waiting on this phone`;
    if (!syncState) return 'Not synced yet';
    const date = formatRelativeDate(getCalendarDate(syncState.serverTimestamp, timeZone), today);
    return `Last synced: ${date}, ${formatTime(getWallClockTime(syncState.serverTimestamp, timeZone))}`;
  }

  function syncNow(): void {
    syncLoop.requestRun();
    uploadLoop.requestRun();
  }

  return (
    <ListRow
      {...getStatus()}
      subtitle={getDetail()}
      value="Sync now"
      valueColor="accent"
      onPress={syncNow}
    />
  );
}
