import type { ReactElement } from 'react';
import type { ItemStatus } from '@/shared/api/generated';
import { Chip, ChipRow } from '@/shared/components/Chip';
import type { Option } from '@/shared/components/OptionSheet';

const ALL_STATUS_OPTIONS: Option<ItemStatus>[] = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Completed' },
  { value: 'letGo', label: 'Let go' },
  { value: 'archived', label: 'Archived' },
];

interface StatusFilterProps {
  options?: Option<ItemStatus>[];
  selectedStatus: ItemStatus;
  onSelect(status: ItemStatus): void;
}

export function StatusFilter({
  options = ALL_STATUS_OPTIONS,
  selectedStatus,
  onSelect,
}: StatusFilterProps): ReactElement {
  return (
    <ChipRow>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedStatus}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
