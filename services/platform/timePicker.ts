import type { WallClockTime } from '@dayleaf/core';

/** A compact control that shows `value` and opens the system's time picker. */
export interface TimePickerProps {
  label: string;
  value: WallClockTime;
  onChange(value: WallClockTime): void;
}
