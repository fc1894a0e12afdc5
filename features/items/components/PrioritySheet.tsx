import type { ReactElement } from 'react';
import type { Priority } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { PRIORITIES, PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';

const OPTIONS = PRIORITIES.map((value): Option<Priority> => ({
  value,
  icon: 'flag',
  ...PRIORITY_APPEARANCE[value],
}));

interface PrioritySheetProps extends SheetVisibility {
  priority: Priority | undefined;
  onChange(priority: Priority): void;
}

export function PrioritySheet({
  priority,
  onChange,
  ...visibility
}: PrioritySheetProps): ReactElement {
  return (
    <OptionSheet
      {...visibility}
      title="Priority"
      options={OPTIONS}
      selectedValue={priority}
      onSelect={onChange}
    />
  );
}
