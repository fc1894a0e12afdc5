import { useState, type ReactElement } from 'react';
import { deleteRecordField, moveRecordField } from '@/services/commands/records';
import { useCommand } from '@/services/hooks/useCommand';
import type { RecordField } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { useHasFieldValues } from '../hooks/useRecordQueries';

interface FieldMenuSheetProps extends SheetVisibility {
  field: RecordField;
  fields: RecordField[];
  onEdit(field: RecordField): void;
}

export function FieldMenuSheet({
  field,
  fields,
  onEdit,
  ...visibility
}: FieldMenuSheetProps): ReactElement {
  const runCommand = useCommand();
  const hasValues = useHasFieldValues(field.id);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const index = fields.findIndex(({ id }) => id === field.id);

  const moveField = (offset: number): Promise<boolean> =>
    runCommand((database) => moveRecordField(database, field.id, index + offset));
  const deleteField = (): Promise<boolean> =>
    runCommand((database) => deleteRecordField(database, field.id), {
      undoMessage: 'Field deleted',
    });

  return (
    <>
      <MenuSheet
        {...visibility}
        title={field.name}
        actions={[
          { label: 'Edit field', icon: 'edit-2', onPress: () => onEdit(field) },
          {
            label: 'Move left',
            icon: 'arrow-left',
            isHidden: index === 0,
            onPress: () => moveField(-1),
          },
          {
            label: 'Move right',
            icon: 'arrow-right',
            isHidden: index === fields.length - 1,
            onPress: () => moveField(1),
          },
          {
            label: 'Delete field',
            icon: 'trash-2',
            isDestructive: true,
            onPress: hasValues === false ? deleteField : () => setIsConfirmOpen(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title={`Delete ${field.name}?`}
        message="Everything you recorded in this column goes with it. Fields aren't kept in Trash."
        confirmLabel="Delete field and values"
        onClose={() => setIsConfirmOpen(false)}
        onConfirm={deleteField}
      />
    </>
  );
}
