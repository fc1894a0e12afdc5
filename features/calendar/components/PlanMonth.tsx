import { getMonthStart, type CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '@/features/dayClosing/components/MoodFace';
import { describeMood, getMoodColors } from '@/features/dayClosing/utils/moods';
import type { CalendarDay } from '@/repositories/calendar';
import type { ItemType } from '@/shared/api/generated';
import type { DayAppearance } from '@/shared/components/MonthCalendar';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { Radius, Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { SwipeableMonth } from './SwipeableMonth';

const MOOD_FACE_SIZE = 28;

interface PlanMonthProps {
  selectedDate: CalendarDate;
  daysByDate: Record<CalendarDate, CalendarDay>;
  visibleTypes: ItemType[];
  /** Marks each day with its mood in place of the type dots. */
  showsMoods: boolean;
  onSelectDate(date: CalendarDate): void;
}

function TypeDots({ types }: { types: ItemType[] }): ReactElement[] {
  const { colors } = useTheme();
  return types.map((type) => (
    <View
      key={type}
      style={[styles.dot, { backgroundColor: colors[ITEM_TYPE_APPEARANCE[type].color] }]}
    />
  ));
}

/** Keeps its height without a mood, so that all weeks are equally tall. */
function MoodMarker({ mood }: { mood: number | null }): ReactElement {
  return (
    <View style={styles.moodMarker}>
      {mood !== null && <MoodFace mood={mood} size={MOOD_FACE_SIZE} {...getMoodColors(mood)} />}
    </View>
  );
}

/** The month of `selectedDate`, with a dot for each type that a day holds. */
export function PlanMonth({
  selectedDate,
  daysByDate,
  visibleTypes,
  showsMoods,
  onSelectDate,
}: PlanMonthProps): ReactElement {
  const { today } = useToday();
  const month = getMonthStart(selectedDate);

  function getDayAppearance(date: CalendarDate): DayAppearance {
    const day = daysByDate[date];
    const types = visibleTypes.filter((type) => day?.types.includes(type));
    const mood = day?.mood ?? null;
    const labels = types.map((type) => ITEM_TYPE_APPEARANCE[type].pluralLabel);
    return {
      isSelected: date === selectedDate,
      marker: showsMoods ? <MoodMarker mood={mood} /> : <TypeDots types={types} />,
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

const styles = StyleSheet.create({
  dot: { width: 5, height: 5, borderRadius: Radius.pill },
  moodMarker: { height: MOOD_FACE_SIZE, marginTop: Spacing.xxs, marginBottom: Spacing.sm },
});
