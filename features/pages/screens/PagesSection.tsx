import { createId, formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { countShelfPages, listShelfPages } from '@/repositories/pages';
import { useLocalQuery, usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import { usePreference } from '@/services/hooks/usePreference';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { QueryView } from '@/shared/components/QueryView';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { ExportSheet } from '../components/ExportSheet';
import { SelectionBar } from '../components/SelectionBar';
import { ShelfGrid, ShelfList, type ShelfLayoutProps } from '../components/ShelfLayouts';
import { ShelfMenu, type ShelfView } from '../components/ShelfMenu';
import { ShelfPager } from '../components/ShelfPager';
import { usePageExport } from '../hooks/usePageExport';
import { usePageSelection } from '../hooks/usePageSelection';

const SHELF_LAYOUTS: Record<ShelfView, ComponentType<ShelfLayoutProps>> = {
  grid: ShelfGrid,
  list: ShelfList,
  single: ShelfPager,
};

function EmptyShelf({ onCreatePage }: { onCreatePage(): void }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyState
        icon="book-open"
        title="Your shelf is empty"
        message="Pages hold longer writing, photos and drawings, on the paper you like."
        action={{ label: 'Write your first page', onPress: onCreatePage }}
      />
    </ScrollView>
  );
}

export function PagesSection(): ReactElement {
  const navigation = useNavigation();
  const view = usePreference<ShelfView>('shelfView', 'grid');
  const selection = usePageSelection();
  const exporter = usePageExport();
  const [size, setSize] = useState<ShelfLayoutProps['size']>(useWindowDimensions());
  const pagesQuery = usePagedLocalQuery({
    queryKey: ['shelfPages'],
    topics: ['page'],
    load: listShelfPages,
  });
  const { data: pageCount, refetch: refetchPageCount } = useLocalQuery({
    queryKey: ['shelfPageCount'],
    topics: ['page'],
    load: countShelfPages,
  });
  const ShelfLayout = SHELF_LAYOUTS[view.value];

  function openNewPage(): void {
    navigation.navigate('PageEditor', { pageId: createId(), isNew: true });
  }

  function refetchShelf(): void {
    pagesQuery.refetch();
    void refetchPageCount();
  }

  function measureShelf({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can measure as empty.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <>
      <SectionHeader
        label={pageCount === undefined ? 'Your shelf' : formatCount(pageCount, 'page')}
        actions={
          <>
            {Boolean(pageCount) && (
              <ShelfMenu
                view={view.value}
                onSelectView={view.setValue}
                onStartSelection={() => selection.selectPages([])}
              />
            )}
            <IconButton icon="plus" label="New page" onPress={openNewPage} />
          </>
        }
      />
      <View style={styles.shelf} onLayout={measureShelf}>
        {view.isLoaded && (
          <QueryView query={{ ...pagesQuery, refetch: refetchShelf }}>
            {(pages) =>
              pages.length === 0 ? (
                <EmptyShelf onCreatePage={openNewPage} />
              ) : (
                <ShelfLayout
                  pages={pages}
                  pageCount={pageCount ?? pages.length}
                  selection={selection}
                  size={size}
                  onEndReached={pagesQuery.loadNextPage}
                />
              )
            }
          </QueryView>
        )}
      </View>
      <SelectionBar selection={selection} onExport={exporter.startExport} />
      <ExportSheet exporter={exporter} />
    </>
  );
}

const styles = StyleSheet.create({ shelf: { flex: 1 }, emptyContent: { flexGrow: 1 } });
