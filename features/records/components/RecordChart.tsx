import type { CalendarDate } from '@dayleaf/core';
import type { WeeklySums } from '@dayleaf/core/records';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { usePreference } from '@/services/hooks/usePreference';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { RecordField } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import type { Option } from '@/shared/components/OptionSheet';
import { QueryView } from '@/shared/components/QueryView';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import type { ColorName } from '@/shared/constants/colors';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useContentWidth } from '@/shared/hooks/useContentWidth';
import { useToday } from '@/shared/hooks/useToday';
import { formatWeek } from '../utils/formatRecords';
import { loadChartWeeks, type ChartRange } from '../utils/loadChartWeeks';
import { ChartAxis } from './ChartAxis';
import { FieldChart } from './FieldChart';

const SERIES_COLORS: ColorName[] = ['accent', 'info', 'warning', 'eventAccent', 'danger'];
const RANGE_OPTIONS: Option<ChartRange>[] = [
  { value: 'eightWeeks', label: '8 wk' },
  { value: 'sixMonths', label: '6 mo' },
  { value: 'year', label: '1 yr' },
  { value: 'all', label: 'All' },
];

interface RecordChartProps {
  fields: RecordField[];
  selectedWeekStart: CalendarDate;
  /** Null selects the current week. */
  onSelectWeek(weekStart: CalendarDate | null): void;
}

function ChartStack({
  fields,
  weeks,
  selectedWeekStart,
  onSelectWeek,
  rangeControl,
}: RecordChartProps & { weeks: WeeklySums[]; rangeControl: ReactNode }): ReactElement {
  const { today } = useToday();
  const width = useContentWidth() - 2 * GUTTER;
  const weekStarts = weeks.map((week) => week.weekStart);
  const matchingIndex = weekStarts.indexOf(selectedWeekStart);
  const selectedIndex = matchingIndex === -1 ? weeks.length - 1 : matchingIndex;

  function selectIndex(index: number): void {
    const weekStart = weekStarts[index];
    if (weekStart) onSelectWeek(weekStart);
  }

  return (
    <>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.charts}>
        {fields.map((field, index) => (
          <FieldChart
            key={field.id}
            field={field}
            sums={weeks.map((week) => week.sums[field.id] ?? 0)}
            color={SERIES_COLORS[index % SERIES_COLORS.length] ?? 'accent'}
            width={width}
            height={fields.length > 2 ? 88 : 140}
            selectedIndex={selectedIndex}
            selectedWeekLabel={formatWeek(selectedWeekStart, today)}
            onSelectIndex={selectIndex}
          />
        ))}
      </ScrollView>
      <ChartAxis weekStarts={weekStarts} selectedIndex={selectedIndex} width={width} />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          isDisabled={selectedIndex === 0}
          onPress={() => selectIndex(selectedIndex - 1)}
        />
        <View style={styles.range}>{rangeControl}</View>
        <IconButton
          icon="chevron-right"
          label="Next week"
          isDisabled={selectedIndex === weeks.length - 1}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
      </View>
    </>
  );
}

export function RecordChart({
  fields,
  onAddField,
  ...selection
}: RecordChartProps & { onAddField(): void }): ReactElement {
  const { today } = useToday();
  const weekStartsOn = useWeekStart();
  const range = usePreference<ChartRange>('recordChartRange', 'eightWeeks');
  const numericFields = fields.filter((field) => field.kind !== 'text');
  const fieldIds = numericFields.map((field) => field.id);
  const request = { fieldIds, range: range.value, today, weekStartsOn };
  const query = useLocalQuery({
    queryKey: ['recordChart', request],
    topics: ['record'],
    keepsPreviousData: true,
    load: (database) => loadChartWeeks(database, request),
  });

  function selectRange(newRange: ChartRange): void {
    range.setValue(newRange);
    selection.onSelectWeek(null);
  }

  if (numericFields.length === 0)
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <EmptyState
          icon="bar-chart-2"
          title="Nothing to chart yet"
          message="Numbers and durations are added up here, week by week."
          action={{ label: 'Add a field', onPress: onAddField }}
        />
      </ScrollView>
    );
  return (
    <QueryView query={query}>
      {(weeks) => (
        <ChartStack
          {...selection}
          fields={numericFields}
          weeks={weeks}
          rangeControl={
            <SegmentedControl
              options={RANGE_OPTIONS}
              selectedValue={range.value}
              onSelect={selectRange}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The charts take only the height that they need, and scroll above the axis when they need more.
  scroller: { flexGrow: 0 },
  charts: { gap: Spacing.lg, paddingHorizontal: GUTTER, paddingTop: Spacing.sm },
  range: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginTop: 'auto',
    paddingHorizontal: GUTTER - 2,
    paddingVertical: Spacing.md,
  },
  grow: { flexGrow: 1 },
});
