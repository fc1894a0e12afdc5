import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { useTheme } from '@/shared/hooks/useTheme';
import { is24HourClock } from '@/shared/utils/deviceLocale';
import { formatTime } from '@/shared/utils/formatDate';
import type { TimePickerProps } from '../timePicker';

export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // The picker takes a Date. This day has no daylight-saving change, so every time exists on it.
  const pickerValue = new Date(`2021-01-20T${value}:00`);
  const handleValueChange = (_event: unknown, date: Date): void => onChange(format(date, 'HH:mm'));

  if (Platform.OS === 'android') {
    const openDialog = (): void =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: pickerValue,
        is24Hour: is24HourClock() ?? false,
        onValueChange: handleValueChange,
      });
    return (
      <Chip
        label={formatTime(value)}
        accessibilityLabel={`${label}, ${formatTime(value)}`}
        icon="clock"
        isSelected
        onPress={openDialog}
      />
    );
  }
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      value={pickerValue}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
    />
  );
}
