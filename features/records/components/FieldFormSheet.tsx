import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { createRecordField, updateRecordField } from '@/services/commands/records';
import { useCommand } from '@/services/hooks/useCommand';
import type { RecordField } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet, SheetBody } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Text } from '@/shared/components/Text';
import type { TargetSheet } from '@/shared/hooks/useTargetSheet';
import { showToast } from '@/shared/utils/toast';
import { useHasFieldValues } from '../hooks/useRecordQueries';
import { createFieldSchema, FIELD_KINDS, fieldKindSchema } from '../utils/fieldDefinitions';

const KIND_OPTIONS = fieldKindSchema.options.map((value) => ({
  value,
  label: FIELD_KINDS[value].label,
}));

interface FieldFormSheetProps {
  /** A null target adds a field. */
  sheet: TargetSheet<RecordField | null>;
  fields: RecordField[];
}

/** Needs `sheet.openCount` as its key. */
export function FieldFormSheet({ sheet, fields }: FieldFormSheetProps): ReactElement {
  const field = sheet.target;
  const runCommand = useCommand();
  const isKindFixed = useHasFieldValues(field?.id ?? null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFieldSchema(fields.filter(({ id }) => id !== field?.id))),
    defaultValues: {
      name: field?.name ?? '',
      kind: field?.kind ?? 'number',
      unit: field?.unit ?? '',
    },
  });
  const { isDirty, isSubmitting } = formState;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  const submitForm = handleSubmit(async (definition) => {
    const isSaved = await runCommand((database) =>
      field
        ? updateRecordField(database, field.id, definition)
        : createRecordField(database, definition),
    );
    if (isSaved) sheet.close();
  });

  function handleDismiss(): void {
    sheet.close();
    if (isDirty) showToast('Field not saved', { label: 'Keep editing', onPress: sheet.reopen });
  }

  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={handleDismiss}
      title={field ? 'Edit field' : 'New field'}
    >
      <SheetBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="What do you want to track?"
          autoFocus={!field}
        />
        {isKindFixed ? (
          <Banner
            icon="lock"
            message={`This stays a ${FIELD_KINDS[kind].label.toLowerCase()} field, because it has records.`}
          />
        ) : (
          <View style={styles.kind}>
            <Text variant="label" color="textSecondary">
              Kind
            </Text>
            <SegmentedControl options={KIND_OPTIONS} selectedValue={kind} onSelect={setKind} />
            <Text variant="detail" color="textSecondary">
              {FIELD_KINDS[kind].description}
            </Text>
          </View>
        )}
        {kind === 'number' && (
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="Optional, like km or pages"
            autoCapitalize="none"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        )}
        <Button label="Save field" size="large" isLoading={isSubmitting} onPress={submitForm} />
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ kind: { gap: 6 } });
