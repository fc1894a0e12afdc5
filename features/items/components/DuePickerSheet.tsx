import { addCalendarDays, getWeekStart } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import { BottomSheet, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { DatePicker } from '@/shared/components/DatePicker';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { getDefaultTime } from '../utils/defaultTime';
import { NO_DUE_DATE, type DueSelection } from '../utils/dueSelection';
import { TimeRow } from './TimeRow';

const MONDAY = 1;

interface DuePickerProps extends DueSelection, Pick<SheetVisibility, 'onClose'> {
  /** Hides "No date". */
  isDateRequired?: boolean;
  isTimeRequired?: boolean;
  /** Called once, after `onClose`. */
  onChange(selection: DueSelection): void;
}

function DuePicker({
  isDateRequired,
  isTimeRequired,
  onChange,
  onClose,
  ...initial
}: DuePickerProps): ReactElement {
  const { today, timeZone } = useToday();
  const weekStartsOn = useWeekStart();
  const [date, setDate] = useState(initial.date ?? today);
  const [time, setTime] = useState(
    () => initial.time ?? (isTimeRequired ? getDefaultTime(date, timeZone) : null),
  );
  const shortcuts = [
    { label: 'Today', icon: 'sun', date: today },
    { label: 'Tomorrow', icon: 'sunrise', date: addCalendarDays(today, 1) },
    {
      label: 'Next week',
      icon: 'skip-forward',
      date: addCalendarDays(getWeekStart(today, MONDAY), 7),
    },
  ] as const;

  function submitSelection(selection: DueSelection): void {
    onClose();
    onChange(selection);
  }

  return (
    <>
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            icon={shortcut.icon}
            onPress={() =>
              isTimeRequired
                ? setDate(shortcut.date)
                : submitSelection({ date: shortcut.date, time })
            }
          />
        ))}
      </ChipRow>
      <DatePicker selectedDate={date} weekStartsOn={weekStartsOn} onSelect={setDate} />
      <TimeRow
        time={time}
        emptyLabel="All day"
        isRequired={isTimeRequired}
        getDefaultTime={() => getDefaultTime(date, timeZone)}
        onChange={setTime}
      />
      <View style={styles.buttons}>
        {!isDateRequired && (
          <Button
            label="No date"
            variant="secondary"
            size="large"
            style={styles.button}
            onPress={() => submitSelection(NO_DUE_DATE)}
          />
        )}
        <Button
          label="Set date"
          size="large"
          style={styles.button}
          onPress={() => submitSelection({ date, time })}
        />
      </View>
    </>
  );
}

export function DuePickerSheet({
  isOpen,
  title = 'Due date',
  ...pickerProps
}: DuePickerProps & SheetVisibility & { title?: string }): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={pickerProps.onClose} title={title}>
      <DuePicker {...pickerProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: Spacing.xs,
  },
  button: { flex: 1 },
});
