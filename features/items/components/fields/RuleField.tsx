import { useState, type ReactElement } from 'react';
import { useToday } from '@/shared/hooks/useToday';
import { formatSchedule } from '../../utils/formatSchedule';
import { getRuleChanges } from '../../utils/valueChanges';
import { RoutineRuleSheet } from '../RoutineRuleSheet';
import { FieldRow, type FieldProps } from './FieldRow';

export function RuleField({ values: { routineRule }, onChange }: FieldProps): ReactElement {
  const { today } = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon="repeat"
        label="Repeat"
        value={routineRule && formatSchedule(routineRule, today)}
        onPress={() => setIsOpen(true)}
      />
      <RoutineRuleSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        rule={routineRule}
        onChange={(rule) => onChange(getRuleChanges(rule))}
      />
    </>
  );
}
