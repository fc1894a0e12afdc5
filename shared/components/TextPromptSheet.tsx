import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet, SheetBody, type SheetVisibility } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

interface TextPromptProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  maxLength?: number;
  /** Receives trimmed, non-empty text. Resolving to false keeps the sheet open with the text. */
  onSubmit(text: string): Promise<boolean>;
}

function TextPromptForm({
  label,
  initialValue = '',
  placeholder,
  submitLabel = 'Save',
  maxLength = MAX_TITLE_LENGTH,
  onSubmit,
  onClose,
}: TextPromptProps & Pick<SheetVisibility, 'onClose'>): ReactElement {
  const schema = z.object({
    text: z
      .string()
      .trim()
      .min(1, `${label} can't be empty.`)
      .max(maxLength, `Use at most ${maxLength} characters.`),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: initialValue },
  });
  const { isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(async ({ text }) => {
    if (await onSubmit(text)) onClose();
  });

  return (
    <SheetBody>
      <FormTextField
        label={label}
        placeholder={placeholder}
        control={control}
        name="text"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={submitForm} />
    </SheetBody>
  );
}

/** Asks for one line of text, as for a name. */
export function TextPromptSheet({
  isOpen,
  title,
  ...formProps
}: TextPromptProps & SheetVisibility & { title: string }): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <TextPromptForm {...formProps} />
    </BottomSheet>
  );
}
