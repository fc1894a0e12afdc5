import { SIGN_IN_CODE_LENGTH } from '@dayleaf/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiClient } from '@/services/api/createApiClient';
import { useSessionManager } from '@/services/session/SessionContext';
import { createSession, requestSignInCode } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/TextField';
import { showErrorToast, showToast } from '@/shared/utils/toast';
import { describeCodeError, describeCodeRequestError } from '../utils/signInErrors';
import { WelcomeLayout } from './WelcomeLayout';

interface CodeStepProps {
  client: ApiClient;
  email: string;
  onBack(): void;
}

export function CodeStep({ client, email, onBack }: CodeStepProps): ReactElement {
  const sessionManager = useSessionManager();
  const [code, setCode] = useState('');

  const signIn = useMutation({
    mutationFn: async (enteredCode: string) => {
      const { data: session } = await createSession({ client, body: { email, code: enteredCode } });
      await sessionManager.addAccount(session);
    },
  });

  const resend = useMutation({
    mutationFn: () => requestSignInCode({ client, body: { email } }),
    onError: (error) => showErrorToast(describeCodeRequestError(error)),
    onSuccess: () => {
      setCode('');
      signIn.reset();
      showToast('A new code is on its way');
    },
  });

  // The field has no maxLength, which would cut a pasted code that holds spaces.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code || signIn.isPending) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  }

  return (
    <WelcomeLayout
      title="Check your email"
      message={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
      onBack={onBack}
    >
      <TextField
        label="Code"
        variant="title"
        value={code}
        error={signIn.isError ? describeCodeError(signIn.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        style={styles.code}
      />
      <Button
        label="Sign in"
        size="large"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <Button
        label="Send a new code"
        variant="plain"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, letterSpacing: 10, textAlign: 'center' },
});
