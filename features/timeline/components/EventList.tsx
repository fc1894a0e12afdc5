import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoViewer } from '@/features/photos/hooks/usePhotoViewer';
import type { PagedQueryState } from '@/services/hooks/useLocalQuery';
import { QueryView } from '@/shared/components/QueryView';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Spacing } from '@/shared/constants/layout';
import { formatDate } from '@/shared/utils/formatDate';
import type { TimelineEntry } from '../utils/timelineEntries';
import { EventRow } from './EventRow';

const VIEWABILITY_CONFIG = { minimumViewTime: 50 };

interface EventListProps {
  query: PagedQueryState<TimelineEntry>;
  header: ReactElement | null;
  emptyState: ReactElement;
  onChangeTopIndex(index: number): void;
  onOpenEvent(eventId: string): void;
}

export function formatEntryMonth({ date }: TimelineEntry): string {
  return date === null ? 'No date' : formatDate(date, 'monthYear');
}

export function EventList({
  query,
  header,
  emptyState,
  onChangeTopIndex,
  onOpenEvent,
}: EventListProps): ReactElement {
  const { openPhotoViewer, photoViewer } = usePhotoViewer();

  function renderEntry({ item: entry, index }: ListRenderItemInfo<TimelineEntry>): ReactElement {
    const previousEntry = query.data?.[index - 1];
    const month = formatEntryMonth(entry);
    return (
      <>
        {/* The screen's header names the first month. */}
        {previousEntry && month !== formatEntryMonth(previousEntry) && (
          <SectionLabel label={month} />
        )}
        <EventRow
          entry={entry}
          startsDay={entry.date !== previousEntry?.date}
          onOpenEvent={onOpenEvent}
          onOpenPhoto={openPhotoViewer}
        />
      </>
    );
  }

  return (
    <>
      <FlashList
        data={query.data}
        keyExtractor={({ event }) => event.id}
        getItemType={({ event }) => (event.photos.length > 0 ? 'photos' : 'text')}
        renderItem={renderEntry}
        onEndReached={query.loadNextPage}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          onChangeTopIndex(viewableItems[0]?.index ?? 0)
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
        contentContainerStyle={styles.content}
      />
      {photoViewer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: Spacing.sm, paddingBottom: Spacing.xxl },
});
