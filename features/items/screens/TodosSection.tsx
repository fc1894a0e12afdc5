import { useState, type ReactElement } from 'react';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { loadTodoPage, type ItemSortOrder } from '@/repositories/itemPages';
import { ITEM_LIST_TOPICS } from '@/repositories/items';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import { usePreference } from '@/services/hooks/usePreference';
import type { ItemStatus } from '@/shared/api/generated';
import { IconButton } from '@/shared/components/IconButton';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { useToday } from '@/shared/hooks/useToday';
import { ItemList } from '../components/ItemList';
import { ItemsEmptyState } from '../components/ItemsEmptyState';
import { StatusTabs } from '../components/StatusTabs';
import { useItemCountLabel } from '../hooks/useItemCountLabel';
import { DEFAULT_SORT_ORDERS } from '../utils/sortOrders';

const SORT_OPTIONS: Option<ItemSortOrder>[] = [
  { value: 'closedAt', label: 'Recently closed', icon: 'check' },
  { value: 'dueAt', label: 'Due date', icon: 'calendar' },
  { value: 'priority', label: 'Priority', icon: 'flag' },
  { value: 'title', label: 'Title', icon: 'type' },
  { value: 'updatedAt', label: 'Recently edited', icon: 'edit-2' },
];

export function TodosSection(): ReactElement {
  const { timeZone } = useToday();
  const [status, setStatus] = useState<ItemStatus>('open');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { value: sortOrder, setValue: setSortOrder } = usePreference(
    `todoSortOrder:${status}`,
    DEFAULT_SORT_ORDERS[status],
  );
  const countLabel = useItemCountLabel('todo', status);
  const query = usePagedLocalQuery({
    queryKey: ['todos', status, sortOrder, timeZone],
    topics: ITEM_LIST_TOPICS,
    load: (database, page) => loadTodoPage(database, { status, sortOrder, timeZone }, page),
  });

  return (
    <>
      <SectionHeader
        label={countLabel}
        actions={
          <IconButton icon="sliders" label="Sort" onPress={() => setIsSortSheetOpen(true)} />
        }
      />
      <StatusTabs selectedStatus={status} onSelect={setStatus} />
      <ItemList
        key={`${status}:${sortOrder}`}
        query={query}
        sortOrder={sortOrder}
        emptyState={
          <ItemsEmptyState
            type="todo"
            status={status}
            openMessage="Write it the way you'd say it, like “Renew passport by Friday”."
            onAdd={() => openQuickCapture({ type: 'todo' })}
            onShowOpen={() => setStatus('open')}
          />
        }
      />
      <OptionSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title="Sort by"
        options={SORT_OPTIONS.filter(
          ({ value }) => value !== 'closedAt' || DEFAULT_SORT_ORDERS[status] === 'closedAt',
        )}
        selectedValue={sortOrder}
        onSelect={setSortOrder}
      />
    </>
  );
}
