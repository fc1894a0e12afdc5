import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import type { TextInputProps } from '@/shared/components/TextField';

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
  const { isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(({ value }) =>
    onSubmit(value).catch((error: unknown) => setError('value', { message: describeError(error) })),
  );

  return (
    <>
      <FormTextField
        {...inputProps}
        control={control}
        name="value"
        enterKeyHint="go"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
