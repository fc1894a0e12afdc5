import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ShelfPage } from '@/repositories/pages';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import { Typography } from '@/shared/constants/typography';
import { PAGE_ASPECT_RATIO } from './PageThumbnail';
import { ShelfEntry } from './ShelfEntry';
import type { ShelfLayoutProps } from './ShelfLayouts';

const LABELS_HEIGHT = Typography.label.lineHeight + Typography.caption.lineHeight;
const CONTROLS_HEIGHT = MIN_TOUCH_TARGET + Spacing.sm;
const MIN_SHEET_HEIGHT = 120;

/** Shows one page at a time. A swipe or the arrows turn to the next. */
export function ShelfPager({
  pages,
  pageCount,
  selection,
  size,
  onEndReached,
}: ShelfLayoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<ShelfPage>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const index = Math.max(0, Math.min(scrolledIndex, pages.length - 1));
  const sheetHeight = Math.max(
    MIN_SHEET_HEIGHT,
    size.height - CONTROLS_HEIGHT - LABELS_HEIGHT * fontScale - Spacing.xxl,
  );
  const sheetWidth = Math.min(size.width - 2 * Spacing.xxl, sheetHeight * PAGE_ASPECT_RATIO);

  function scrollToPage(pageIndex: number): void {
    listRef.current?.scrollToOffset({ offset: pageIndex * size.width, animated: true });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={pages}
        keyExtractor={(page) => page.id}
        getItemLayout={(_pages, pageIndex) => ({
          index: pageIndex,
          length: size.width,
          offset: pageIndex * size.width,
        })}
        initialNumToRender={2}
        windowSize={5}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        renderItem={({ item }) => (
          <View style={[styles.slide, { width: size.width }]}>
            <ShelfEntry
              page={item}
              selection={selection}
              thumbnailWidth={sheetWidth}
              thumbnailHeight={sheetHeight}
            />
          </View>
        )}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width))
        }
        onEndReached={onEndReached}
      />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          isDisabled={index === 0}
          onPress={() => scrollToPage(index - 1)}
        />
        <Text variant="label" color="textSecondary" aria-live="polite">
          {index + 1} of {pageCount}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next page"
          isDisabled={index === pages.length - 1}
          onPress={() => scrollToPage(index + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  slide: { alignItems: 'center', paddingTop: Spacing.lg },
  controls: {
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xl,
  },
});
