import { getDueDate, getDueTime } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntities } from '@/repositories/entities';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemSummary } from '@/shared/api/generated';
import { useToday } from '@/shared/hooks/useToday';

export interface CurrentItem {
  item: ItemSummary;
  isDeleted: boolean;
}

async function loadItemSummaries(
  database: Database,
  itemIds: string[],
  timeZone: string,
): Promise<ItemSummary[]> {
  const items = await findEntities(database, 'item', itemIds);
  return items
    .filter((item) => item.deletedAt === null)
    .map(({ id, type, title, status, priority, ...dueFields }) => {
      const [dueDate, dueTime] = [getDueDate(dueFields, timeZone), getDueTime(dueFields, timeZone)];
      return { id, type, title, status, priority, dueDate, dueTime };
    });
}

/** A card holds items as they were when its request ran. Returns the function that brings one of `snapshots` up to date. */
export function useCurrentItems(snapshots: ItemSummary[]): (snapshot: ItemSummary) => CurrentItem {
  const { timeZone } = useToday();
  const itemIds = snapshots.map(({ id }) => id);
  const { data: items } = useLocalQuery({
    queryKey: ['itemSummaries', itemIds, timeZone],
    topics: ['item'],
    load: (database) => loadItemSummaries(database, itemIds, timeZone),
  });
  return (snapshot) => {
    const item = (items ?? snapshots).find(({ id }) => id === snapshot.id);
    return { item: item ?? snapshot, isDeleted: item === undefined };
  };
}
