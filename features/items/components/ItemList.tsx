import type { CalendarDate } from '@dayleaf/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { ItemListEntry } from '@/repositories/items';
import { QueryView, type QueryState } from '@/shared/components/QueryView';
import { Spacing } from '@/shared/constants/layout';
import { ItemRow } from './ItemRow';

interface ItemListProps {
  query: QueryState<ItemListEntry[]> & { loadNextPage?(): void };
  emptyState: ReactElement;
  /** The day that the list is about. Rows due on it show only their time. */
  listDate?: CalendarDate;
  header?: ReactElement;
  footer?: ReactElement;
}

export function ItemList({
  query,
  emptyState,
  listDate,
  header,
  footer,
}: ItemListProps): ReactElement {
  return (
    <FlashList
      data={query.data}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: entry }) => <ItemRow entry={entry} listDate={listDate} />}
      onEndReached={query.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: Spacing.xxl }}
    />
  );
}
