import type { Point } from '@dayleaf/core/board';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { listDrawerItems, type DrawerItem } from '@/repositories/drawerItems';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemType } from '@/shared/api/generated';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { QueryView } from '@/shared/components/QueryView';
import { SearchField } from '@/shared/components/SearchField';
import { Text } from '@/shared/components/Text';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createDrawerRowGesture, type DrawerDrag } from '../hooks/useDrawerDrag';

const DRAWER_TYPES: ItemType[] = ['todo', 'routine', 'memo'];

interface RowCallbacks {
  drag: DrawerDrag;
  onTap(item: DrawerItem): void;
  onLift(item: DrawerItem): void;
  onRelease(windowPoint: Point | null): void;
}

function DrawerRow({
  item,
  drag,
  onTap,
  onLift,
  onRelease,
}: RowCallbacks & { item: DrawerItem }): ReactElement {
  const { icon, color } = ITEM_TYPE_APPEARANCE[item.type];
  return (
    <GestureDetector
      gesture={createDrawerRowGesture(drag, () => onLift(item), onRelease)}
      touchAction="pan-y"
    >
      <View collapsable={false}>
        <ListRow
          title={item.title}
          leading={<Icon name={icon} color={color} />}
          trailing={<Icon name="plus" size={18} color="textSecondary" />}
          onPress={() => onTap(item)}
        />
      </View>
    </GestureDetector>
  );
}

interface DrawerItemListProps extends RowCallbacks {
  sheetId: string;
  hasTypeChips: boolean;
}

export function DrawerItemList({
  sheetId,
  hasTypeChips,
  ...rowCallbacks
}: DrawerItemListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [selectedType, setSelectedType] = useState<ItemType | null>(null);
  const query = usePagedLocalQuery({
    queryKey: ['drawerItems', sheetId, selectedType, searchText],
    topics: ['item', 'boardElement'],
    keepsPreviousData: true,
    load: (database, page) =>
      listDrawerItems(
        database,
        { sheetId, searchText, types: selectedType ? [selectedType] : DRAWER_TYPES },
        page,
      ),
  });
  const emptyText =
    searchText.trim() === ''
      ? "Nothing left to add. Open to-dos, routines and memos that aren't on this sheet show up here."
      : 'No matches. Try other words.';

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search your items" value={searchText} onChangeText={setSearchText} />
      </View>
      {hasTypeChips && (
        <ChipRow>
          {[null, ...DRAWER_TYPES].map((type) => (
            <Chip
              key={String(type)}
              role="radio"
              label={type ? ITEM_TYPE_APPEARANCE[type].pluralLabel : 'All'}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ChipRow>
      )}
      <FlashList
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <DrawerRow item={item} {...rowCallbacks} />}
        onEndReached={query.loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <Text color="textSecondary" align="center" style={styles.emptyText}>
                {emptyText}
              </Text>
            )}
          </QueryView>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER },
  emptyText: { padding: Spacing.xxxl },
});
