import { useState, type ReactElement } from 'react';
import { AlarmPermissionBanner } from '@/features/alarms/components/AlarmPermissionBanner';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { loadItemPage } from '@/repositories/itemPages';
import { ITEM_LIST_TOPICS } from '@/repositories/items';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemStatus } from '@/shared/api/generated';
import { IconButton } from '@/shared/components/IconButton';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { useToday } from '@/shared/hooks/useToday';
import { ItemList } from '../components/ItemList';
import { ItemsEmptyState } from '../components/ItemsEmptyState';
import { StatusTabs } from '../components/StatusTabs';
import { useItemCountLabel } from '../hooks/useItemCountLabel';
import { DEFAULT_SORT_ORDERS } from '../utils/sortOrders';

function addReminder(): void {
  openQuickCapture({ type: 'reminder' });
}

export function RemindersSection(): ReactElement {
  const { timeZone } = useToday();
  const [status, setStatus] = useState<ItemStatus>('open');
  const sortOrder = DEFAULT_SORT_ORDERS[status];
  const countLabel = useItemCountLabel('reminder', status);
  const query = usePagedLocalQuery({
    queryKey: ['reminders', status, timeZone],
    topics: ITEM_LIST_TOPICS,
    load: (database, page) =>
      loadItemPage(database, { type: 'reminder', status, sortOrder, timeZone }, page),
  });
  const hasAlarms = status === 'open' && query.data?.some(({ item }) => item.alarmAt !== null);

  return (
    <>
      <SectionHeader
        label={countLabel}
        actions={<IconButton icon="plus" label="New reminder" onPress={addReminder} />}
      />
      <StatusTabs selectedStatus={status} onSelect={setStatus} />
      <ItemList
        key={status}
        query={query}
        sortOrder={sortOrder}
        header={hasAlarms ? <AlarmPermissionBanner /> : undefined}
        emptyState={
          <ItemsEmptyState
            type="reminder"
            status={status}
            openMessage="Give one a time, like “Call landlord at 5pm”, and it rings."
            onAdd={addReminder}
            onShowOpen={() => setStatus('open')}
          />
        }
      />
    </>
  );
}
