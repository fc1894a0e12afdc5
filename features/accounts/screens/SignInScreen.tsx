import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { createApiClient } from '@/services/api/createApiClient';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { requestSignInCode } from '@/shared/api/generated';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { CodeStep } from '../components/CodeStep';
import { SingleFieldForm } from '../components/SingleFieldForm';
import { WelcomeLayout } from '../components/WelcomeLayout';
import { useBackAction } from '../hooks/useBackAction';
import { emailSchema } from '../utils/emailSchema';
import { describeCodeRequestError } from '../utils/signInErrors';

export function SignInScreen({
  route,
}: StaticScreenProps<{ email: string } | undefined>): ReactElement {
  const goBack = useBackAction();
  const client = createApiClient({ apiUrl: usePlatform().apiUrl });
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useBackButton(isCodeSent, () => setIsCodeSent(false));

  async function sendCode(enteredEmail: string): Promise<void> {
    await requestSignInCode({ client, body: { email: enteredEmail } });
    setEmail(enteredEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent)
    return <CodeStep client={client} email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <WelcomeLayout
      title="Your days, in one notebook"
      message="Sign in or start a new notebook with your email. We'll send you a code, so there's no password to remember."
      onBack={goBack}
    >
      <SingleFieldForm
        label="Email"
        placeholder="name@example.com"
        defaultValue={email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        schema={emailSchema}
        submitLabel="Send code"
        onSubmit={sendCode}
        describeError={describeCodeRequestError}
      />
    </WelcomeLayout>
  );
}
