import { getMonthEnd, getMonthStart, type CalendarDate } from '@dayleaf/core';
import { getRoutineDayState, getRoutineStatistics } from '@dayleaf/core/routines';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeableMonth } from '@/features/calendar/components/SwipeableMonth';
import type { TrackedRoutine } from '@/repositories/routines';
import type { RoutineLogState } from '@/services/commands/routines';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import type { DayAppearance } from '@/shared/components/MonthCalendar';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { useLogRoutineDay } from '../hooks/useLogRoutineDay';
import { DAY_STATE_APPEARANCE } from '../utils/dayAppearance';

const PLANNED_DAY_COLORS: DayAppearance['colors'] = {
  background: 'surfaceMuted',
  foreground: 'textSecondary',
};

const SKIP_OPTION: Option<RoutineLogState> = {
  value: 'skipped',
  label: 'Skipped',
  description: 'Keeps your streak',
  icon: 'skip-forward',
  color: 'warning',
};
const PAST_DAY_OPTIONS: Option<RoutineLogState>[] = [
  { value: 'done', label: 'Done', icon: 'check', color: 'accent' },
  SKIP_OPTION,
  { value: 'open', label: 'Not done', icon: 'circle' },
];
const FUTURE_DAY_OPTIONS: Option<RoutineLogState>[] = [
  { value: 'open', label: 'Planned', icon: 'circle' },
  SKIP_OPTION,
];

export function RoutineCalendar({
  routine: { item, history },
}: {
  routine: TrackedRoutine;
}): ReactElement {
  const { today } = useToday();
  const logDay = useLogRoutineDay(item.id);
  const [month, setMonth] = useState(getMonthStart(today));
  const [sheet, setSheet] = useState({ isOpen: false, date: today });
  const statistics = getRoutineStatistics(history, today, {
    startDate: month,
    endDate: getMonthEnd(month),
  });

  function getDayAppearance(date: CalendarDate): DayAppearance {
    const state = getRoutineDayState(history, date, today);
    const { label, icon, ...colors } = DAY_STATE_APPEARANCE[state];
    return {
      // Of the planned days, only today is tinted.
      colors: state === 'due' && date > today ? PLANNED_DAY_COLORS : colors,
      description: label,
      isDisabled: date > today && state === 'unscheduled',
      marker: icon && state !== 'done' && <Icon name={icon} size={10} color={colors.foreground} />,
    };
  }

  return (
    <>
      <SwipeableMonth
        month={month}
        onChangeMonth={setMonth}
        getDayAppearance={getDayAppearance}
        onSelectDate={(date) => setSheet({ isOpen: true, date })}
      />
      <View style={styles.legend}>
        <Badge icon="check" color="accent" label={`${statistics.doneCount} done`} />
        <Badge icon="x" color="danger" label={`${statistics.missedCount} missed`} />
        <Badge icon="skip-forward" color="warning" label={`${statistics.skippedCount} skipped`} />
      </View>
      <OptionSheet<RoutineLogState>
        title={formatDate(sheet.date, 'long')}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        options={sheet.date > today ? FUTURE_DAY_OPTIONS : PAST_DAY_OPTIONS}
        selectedValue={history.statesByDate.get(sheet.date) ?? 'open'}
        onSelect={(state) => logDay(sheet.date, state)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: Spacing.sm,
    padding: GUTTER,
  },
});
