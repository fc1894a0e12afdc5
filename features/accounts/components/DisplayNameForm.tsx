import { MAX_DISPLAY_NAME_LENGTH } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { describeRequestError } from '@/services/api/apiErrors';
import {
  useAccount,
  useAccountSession,
  useSessionManager,
} from '@/services/session/SessionContext';
import { updateAccount } from '@/shared/api/generated';
import { SingleFieldForm } from './SingleFieldForm';

const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter the name you go by.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

export function DisplayNameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?(): void;
}): ReactElement {
  const sessionManager = useSessionManager();
  const { apiClient } = useAccountSession();
  const account = useAccount();

  async function saveDisplayName(displayName: string): Promise<void> {
    const { data: updatedAccount } = await updateAccount({
      client: apiClient,
      body: { displayName },
    });
    await sessionManager.updateProfile(updatedAccount);
    onSaved?.();
  }

  return (
    <SingleFieldForm
      label="Your name"
      defaultValue={account.displayName}
      autoFocus
      autoComplete="given-name"
      autoCapitalize="words"
      schema={displayNameSchema}
      submitLabel={submitLabel}
      onSubmit={saveDisplayName}
      describeError={describeRequestError}
    />
  );
}
