import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import type { RecordChanges } from '@/services/commands/records';
import type { RecordField } from '@/shared/api/generated';
import { FormTextField } from '@/shared/components/FormTextField';
import type { TextInputProps } from '@/shared/components/TextField';
import { getFieldUnit } from '../utils/formatRecords';
import type { RecordFormValues } from '../utils/recordForm';

const INPUT_PROPS: Record<RecordField['kind'], Partial<TextInputProps>> = {
  // The numeric keypad of iOS has no minus sign.
  number: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
  duration: {
    placeholder: '90 or 1h 30m',
    keyboardType: 'numbers-and-punctuation',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  text: {},
};

interface RecordValueInputProps {
  control: Control<RecordFormValues, unknown, RecordChanges>;
  field: RecordField;
  autoFocus: boolean;
  onSubmit(): void;
}

export function RecordValueInput({
  control,
  field,
  autoFocus,
  onSubmit,
}: RecordValueInputProps): ReactElement {
  const { id, name, kind } = field;
  const unit = getFieldUnit(field);
  return (
    <View style={kind === 'text' ? styles.fullWidth : styles.halfWidth}>
      <FormTextField
        {...INPUT_PROPS[kind]}
        label={unit === '' ? name : `${name} (${unit})`}
        control={control}
        name={`texts.${id}`}
        autoFocus={autoFocus}
        selectTextOnFocus={kind !== 'text'}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, width: '40%' },
});
