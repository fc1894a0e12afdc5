import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/shared/components/Button';
import { DisplayNameForm } from '../components/DisplayNameForm';
import { WelcomeLayout } from '../components/WelcomeLayout';

export function DisplayNameScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <WelcomeLayout
      title="What should we call you?"
      message="Dayleaf greets you by this name. You can change it in Settings."
    >
      <DisplayNameForm submitLabel="Open my notebook" />
      <Button
        label="Use another account"
        variant="plain"
        onPress={() => navigation.navigate('Accounts')}
      />
    </WelcomeLayout>
  );
}
