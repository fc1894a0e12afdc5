import type { CalendarDate } from '@dayleaf/core';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import type { ItemSortOrder } from '@/repositories/itemPages';
import type { ItemListEntry } from '@/repositories/items';
import { QueryView, type QueryState } from '@/shared/components/QueryView';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { getGroupLabel } from '../utils/groupLabels';
import { ItemRow } from './ItemRow';

/** A row is costly to mount, so the list renders less beyond its edges than FlashList's 250 points. */
const DRAW_DISTANCE = 120;

interface ItemListProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'contentContainerStyle' | 'keyboardDismissMode'
> {
  query: QueryState<ItemListEntry[]> & { loadNextPage?(): void };
  emptyState: ReactElement;
  /** The day that the list is about. Rows due on it show only their time. */
  listDate?: CalendarDate;
  /** The order of the entries. When given, rows are grouped under headings such as "Overdue". */
  sortOrder?: ItemSortOrder;
  header?: ReactElement;
  footer?: ReactElement;
}

export function ItemList({
  query,
  emptyState,
  listDate,
  sortOrder,
  header,
  footer,
  ...scrollProps
}: ItemListProps): ReactElement {
  const { today, timeZone } = useToday();

  function getHeading(entry: ItemListEntry | undefined): string | null {
    return entry && sortOrder ? getGroupLabel(entry.item, sortOrder, today, timeZone) : null;
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<ItemListEntry>): ReactElement {
    const heading = getHeading(entry);
    const startsGroup = heading !== null && heading !== getHeading(query.data?.[index - 1]);
    return (
      <>
        {startsGroup && <SectionLabel label={heading} />}
        <ItemRow entry={entry} listDate={listDate} />
      </>
    );
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ item }) => item.id}
      renderItem={renderEntry}
      drawDistance={DRAW_DISTANCE}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: Spacing.xxl } });
