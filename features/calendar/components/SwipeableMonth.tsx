import { getMonthStart, type CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import {
  MonthCalendar,
  MonthSwitcher,
  type DayAppearance,
} from '@/shared/components/MonthCalendar';
import { SHEET_SPRING } from '@/shared/constants/motion';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 56;

/** The fraction of the finger's movement that the grid follows. */
const DRAG_RATIO = 0.35;

interface SwipeableMonthProps {
  /** The first day of the month on show. */
  month: CalendarDate;
  onChangeMonth(month: CalendarDate): void;
  getDayAppearance(date: CalendarDate): DayAppearance;
  onSelectDate(date: CalendarDate): void;
}

/** A month with its name and buttons. A sideways swipe also changes the month. */
export function SwipeableMonth({
  month,
  onChangeMonth,
  ...dayHandlers
}: SwipeableMonthProps): ReactElement {
  const weekStartsOn = useWeekStart();
  const offsetX = useSharedValue(0);
  const gridStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const moveByMonths = (monthCount: number): void =>
    onChangeMonth(getMonthStart(month, monthCount));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= COMMIT_DISTANCE) {
        scheduleOnRN(moveByMonths, -Math.sign(translationX));
        // The new month comes in from the side that the finger left.
        offsetX.set(-offsetX.get());
      }
      offsetX.set(withSpring(0, SHEET_SPRING));
    });

  return (
    <View style={styles.container}>
      <MonthSwitcher month={month} onChangeMonth={onChangeMonth} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={gridStyle}>
          <MonthCalendar month={month} weekStartsOn={weekStartsOn} {...dayHandlers} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
