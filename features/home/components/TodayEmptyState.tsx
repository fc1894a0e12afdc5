import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { hasAnyItem } from '@/repositories/items';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { useSyncSummary } from '@/services/hooks/useSyncSummary';
import { useAccountSession } from '@/services/session/SessionContext';
import type { ItemType } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { Skeleton } from '@/shared/components/Skeleton';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';

export function TodayEmptyState({ selectedType }: { selectedType: ItemType | null }): ReactElement {
  const { data: hasItems } = useLocalQuery({
    queryKey: ['hasAnyItem'],
    topics: ['item'],
    load: hasAnyItem,
  });
  const hasSynced = Boolean(useSyncSummary()?.syncState);
  const hasSyncFailed = useStore(
    useAccountSession().syncLoop.statusStore,
    (status) => status.lastError !== null,
  );

  // Until the first pull ends, an empty store does not mean an empty account.
  if (hasItems === undefined || (!hasSynced && !hasSyncFailed)) return <Skeleton />;

  const type = selectedType ?? 'todo';
  const { label, pluralLabel, icon } = ITEM_TYPE_APPEARANCE[type];
  const action = {
    label: `Add a ${label.toLowerCase()}`,
    onPress: () => openQuickCapture({ type }),
  };
  if (selectedType)
    return (
      <EmptyState icon={icon} title={`No ${pluralLabel.toLowerCase()} today`} action={action} />
    );
  return (
    <EmptyState
      icon={hasItems ? 'sun' : icon}
      title={hasItems ? 'Nothing planned for today' : 'Nothing yet: add your first to-do'}
      action={action}
    />
  );
}
