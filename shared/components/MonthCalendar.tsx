import { getDayOfMonth, getMonthStart, type CalendarDate } from '@dayleaf/core';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { ColorName } from '@/shared/constants/colors';
import { GUTTER, MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate, formatWeekday } from '@/shared/utils/formatDate';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayAppearance {
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Replaces the colours of the day's number, as for a routine's done and missed days. */
  colors?: { background: ColorName; foreground: ColorName };
  /** Drawn under the number, as type dots are. */
  marker?: ReactNode;
  /** Read after the date by screen readers. */
  description?: string;
}

interface DayHandlers {
  getDayAppearance(date: CalendarDate): DayAppearance;
  onSelectDate(date: CalendarDate): void;
}

interface MonthNavigation {
  /** The first day of the month on show. */
  month: CalendarDate;
  onChangeMonth(month: CalendarDate): void;
}

// react-native-calendars memoizes its days, so they take their changing state from a context.
const DayContext = createContext<DayHandlers | null>(null);
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function getDayColors(
  { isSelected, colors }: DayAppearance,
  isToday: boolean,
): NonNullable<DayAppearance['colors']> {
  if (isSelected) return { background: 'primary', foreground: 'onPrimary' };
  if (colors) return colors;
  return isToday
    ? { background: 'accentBackground', foreground: 'accent' }
    : { background: 'transparent', foreground: 'textPrimary' };
}

function Day({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { today } = useToday();
  const handlers = use(DayContext);
  if (!dateData || !handlers) return null;

  const date = dateData.dateString;
  const appearance = handlers.getDayAppearance(date);
  const { background, foreground } = getDayColors(appearance, date === today);
  const label = [
    formatDate(date, 'long'),
    appearance.description,
    appearance.isSelected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={label}
      disabled={appearance.isDisabled}
      onPress={() => handlers.onSelectDate(date)}
      style={styles.day}
    >
      <View style={[styles.number, { backgroundColor: colors[background] }]}>
        <Text
          variant={date === today ? 'bodyStrong' : 'bodyMedium'}
          color={foreground}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      <View style={styles.marker}>{appearance.marker}</View>
    </Touchable>
  );
}

function EmptyHeader(): null {
  return null;
}

/** The month's name between Previous month and Next month buttons. */
export function MonthSwitcher({ month, onChangeMonth }: MonthNavigation): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.switcher}>
      <Text role="heading" variant="subheading" style={styles.cell}>
        {formatDate(month, 'monthYear')}
      </Text>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        variant="plain"
        onPress={() => onChangeMonth(getMonthStart(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        label="Next month"
        variant="plain"
        onPress={() => onChangeMonth(getMonthStart(month, 1))}
      />
    </View>
  );
}

export function MonthCalendar({
  month,
  weekStartsOn,
  ...handlers
}: DayHandlers & { month: CalendarDate; weekStartsOn: number }): ReactElement {
  const styles = useStyles();
  const weekdays = Array.from({ length: 7 }, (_, index) => (weekStartsOn + index) % 7);
  return (
    <DayContext value={handlers}>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      <Calendar
        initialDate={month}
        firstDay={weekStartsOn}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={Day}
        theme={CALENDAR_THEME}
      />
    </DayContext>
  );
}

const useStyles = createThemedStyles(() => ({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: Spacing.sm,
  },
  weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingVertical: Spacing.sm },
  cell: { flex: 1 },
  day: { width: '100%', minHeight: MIN_TOUCH_TARGET, alignItems: 'center' },
  number: {
    width: 36,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
  },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 13 },
}));
