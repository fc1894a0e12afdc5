import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ArchiveFilter, type ArchiveStatus } from '@/features/items/components/ArchiveFilter';
import { ItemsEmptyState } from '@/features/items/components/ItemsEmptyState';
import { useItemCountLabel } from '@/features/items/hooks/useItemCountLabel';
import { loadItemPage } from '@/repositories/itemPages';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import { IconButton } from '@/shared/components/IconButton';
import { QueryView } from '@/shared/components/QueryView';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { GUTTER, MAX_CONTENT_WIDTH, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { CARD_MARGIN, MemoCard } from '../components/MemoCard';

const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)),
  );
  return Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
}

export function MemosSection(): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useToday();
  const columnCount = useColumnCount();
  const [status, setStatus] = useState<ArchiveStatus>('open');
  const countLabel = useItemCountLabel('memo', status);
  const query = usePagedLocalQuery({
    queryKey: ['memos', status, timeZone],
    topics: ['item'],
    load: (database, page) =>
      loadItemPage(database, { type: 'memo', status, sortOrder: 'updatedAt', timeZone }, page),
  });
  const addMemo = (): void => navigation.navigate('ItemEditor', { type: 'memo' });

  return (
    <>
      <SectionHeader
        label={countLabel}
        actions={<IconButton icon="plus" label="New memo" onPress={addMemo} />}
      />
      <ArchiveFilter selectedStatus={status} onSelect={setStatus} />
      <FlashList
        key={`${status}:${columnCount}`}
        masonry
        numColumns={columnCount}
        data={query.data}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry }) => <MemoCard entry={entry} />}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <ItemsEmptyState
                type="memo"
                status={status}
                openMessage="Keep thoughts, checklists, photos and sketches here."
                onAdd={addMemo}
                onShowOpen={() => setStatus('open')}
              />
            )}
          </QueryView>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - CARD_MARGIN, paddingBottom: Spacing.xxl },
});
