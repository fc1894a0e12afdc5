import type { ItemSortOrder } from '@/repositories/itemPages';
import type { ItemStatus } from '@/shared/api/generated';

export const DEFAULT_SORT_ORDERS: Record<ItemStatus, ItemSortOrder> = {
  open: 'dueAt',
  done: 'closedAt',
  letGo: 'closedAt',
  archived: 'updatedAt',
};
