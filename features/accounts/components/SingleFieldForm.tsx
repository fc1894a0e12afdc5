import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { TextField, type TextInputProps } from '@/shared/components/TextField';

interface SingleFieldFormProps extends TextInputProps {
  schema: z.ZodType<string, string>;
  submitLabel: string;
  onSubmit(value: string): Promise<unknown>;
  describeError(error: unknown): string;
}

/** A field and its button. A failed request shows under the field, and the text stays. */
export function SingleFieldForm({
  schema,
  submitLabel,
  onSubmit,
  describeError,
  defaultValue = '',
  ...inputProps
}: SingleFieldFormProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: defaultValue },
  });
  const { field, fieldState, formState } = useController({ control, name: 'value' });
  const submitForm = handleSubmit(({ value }) =>
    onSubmit(value).catch((error: unknown) => setError('value', { message: describeError(error) })),
  );

  return (
    <>
      <TextField
        {...inputProps}
        value={field.value}
        error={fieldState.error?.message}
        enterKeyHint="go"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={submitLabel}
        size="large"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
