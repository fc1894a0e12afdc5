import type { ReactElement } from 'react';
import type { ItemType } from '@/shared/api/generated';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';

const TODAY_TYPES: ItemType[] = ['todo', 'routine', 'reminder'];

interface TodayFilterProps {
  totalCount: number | undefined;
  selectedType: ItemType | null;
  onSelect(type: ItemType | null): void;
}

export function TodayFilter({
  totalCount,
  selectedType,
  onSelect,
}: TodayFilterProps): ReactElement {
  return (
    <ChipRow>
      <Chip
        role="radio"
        label="All Today"
        count={totalCount || undefined}
        isSelected={selectedType === null}
        onPress={() => onSelect(null)}
      />
      {TODAY_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={ITEM_TYPE_APPEARANCE[type].pluralLabel}
          isSelected={selectedType === type}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
}
