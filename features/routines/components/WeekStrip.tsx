import { addCalendarDays, getWeekStart, listCalendarDates } from '@dayleaf/core';
import { getRoutineDayState } from '@dayleaf/core/routines';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TrackedRoutine } from '@/repositories/routines';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { useLogRoutineDay } from '../hooks/useLogRoutineDay';
import { DAY_STATE_APPEARANCE } from '../utils/dayAppearance';

/** The current week. Tapping a day up to today toggles whether it is done. */
export function WeekStrip({
  routine: { item, history },
}: {
  routine: TrackedRoutine;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { today } = useToday();
  const logDay = useLogRoutineDay(item.id);
  const weekStart = getWeekStart(today, useWeekStart());

  return (
    <View style={styles.strip}>
      {listCalendarDates(weekStart, addCalendarDays(weekStart, 6)).map((date) => {
        const state = getRoutineDayState(history, date, today);
        const { label, background, foreground, icon } = DAY_STATE_APPEARANCE[state];
        const content = (
          <View style={[styles.circle, { backgroundColor: colors[background] }]}>
            <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'weekdayNarrow')}
            </Text>
            {icon && (
              <View style={styles.icon}>
                <Icon name={icon} size={10} color={foreground} />
              </View>
            )}
          </View>
        );
        return date > today ? (
          <View key={date} aria-hidden style={styles.day}>
            {content}
          </View>
        ) : (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={`${item.title}, ${formatDate(date, 'weekday')}, ${label}`}
            aria-checked={state === 'done'}
            onPress={() => logDay(date, state === 'done' ? 'open' : 'done')}
            style={[styles.day, date === today && styles.today]}
          >
            {content}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 420,
    marginHorizontal: -4,
  },
  day: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 2,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.accent },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
  icon: { marginTop: -3 },
}));
