import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RecordChanges } from '@/services/commands/records';
import type { RecordField } from '@/shared/api/generated';
import { FormTextField } from '@/shared/components/FormTextField';
import type { TextInputProps } from '@/shared/components/TextField';
import { getFieldUnit } from '../utils/formatRecords';
import type { RecordFormValues } from '../utils/recordForm';

/** A longer label would wrap, and put its input out of line with the one beside it. */
const MAX_HALF_WIDTH_LABEL_LENGTH = 20;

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
  const { fontScale } = useWindowDimensions();
  const unit = getFieldUnit(field);
  const label = unit === '' ? name : `${name} (${unit})`;
  const isFullWidth = kind === 'text' || label.length * fontScale > MAX_HALF_WIDTH_LABEL_LENGTH;
  return (
    <View style={isFullWidth ? styles.fullWidth : styles.halfWidth}>
      <FormTextField
        {...INPUT_PROPS[kind]}
        label={label}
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
