import { getMonthStart, type CalendarDate } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { BottomSheet, type SheetVisibility } from './BottomSheet';
import { IconButton } from './IconButton';
import { MonthCalendar } from './MonthCalendar';
import { Text } from './Text';

interface DatePickerProps {
  selectedDate: CalendarDate | null;
  weekStartsOn: number;
  onSelect(date: CalendarDate): void;
}

export function DatePicker({
  selectedDate,
  weekStartsOn,
  onSelect,
}: DatePickerProps): ReactElement {
  const { today } = useToday();
  const [month, setMonth] = useState(getMonthStart(selectedDate ?? today));
  const moveByMonths = (monthCount: number): void => setMonth(getMonthStart(month, monthCount));
  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <IconButton
          icon="chevrons-left"
          label="Previous year"
          variant="plain"
          iconColor="textSecondary"
          onPress={() => moveByMonths(-12)}
        />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          onPress={() => moveByMonths(-1)}
        />
        <Text role="heading" variant="bodyStrong" align="center" style={styles.title}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          onPress={() => moveByMonths(1)}
        />
        <IconButton
          icon="chevrons-right"
          label="Next year"
          variant="plain"
          iconColor="textSecondary"
          onPress={() => moveByMonths(12)}
        />
      </View>
      <MonthCalendar
        month={month}
        weekStartsOn={weekStartsOn}
        getDayAppearance={(date) => ({ isSelected: date === selectedDate })}
        onSelectDate={onSelect}
      />
    </View>
  );
}

/** Choosing a date closes the sheet. */
export function DatePickerSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...pickerProps
}: DatePickerProps & SheetVisibility & { title: string }): ReactElement {
  function handleSelect(date: CalendarDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <DatePicker {...pickerProps} onSelect={handleSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows stay under the finger as months change.
  picker: { minHeight: 360 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.sm },
  title: { flex: 1 },
});
