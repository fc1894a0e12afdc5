import { createDueFields } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { AlarmPermissionBanner } from '@/features/alarms/components/AlarmPermissionBanner';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { useToday } from '@/shared/hooks/useToday';
import { useSheetState } from '../../hooks/useSheetState';
import { formatAlarm, isAlarmInPast, listAlarmPresets } from '../../utils/alarmOptions';
import { getDueSelection } from '../../utils/dueSelection';
import { getAlarmChanges } from '../../utils/valueChanges';
import { DuePickerSheet } from '../DuePickerSheet';
import { FieldRow, type FieldProps } from './FieldRow';

const CUSTOM_OPTION = 'custom';
const PAST_NOTE = 'This time has passed';

export function AlarmField({ values, onChange }: FieldProps): ReactElement {
  const { type, alarmAt } = values;
  const { today, timeZone } = useToday();
  const sheets = useSheetState<'presets' | 'custom'>();
  const options: Option<string | null>[] = [
    { value: null, label: 'No alarm' },
    ...listAlarmPresets(values, today, timeZone).map((preset) => ({
      value: preset.alarmAt,
      label: preset.label,
      description: isAlarmInPast({ type, alarmAt: preset.alarmAt }) ? PAST_NOTE : undefined,
    })),
    ...(type === 'routine' ? [] : [{ value: CUSTOM_OPTION, label: 'Pick a date and time' }]),
  ];

  return (
    <>
      <FieldRow
        icon="bell"
        label="Alarm"
        value={formatAlarm(values, today, timeZone)}
        note={values.status === 'open' && isAlarmInPast(values) ? PAST_NOTE : null}
        onPress={() => sheets.openSheet('presets')}
      />
      {alarmAt !== null && <AlarmPermissionBanner />}
      <OptionSheet
        {...sheets.getVisibility('presets')}
        title="Alarm"
        options={options}
        selectedValue={options.some(({ value }) => value === alarmAt) ? alarmAt : CUSTOM_OPTION}
        onSelect={(value) =>
          value === CUSTOM_OPTION
            ? sheets.openSheet('custom')
            : onChange(getAlarmChanges(values, value))
        }
      />
      <DuePickerSheet
        {...sheets.getVisibility('custom')}
        {...getDueSelection(alarmAt ? { dueAt: alarmAt, allDay: false } : values, timeZone)}
        title="Alarm time"
        isDateRequired
        isTimeRequired
        onChange={({ date, time }) =>
          onChange({ alarmAt: createDueFields(date, time, timeZone).dueAt })
        }
      />
    </>
  );
}
