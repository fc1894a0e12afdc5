import { MAX_LET_GO_REASON_LENGTH } from '@dayleaf/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { quoteTitle } from '../utils/quoteTitle';

const SUGGESTED_REASONS = ['Plans changed', 'Not worth the time', 'Someone else did it'];

const letGoSchema = z.object({
  reason: z
    .string()
    .trim()
    .max(
      MAX_LET_GO_REASON_LENGTH,
      `A reason can have up to ${MAX_LET_GO_REASON_LENGTH} characters.`,
    ),
});

interface LetGoSheetProps extends SheetVisibility {
  itemTitle?: string;
  initialReason?: string;
  /** Receives the trimmed reason, which may be empty. The sheet then closes, unless this resolves to false. */
  onConfirm(reason: string): void | Promise<boolean | void>;
}

interface LetGoFormProps {
  itemTitle: string | undefined;
  initialReason: string;
  onChangeReason(reason: string): void;
  onSubmit(reason: string): Promise<void>;
}

function LetGoForm({
  itemTitle,
  initialReason,
  onChangeReason,
  onSubmit,
}: LetGoFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(letGoSchema),
    defaultValues: { reason: initialReason },
    mode: 'onChange',
  });
  const { field, fieldState, formState } = useController({ control, name: 'reason' });

  function changeReason(reason: string): void {
    field.onChange(reason);
    onChangeReason(reason);
  }

  return (
    <>
      <SheetBody>
        <Text color="textSecondary">
          {itemTitle ? quoteTitle(itemTitle) : 'This'} closes without being finished. You can reopen
          it any time.
        </Text>
        <TextField
          label="Reason (optional)"
          placeholder="A note for when you look back"
          multiline
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={changeReason}
        />
      </SheetBody>
      <ChipRow>
        {SUGGESTED_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => changeReason(`${field.value}\n${reason}`.trim())}
          />
        ))}
      </ChipRow>
      <SheetBody>
        <Button
          label="Let go"
          icon="wind"
          size="large"
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(({ reason }) => onSubmit(reason))}
        />
      </SheetBody>
    </>
  );
}

export function LetGoSheet({
  isOpen,
  onClose,
  itemTitle,
  initialReason = '',
  onConfirm,
}: LetGoSheetProps): ReactElement {
  // A reason that was typed and then dismissed comes back for the same item.
  const [draft, setDraft] = useState<{ itemTitle?: string; reason: string } | null>(null);

  async function submitReason(reason: string): Promise<void> {
    if ((await onConfirm(reason)) === false) return;
    setDraft(null);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Let it go?">
      <LetGoForm
        itemTitle={itemTitle}
        initialReason={draft && draft.itemTitle === itemTitle ? draft.reason : initialReason}
        onChangeReason={(reason) => setDraft({ itemTitle, reason })}
        onSubmit={submitReason}
      />
    </BottomSheet>
  );
}
