import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShelfPage } from '@/repositories/pages';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import type { PageSelection } from '../hooks/usePageSelection';
import { ShelfEntry } from './ShelfEntry';

const MIN_CELL_WIDTH = 170;
const CELL_PADDING = 7;
const GRID_PADDING = GUTTER - CELL_PADDING;
const ROW_THUMBNAIL_WIDTH = 66;

export interface ShelfLayoutProps {
  pages: ShelfPage[];
  pageCount: number;
  selection: PageSelection;
  /** The space that the layout fills. */
  size: { width: number; height: number };
  onEndReached(): void;
}

/** A new page is inserted first, and must come into view instead of pushing the scroll position down. */
const SHELF_LIST_PROPS = {
  keyExtractor: (page: ShelfPage): string => page.id,
  maintainVisibleContentPosition: { disabled: true },
};

export function ShelfGrid({
  pages,
  selection,
  size,
  onEndReached,
}: ShelfLayoutProps): ReactElement {
  const gridWidth = size.width - 2 * GRID_PADDING;
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const thumbnailWidth = gridWidth / columnCount - 2 * CELL_PADDING;
  return (
    <FlashList
      {...SHELF_LIST_PROPS}
      data={pages}
      numColumns={columnCount}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ShelfEntry page={item} selection={selection} thumbnailWidth={thumbnailWidth} />
        </View>
      )}
      onEndReached={onEndReached}
    />
  );
}

export function ShelfList({ pages, selection, onEndReached }: ShelfLayoutProps): ReactElement {
  return (
    <FlashList
      {...SHELF_LIST_PROPS}
      data={pages}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <ShelfEntry page={item} selection={selection} thumbnailWidth={ROW_THUMBNAIL_WIDTH} isRow />
      )}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: GRID_PADDING },
  cell: { padding: CELL_PADDING },
  list: { paddingTop: Spacing.xs, paddingBottom: Spacing.lg },
});
