import { isCompletableType } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/shared/hooks/useToday';
import { formatDateAndTime } from '@/shared/utils/formatDate';
import { getDueSelection } from '../../utils/dueSelection';
import { getDueChanges } from '../../utils/valueChanges';
import { DuePickerSheet } from '../DuePickerSheet';
import { FieldRow, type FieldProps } from './FieldRow';

export function DueField({ values, onChange }: FieldProps): ReactElement {
  const { today, timeZone } = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { date, time } = getDueSelection(values, timeZone);
  const isDeadline = isCompletableType(values.type);
  const isOverdue = isDeadline && values.status === 'open' && date !== null && date < today;
  return (
    <>
      <FieldRow
        icon="calendar"
        label={isDeadline ? 'Due' : 'Date'}
        value={date && formatDateAndTime(date, time, today)}
        valueColor={isOverdue ? 'danger' : undefined}
        note={isOverdue ? 'Overdue' : null}
        onPress={() => setIsOpen(true)}
      />
      <DuePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={isDeadline ? 'Due date' : 'Date'}
        date={date}
        time={time}
        isDateRequired={values.type === 'event'}
        onChange={(selection) => onChange(getDueChanges(values, selection, timeZone))}
      />
    </>
  );
}
