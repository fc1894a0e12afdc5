import { useState, type ReactElement } from 'react';
import { createDailyRule, getRuleDays } from '@/services/commands/routineRules';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { RoutineRule } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { DatePickerSheet } from '@/shared/components/DatePicker';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import type { Option } from '@/shared/components/OptionSheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { formatRoutineRule } from '@/shared/utils/formatRoutineRule';
import { MORNING_TIME } from '../utils/defaultTime';
import { RuleDayGrid } from './RuleDayGrid';
import { TimeRow } from './TimeRow';

const MAX_INTERVAL = 999;
const SHORTEST_MONTH_DAY_COUNT = 28;
const INTERVAL_UNITS = { daily: 'day', weekly: 'week', monthly: 'month' };
const FREQUENCY_OPTIONS: Option<RoutineRule['freq']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

interface RoutineRuleSheetProps extends SheetVisibility {
  /** Null starts from "Every day". */
  rule: RoutineRule | null;
  /** Called once, after `onClose`. */
  onChange(rule: RoutineRule): void;
}

function describeRule(rule: RoutineRule): string {
  const isClamped =
    rule.freq === 'monthly' && getRuleDays(rule).some((day) => day > SHORTEST_MONTH_DAY_COUNT);
  return formatRoutineRule(rule) + (isClamped ? ', or the last day of a shorter month' : '');
}

function RoutineRuleForm({
  rule: initialRule,
  onChange,
  onClose,
}: Omit<RoutineRuleSheetProps, 'isOpen'>): ReactElement {
  const { today } = useToday();
  const weekStartsOn = useWeekStart();
  const [rule, setRule] = useState(initialRule ?? createDailyRule(today));
  const [isStartPickerOpen, setIsStartPickerOpen] = useState(false);
  const { freq, interval, startDate, time } = rule;
  const updateRule = (fields: Partial<RoutineRule>): void => setRule({ ...rule, ...fields });

  function submitRule(): void {
    onClose();
    onChange(rule);
  }

  return (
    <>
      <SheetBody>
        <SegmentedControl
          options={FREQUENCY_OPTIONS}
          selectedValue={freq}
          onSelect={(newFreq) => newFreq !== freq && updateRule({ freq: newFreq, days: [] })}
        />
      </SheetBody>
      {freq !== 'daily' && (
        <RuleDayGrid
          freq={freq}
          selectedDays={getRuleDays(rule)}
          onChange={(days) => updateRule({ days })}
        />
      )}
      <ListRow
        icon="repeat"
        title={
          interval === 1
            ? `Every ${INTERVAL_UNITS[freq]}`
            : `Every ${interval} ${INTERVAL_UNITS[freq]}s`
        }
        trailing={
          <>
            <IconButton
              icon="minus"
              label="Repeat more often"
              isDisabled={interval <= 1}
              onPress={() => updateRule({ interval: interval - 1 })}
            />
            <IconButton
              icon="plus"
              label="Repeat less often"
              isDisabled={interval >= MAX_INTERVAL}
              onPress={() => updateRule({ interval: interval + 1 })}
            />
          </>
        }
      />
      <ListRow
        icon="calendar"
        title="Starts"
        value={formatRelativeDate(startDate, today)}
        hasChevron
        onPress={() => setIsStartPickerOpen(true)}
      />
      <TimeRow
        time={time}
        emptyLabel="Any time of day"
        getDefaultTime={() => MORNING_TIME}
        onChange={(newTime) => updateRule({ time: newTime })}
      />
      <SheetBody>
        <Banner icon="repeat" tone="accent" message={describeRule(rule)} />
        <Button label="Set schedule" size="large" onPress={submitRule} />
      </SheetBody>
      <DatePickerSheet
        isOpen={isStartPickerOpen}
        onClose={() => setIsStartPickerOpen(false)}
        title="Start date"
        selectedDate={startDate}
        weekStartsOn={weekStartsOn}
        onSelect={(date) => updateRule({ startDate: date })}
      />
    </>
  );
}

export function RoutineRuleSheet({ isOpen, ...formProps }: RoutineRuleSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose} title="Repeat">
      <RoutineRuleForm {...formProps} />
    </BottomSheet>
  );
}
