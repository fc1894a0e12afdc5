import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/shared/components/Chip';
import type { Option } from '@/shared/components/OptionSheet';

export type ArchiveStatus = 'open' | 'archived';

const STATUS_OPTIONS: Option<ArchiveStatus>[] = [
  { value: 'open', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

interface ArchiveFilterProps {
  selectedStatus: ArchiveStatus;
  onSelect(status: ArchiveStatus): void;
}

/** The filter of a list whose items cannot be completed. */
export function ArchiveFilter({ selectedStatus, onSelect }: ArchiveFilterProps): ReactElement {
  return (
    <ChipRow>
      {STATUS_OPTIONS.map(({ value, label }) => (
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
