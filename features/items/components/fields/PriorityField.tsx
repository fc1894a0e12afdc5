import { useState, type ReactElement } from 'react';
import { PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';
import { PrioritySheet } from '../PrioritySheet';
import { FieldRow, type FieldProps } from './FieldRow';

export function PriorityField({ values, onChange }: FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, color } = PRIORITY_APPEARANCE[values.priority];
  return (
    <>
      <FieldRow
        icon="flag"
        label="Priority"
        value={values.priority === 'none' ? null : label}
        valueColor={color}
        onPress={() => setIsOpen(true)}
      />
      <PrioritySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        priority={values.priority}
        onChange={(priority) => onChange({ priority })}
      />
    </>
  );
}
