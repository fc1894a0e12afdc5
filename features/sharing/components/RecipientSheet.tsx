import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '@/features/accounts/utils/emailSchema';
import { useAccount } from '@/services/session/SessionContext';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import { Text } from '@/shared/components/Text';

interface RecipientSheetProps extends SheetVisibility {
  onSubmit(email: string): void;
}

/** The form is outside the sheet's content, so a typed address is still there when it reopens. */
export function RecipientSheet({ onSubmit, ...visibility }: RecipientSheetProps): ReactElement {
  const ownEmail = useAccount().email;
  const recipientSchema = emailSchema.refine(
    (email) => email !== ownEmail,
    "That's your own address. Enter the new owner's.",
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: recipientSchema })),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <BottomSheet {...visibility} title="Transfer ownership">
      <SheetBody>
        <Text color="textSecondary">
          The offer waits in their Transfer Inbox, even if they join Dayleaf later.
        </Text>
        <FormTextField
          control={control}
          name="email"
          label="New owner's email"
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={() => submitForm()}
        />
        <Button label="Review transfer" size="large" onPress={submitForm} />
      </SheetBody>
    </BottomSheet>
  );
}
