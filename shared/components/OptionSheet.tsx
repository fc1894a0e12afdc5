import type { ReactElement } from 'react';
import type { ColorName } from '@/shared/constants/colors';
import { BottomSheet, type SheetVisibility } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
}

interface OptionSheetProps<Value> extends SheetVisibility {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {options.map(({ value, label, description, icon, color = 'textSecondary' }) => (
        <ListRow
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          subtitle={description}
          leading={icon && <Icon name={icon} color={color} />}
          trailing={value === selectedValue && <Icon name="check" color="accent" />}
          hasDivider={false}
          onPress={() => {
            sheetProps.onClose();
            onSelect(value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
