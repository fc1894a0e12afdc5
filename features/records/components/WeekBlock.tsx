import {
  addCalendarDays,
  countDaysBetween,
  getDayOfMonth,
  listCalendarDates,
  type CalendarDate,
} from '@dayleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type Animated } from 'react-native';
import type { RecordRow } from '@/repositories/records';
import type { RecordField } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { QueryView } from '@/shared/components/QueryView';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate, formatShortDate } from '@/shared/utils/formatDate';
import { useWeekRecords } from '../hooks/useRecordQueries';
import { formatCell, formatWeek } from '../utils/formatRecords';
import type { TableLayout } from '../utils/tableLayout';
import { StickyColumn } from './StickyColumn';

const WEEK_NAMES_BY_AGE: Record<number, string> = {
  [-1]: 'Next week',
  0: 'This week',
  1: 'Last week',
};

/** A tapped cell with the records of its day. A date's own cell has no `field`. */
export interface TableCell {
  date: CalendarDate;
  records: RecordRow[];
  field?: RecordField;
}

interface WeekBlockProps {
  weekStart: CalendarDate;
  layout: TableLayout;
  scrollX: Animated.Value;
  draggedFieldId: string | null;
  onSelectCell(cell: TableCell): void;
}

interface DayCellProps {
  label: string;
  height: number;
  isToday: boolean;
  onPress(): void;
  children: ReactNode;
}

// A Touchable would add an animation to each of the hundred cells on screen.
function DayCell({ label, height, isToday, onPress, children }: DayCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        isToday && styles.todayCell,
        pressed && styles.pressedCell,
        { height },
      ]}
    >
      {children}
    </Pressable>
  );
}

function CellValue({ field, text }: { field: RecordField; text: string }): ReactElement {
  return field.kind === 'text' ? (
    <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.6}>
      {text}
    </Text>
  ) : (
    <Text variant="detail" align="center" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

/** One week of the table: a row of sums, then a row for each day. */
export function WeekBlock({
  weekStart,
  layout: { columns, dateColumnWidth, rowHeight },
  scrollX,
  draggedFieldId,
  onSelectCell,
}: WeekBlockProps): ReactElement {
  const styles = useStyles();
  const { today } = useToday();
  const query = useWeekRecords(weekStart);
  if (query.isError && !query.data) return <QueryView query={query}>{() => null}</QueryView>;

  const weekRecords = query.data ?? [];
  const weekLabel = formatWeek(weekStart, today);
  const weekAge = Math.floor(countDaysBetween(weekStart, today) / 7);
  const days = listCalendarDates(weekStart, addCalendarDays(weekStart, 6)).map((date) => ({
    date,
    dateLabel: formatShortDate(date, today),
    records: weekRecords.filter((record) => record.date === date),
  }));

  // Days are keyed by index, so that the list reuses their views when it recycles a week.
  return (
    <View style={styles.week}>
      <StickyColumn scrollX={scrollX} width={dateColumnWidth}>
        <View style={[styles.sumCell, styles.weekNameCell, { height: rowHeight }]}>
          <Text
            role="heading"
            aria-label={weekLabel}
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {WEEK_NAMES_BY_AGE[weekAge] ?? formatDate(weekStart, 'monthDay')}
          </Text>
        </View>
        {days.map(({ date, dateLabel, records }, index) => (
          <DayCell
            key={index}
            label={`Records of ${dateLabel}`}
            height={rowHeight}
            isToday={date === today}
            onPress={() => onSelectCell({ date, records })}
          >
            <View style={styles.date}>
              <Text variant="detail" color={date === today ? 'accent' : 'textSecondary'}>
                {formatDate(date, 'weekdayShort')}
              </Text>
              <Text variant="label" color={date === today ? 'accent' : 'textPrimary'}>
                {getDayOfMonth(date)}
              </Text>
            </View>
          </DayCell>
        ))}
      </StickyColumn>
      {columns.map(({ field, width }) => {
        const sumText = formatCell(field, weekRecords) || '0';
        const isDimmed = draggedFieldId !== null && draggedFieldId !== field.id;
        return (
          <View key={field.id} style={[isDimmed && styles.dimmedColumn, { width }]}>
            <View style={[styles.sumCell, { height: rowHeight }]}>
              {field.kind !== 'text' && query.data && (
                <Text
                  role="note"
                  aria-label={`${field.name} total, ${weekLabel}: ${sumText}`}
                  variant="label"
                  color="accent"
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {sumText}
                </Text>
              )}
            </View>
            {days.map(({ date, dateLabel, records }, index) => {
              const text = formatCell(field, records);
              return (
                <DayCell
                  key={index}
                  label={`${field.name}, ${dateLabel}: ${text || 'empty'}`}
                  height={rowHeight}
                  isToday={date === today}
                  onPress={() => onSelectCell({ date, records, field })}
                >
                  {text !== '' && <CellValue field={field} text={text} />}
                  {text === '' && date === today && (
                    <View style={field.kind !== 'text' && styles.addHint}>
                      <Icon name="plus" size={16} color="accent" />
                    </View>
                  )}
                </DayCell>
              );
            })}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  dimmedColumn: { opacity: 0.4 },
  sumCell: {
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  weekNameCell: { paddingLeft: GUTTER },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: Spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  todayCell: { backgroundColor: colors.accentBackground },
  pressedCell: { backgroundColor: colors.border },
  addHint: { alignItems: 'center' },
  date: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: Spacing.sm },
}));
