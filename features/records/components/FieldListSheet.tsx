import type { ReactElement } from 'react';
import type { RecordField } from '@/shared/api/generated';
import { BottomSheet, type SheetVisibility } from '@/shared/components/BottomSheet';
import { ListRow } from '@/shared/components/ListRow';
import { FIELD_KINDS } from '../utils/fieldDefinitions';
import { getFieldUnit } from '../utils/formatRecords';
import { StarterFields } from './StarterFields';

interface FieldListSheetProps extends SheetVisibility {
  fields: RecordField[];
  onSelectField(field: RecordField): void;
  onAddField(): void;
}

export function FieldListSheet({
  fields,
  onSelectField,
  onAddField,
  ...visibility
}: FieldListSheetProps): ReactElement {
  return (
    <BottomSheet {...visibility} title="Fields">
      {fields.map((field) => (
        <ListRow
          key={field.id}
          title={field.name}
          value={getFieldUnit(field) || FIELD_KINDS[field.kind].label}
          icon={FIELD_KINDS[field.kind].icon}
          hasChevron
          onPress={() => {
            visibility.onClose();
            onSelectField(field);
          }}
        />
      ))}
      <ListRow
        title="Add a field"
        icon="plus"
        color="accent"
        hasDivider={false}
        onPress={() => {
          visibility.onClose();
          onAddField();
        }}
      />
      <StarterFields fields={fields} />
    </BottomSheet>
  );
}
