import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RecordValueInput } from '@/features/records/components/RecordValueInput';
import { createFormValues, createRecordSchema } from '@/features/records/utils/recordForm';
import type { CreateRecordCard, RecordField, RecordValueDraft } from '@/shared/api/generated';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Spacing } from '@/shared/constants/layout';
import { getDeviceLocale } from '@/shared/utils/deviceLocale';

interface RecordValuesFormProps extends Pick<SheetVisibility, 'onClose'> {
  card: CreateRecordCard;
  fields: RecordField[];
  onChange(values: RecordValueDraft[]): Promise<boolean>;
}

function RecordValuesForm({
  card,
  fields,
  onChange,
  onClose,
}: RecordValuesFormProps): ReactElement {
  const { id, date } = card;
  const locale = getDeviceLocale();
  const values = Object.fromEntries(card.values.map(({ fieldId, value }) => [fieldId, value]));
  const { control, handleSubmit } = useForm({
    // Compared with empty texts, every value that is filled in counts as a change.
    resolver: zodResolver(createRecordSchema(fields, { date, texts: {} }, locale)),
    defaultValues: createFormValues({ date, record: { id, date, values } }, fields, locale),
  });

  const submitForm = handleSubmit(async (changes) => {
    const newValues = fields.flatMap(({ id: fieldId, name, unit, kind }) => {
      const value = changes.values[fieldId] ?? null;
      return value === null ? [] : { fieldId, name, unit, kind, value };
    });
    if (await onChange(newValues)) onClose();
  });

  return (
    <SheetBody>
      <View style={styles.inputs}>
        {fields.map((field, index) => (
          <RecordValueInput
            key={field.id}
            control={control}
            field={field}
            autoFocus={index === 0}
            onSubmit={submitForm}
          />
        ))}
      </View>
      <Button label="Save" size="large" onPress={submitForm} />
    </SheetBody>
  );
}

export function RecordValuesSheet({
  isOpen,
  ...formProps
}: RecordValuesFormProps & SheetVisibility): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose} title="Edit record">
      <RecordValuesForm {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
});
