import type { CalendarDate } from '@dayleaf/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Animated, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { RecordField } from '@/shared/api/generated';
import { DatePickerSheet } from '@/shared/components/DatePicker';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER } from '@/shared/constants/layout';
import { useContentWidth } from '@/shared/hooks/useContentWidth';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { getTableLayout } from '../utils/tableLayout';
import { ColumnHeaders } from './ColumnHeaders';
import { StickyColumn } from './StickyColumn';
import { WeekBlock, type TableCell } from './WeekBlock';

/** Seven days and their sums. */
const ROWS_PER_WEEK = 8;

interface WeekTableProps {
  fields: RecordField[];
  /** Latest first. */
  weekStarts: CalendarDate[];
  onChangeVisibleWeek(weekStart: CalendarDate): void;
  onSelectCell(cell: TableCell): void;
  onSelectField(field: RecordField): void;
}

export function WeekTable({
  fields,
  weekStarts,
  onChangeVisibleWeek,
  onSelectCell,
  onSelectField,
}: WeekTableProps): ReactElement {
  const styles = useStyles();
  const weekStartsOn = useWeekStart();
  const contentWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const listRef = useRef<FlashListRef<CalendarDate>>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [draggedFieldId, setDraggedFieldId] = useState<string | null>(null);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const layout = getTableLayout(fields, contentWidth, fontScale);

  function reportVisibleWeek(offsetY: number): void {
    const weekStart = weekStarts[Math.round(offsetY / (layout.rowHeight * ROWS_PER_WEEK))];
    if (weekStart) onChangeVisibleWeek(weekStart);
  }

  function scrollToDate(date: CalendarDate): void {
    const index = weekStarts.findIndex((weekStart) => weekStart <= date);
    void listRef.current?.scrollToIndex({ index: index === -1 ? weekStarts.length - 1 : index });
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
        })}
        style={styles.table}
      >
        <View style={{ width: layout.totalWidth }}>
          <View style={styles.headerRow}>
            <StickyColumn scrollX={scrollX} width={layout.dateColumnWidth}>
              <Touchable
                aria-label="Go to date"
                onPress={() => setIsDatePickerOpen(true)}
                style={styles.dateButton}
              >
                <Icon name="calendar" size={16} color="accent" />
                <Text variant="label" color="accent">
                  Go to
                </Text>
              </Touchable>
            </StickyColumn>
            <ColumnHeaders
              layout={layout}
              scrollViewRef={scrollViewRef}
              draggedFieldId={draggedFieldId}
              onChangeDraggedField={setDraggedFieldId}
              onSelectField={onSelectField}
            />
          </View>
          <FlashList
            ref={listRef}
            data={weekStarts}
            keyExtractor={(weekStart) => weekStart}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            onScroll={({ nativeEvent }) => reportVisibleWeek(nativeEvent.contentOffset.y)}
            renderItem={({ item }) => (
              <WeekBlock
                weekStart={item}
                layout={layout}
                scrollX={scrollX}
                draggedFieldId={draggedFieldId}
                onSelectCell={onSelectCell}
              />
            )}
          />
        </View>
      </Animated.ScrollView>
      <DatePickerSheet
        title="Go to date"
        isOpen={isDatePickerOpen}
        selectedDate={null}
        weekStartsOn={weekStartsOn}
        onClose={() => setIsDatePickerOpen(false)}
        onSelect={scrollToDate}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { flex: 1 },
  headerRow: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  dateButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: GUTTER },
}));
