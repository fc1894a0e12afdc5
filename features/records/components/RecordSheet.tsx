import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { deleteEntity } from '@/services/commands/entities';
import { createRecord, updateRecord, type RecordChanges } from '@/services/commands/records';
import { useCommand } from '@/services/hooks/useCommand';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { RecordField } from '@/shared/api/generated';
import { BottomSheet, SheetBody } from '@/shared/components/BottomSheet';
import { Chip } from '@/shared/components/Chip';
import { DatePickerSheet } from '@/shared/components/DatePicker';
import { FormButtons } from '@/shared/components/FormButtons';
import { Spacing } from '@/shared/constants/layout';
import type { TargetSheet } from '@/shared/hooks/useTargetSheet';
import { useToday } from '@/shared/hooks/useToday';
import { getDeviceLocale } from '@/shared/utils/deviceLocale';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { showToast } from '@/shared/utils/toast';
import { useRecordFields } from '../hooks/useRecordQueries';
import { createFormValues, createRecordSchema, type RecordTarget } from '../utils/recordForm';
import { RecordValueInput } from './RecordValueInput';

interface RecordFormSheetProps {
  sheet: TargetSheet<RecordTarget>;
  target: RecordTarget;
  fields: RecordField[];
}

// The form's state lives outside the sheet, so that typed values survive a dismissal.
function RecordFormSheet({ sheet, target, fields }: RecordFormSheetProps): ReactElement {
  const { record, focusedFieldId } = target;
  const runCommand = useCommand();
  const { today } = useToday();
  const weekStartsOn = useWeekStart();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [initialValues] = useState(() => createFormValues(target, fields, getDeviceLocale()));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRecordSchema(fields, initialValues, getDeviceLocale())),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting } = formState;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const dateLabel = formatRelativeDate(date, today);

  function saveRecord(changes: RecordChanges): Promise<boolean> {
    return runCommand(
      (database) =>
        record
          ? updateRecord(database, record.id, changes)
          : createRecord(database, { date, values: changes.values }),
      { undoMessage: isDirty ? 'Record saved' : undefined },
    );
  }

  const submitForm = handleSubmit(async (changes) => {
    // A second tap while the sheet closes would add the record twice.
    if (sheet.isOpen && (await saveRecord(changes))) sheet.close();
  });
  const submitAndAddAnother = handleSubmit(async (changes) => {
    if (await saveRecord(changes)) sheet.open({ date, focusedFieldId });
  });

  function deleteRecord(recordId: string): void {
    sheet.close();
    void runCommand((database) => deleteEntity(database, 'record', recordId), {
      undoMessage: 'Record deleted',
    });
  }

  function handleDismiss(): void {
    sheet.close();
    if (isDirty) showToast('Record not saved', { label: 'Keep editing', onPress: sheet.reopen });
  }

  return (
    <>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={handleDismiss}
        title={record ? 'Edit record' : 'New record'}
      >
        <SheetBody>
          <View style={styles.row}>
            <Chip
              label={dateLabel}
              accessibilityLabel={`Date, ${dateLabel}`}
              icon="calendar"
              isSelected
              onPress={() => setIsDatePickerOpen(true)}
            />
            {record && <Chip label="Add another" icon="plus" onPress={submitAndAddAnother} />}
          </View>
          <View style={styles.inputs}>
            {fields.map((field) => (
              <RecordValueInput
                key={field.id}
                control={control}
                field={field}
                autoFocus={field.id === focusedFieldId}
                onSubmit={submitForm}
              />
            ))}
          </View>
          <FormButtons
            subject="record"
            isSaving={isSubmitting}
            onSave={submitForm}
            destructiveAction={
              record ? { label: 'Delete', onPress: () => deleteRecord(record.id) } : null
            }
          />
        </SheetBody>
      </BottomSheet>
      <DatePickerSheet
        title="Date"
        isOpen={isDatePickerOpen}
        selectedDate={date}
        weekStartsOn={weekStartsOn}
        onClose={() => setIsDatePickerOpen(false)}
        onSelect={setDate}
      />
    </>
  );
}

/** Adds, edits or deletes one record. */
export function RecordSheet({ sheet }: { sheet: TargetSheet<RecordTarget> }): ReactElement | null {
  const fields = useRecordFields().data;
  if (!sheet.target || !fields) return null;
  return (
    <RecordFormSheet key={sheet.openCount} sheet={sheet} target={sheet.target} fields={fields} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
});
