import type { ReactElement } from 'react';
import type { ItemType } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { ITEM_TYPE_APPEARANCE, ITEM_TYPES } from '@/shared/constants/itemAppearance';

const DESCRIPTIONS: Record<ItemType, string> = {
  todo: 'Something to finish once',
  routine: 'Repeats, and builds a streak',
  memo: 'A note with checklists and photos',
  reminder: 'Rings at a time you choose',
  event: 'A moment on your timeline',
};

const OPTIONS = ITEM_TYPES.map((value): Option<ItemType> => ({
  value,
  description: DESCRIPTIONS[value],
  ...ITEM_TYPE_APPEARANCE[value],
}));

interface ItemTypeSheetProps extends SheetVisibility {
  type: ItemType;
  onChange(type: ItemType): void;
}

export function ItemTypeSheet({ type, onChange, ...visibility }: ItemTypeSheetProps): ReactElement {
  return (
    <OptionSheet
      {...visibility}
      title="Type"
      options={OPTIONS}
      selectedValue={type}
      onSelect={onChange}
    />
  );
}
