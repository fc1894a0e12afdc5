import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchItemTitles, type ItemSummary } from '@/repositories/itemLinks';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { QueryView } from '@/shared/components/QueryView';
import { SearchField } from '@/shared/components/SearchField';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { ITEM_TYPE_APPEARANCE, STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';

interface SummaryRowProps {
  item: ItemSummary;
  trailing?: ReactNode;
  onPress(): void;
}

function SummaryRow({ item, trailing, onPress }: SummaryRowProps): ReactElement {
  const { label, icon, color } = ITEM_TYPE_APPEARANCE[item.type];
  return (
    <ListRow
      title={item.title}
      subtitle={item.status === 'open' ? label : `${label} · ${STATUS_LABELS[item.status]}`}
      leading={<Icon name={icon} color={color} />}
      trailing={trailing}
      hasDivider={false}
      onPress={onPress}
    />
  );
}

interface LinkPickerProps {
  itemId: string;
  linkedItems: ItemSummary[];
  onLink(itemId: string): void;
  onUnlink(itemId: string): void;
  onOpenItem(itemId: string): void;
  onClose(): void;
}

/** The content of a fixed-height sheet: an item's links, then a search for more. */
export function LinkPicker({
  itemId,
  linkedItems,
  onLink,
  onUnlink,
  onOpenItem,
  onClose,
}: LinkPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const [searchText, setSearchText] = useState('');
  const query = usePagedLocalQuery({
    queryKey: ['itemTitles', searchText],
    topics: ['item'],
    keepsPreviousData: true,
    load: (database, page) => searchItemTitles(database, searchText, page),
  });
  const excludedIds = new Set([itemId, ...linkedItems.map((item) => item.id)]);

  const linkedSection = linkedItems.length > 0 && (
    <>
      <SectionLabel label="Linked" />
      {linkedItems.map((item) => (
        <View key={item.id} style={styles.linkedRow}>
          <View style={styles.fill}>
            <SummaryRow item={item} onPress={() => onOpenItem(item.id)} />
          </View>
          <IconButton
            icon="x"
            label={`Unlink ${item.title}`}
            variant="plain"
            iconColor="textSecondary"
            onPress={() => onUnlink(item.id)}
          />
        </View>
      ))}
    </>
  );

  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.fill}>
          <SearchField
            label="Find something to link"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <Button label="Done" variant="tinted" onPress={onClose} />
      </View>
      <FlashList
        data={query.data?.filter((item) => !excludedIds.has(item.id))}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <SummaryRow
            item={item}
            trailing={<Icon name="plus" color="accent" />}
            onPress={() => onLink(item.id)}
          />
        )}
        renderScrollComponent={renderScrollComponent}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + Spacing.lg }}
        ListHeaderComponent={
          <>
            {linkedSection}
            <SectionLabel label="Add a link" />
          </>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="link"
                title={searchText ? 'No other titles match' : 'Nothing else to link yet'}
                message={
                  searchText
                    ? 'Try fewer or shorter words.'
                    : 'Your other to-dos and memos will show up here.'
                }
              />
            )}
          </QueryView>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
  },
  linkedRow: { flexDirection: 'row', alignItems: 'center', paddingRight: Spacing.xs },
  fill: { flex: 1 },
});
