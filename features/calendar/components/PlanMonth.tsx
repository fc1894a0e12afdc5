import { getMonthStart, type CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '@/features/dayClosing/components/MoodFace';
import { describeMood } from '@/features/dayClosing/utils/moods';
import { loadCalendarMonth, type CalendarDay } from '@/repositories/calendar';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemType } from '@/shared/api/generated';
import type { DayAppearance } from '@/shared/components/MonthCalendar';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { Radius } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { SwipeableMonth } from './SwipeableMonth';

interface PlanMonthProps {
  selectedDate: CalendarDate;
  visibleTypes: ItemType[];
  onSelectDate(date: CalendarDate): void;
}

function DayMarker({ types, mood }: CalendarDay): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {mood !== null && (
        <MoodFace mood={mood} size={13} color="accent" backgroundColor="accentBackground" />
      )}
      {types.map((type) => (
        <View
          key={type}
          style={[styles.dot, { backgroundColor: colors[ITEM_TYPE_APPEARANCE[type].color] }]}
        />
      ))}
    </>
  );
}

/** The month of `selectedDate`, with a dot for each type that a day holds and the mood of each closed day. */
export function PlanMonth({
  selectedDate,
  visibleTypes,
  onSelectDate,
}: PlanMonthProps): ReactElement {
  const { today, timeZone } = useToday();
  const month = getMonthStart(selectedDate);
  const { data: daysByDate } = useLocalQuery({
    queryKey: ['calendarMonth', month, timeZone],
    topics: ['item', 'routineLog', 'dayClose'],
    load: (database) => loadCalendarMonth(database, month, timeZone),
  });

  function getDayAppearance(date: CalendarDate): DayAppearance {
    const day = daysByDate?.[date];
    const types = visibleTypes.filter((type) => day?.types.includes(type));
    const mood = day?.mood ?? null;
    const labels = types.map((type) => ITEM_TYPE_APPEARANCE[type].pluralLabel);
    return {
      isSelected: date === selectedDate,
      marker: <DayMarker types={types} mood={mood} />,
      description: (mood === null ? labels : [...labels, describeMood(mood)]).join(', '),
    };
  }

  return (
    <SwipeableMonth
      month={month}
      onChangeMonth={(nextMonth) =>
        onSelectDate(nextMonth === getMonthStart(today) ? today : nextMonth)
      }
      getDayAppearance={getDayAppearance}
      onSelectDate={onSelectDate}
    />
  );
}

const styles = StyleSheet.create({ dot: { width: 5, height: 5, borderRadius: Radius.pill } });
