import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import type { RecordChanges } from '@/services/commands/records';
import type { RecordField } from '@/shared/api/generated';
import { TextField, type TextInputProps } from '@/shared/components/TextField';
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
  field: { id, name, kind, unit },
  autoFocus,
  onSubmit,
}: RecordValueInputProps): ReactElement {
  const { field, fieldState } = useController({ control, name: `texts.${id}` });
  return (
    <View style={kind === 'text' ? styles.fullWidth : styles.halfWidth}>
      <TextField
        {...INPUT_PROPS[kind]}
        label={kind === 'number' && unit !== '' ? `${name} (${unit})` : name}
        value={field.value ?? ''}
        error={fieldState.error?.message}
        autoFocus={autoFocus}
        selectTextOnFocus={kind !== 'text'}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => onSubmit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, width: '40%' },
});
