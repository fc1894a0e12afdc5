import { useState, type ReactElement } from 'react';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A setting that shows its current option and opens a sheet of the others. */
export function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(
    (option) => option.value === sheetProps.selectedValue,
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
