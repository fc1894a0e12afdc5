import { useState, type ReactElement } from 'react';
import type { TimePickerProps } from '@/services/platform/timePicker';
import { TextInput } from '@/shared/components/TextField';
import { MIN_TOUCH_TARGET, Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Takes the time as `HH:mm` text. */
export function StandInTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    const isComplete = TIME_PATTERN.test(text);
    setIncompleteText(isComplete ? null : text);
    if (isComplete) onChange(text);
  }

  return (
    <TextInput
      label={label}
      variant="bodyStrong"
      value={incompleteText ?? value}
      onChangeText={handleChangeText}
      onBlur={() => setIncompleteText(null)}
      style={useStyles().input}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    width: 84,
    minHeight: MIN_TOUCH_TARGET,
    textAlign: 'center',
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
