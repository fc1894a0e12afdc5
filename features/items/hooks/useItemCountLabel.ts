import { formatCount } from '@dayleaf/core';
import { countItems } from '@/repositories/itemPages';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemStatus, ItemType } from '@/shared/api/generated';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';

const STATUS_SUFFIXES: Record<ItemStatus, string> = {
  open: '',
  done: ' completed',
  letGo: ' let go',
  archived: ' archived',
};

/** Returns a section's header label, such as "18 to-dos completed". It is empty while loading. */
export function useItemCountLabel(type: ItemType, status: ItemStatus): string {
  const { data: itemCount } = useLocalQuery({
    queryKey: ['itemCount', type, status],
    topics: ['item'],
    load: (database) => countItems(database, type, status),
  });
  if (itemCount === undefined) return '';
  return (
    formatCount(itemCount, ITEM_TYPE_APPEARANCE[type].label.toLowerCase()) + STATUS_SUFFIXES[status]
  );
}
