import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SavedAccount } from '@/services/session/savedAccounts';
import { useSessionManager, useSessionState } from '@/services/session/SessionContext';
import { Button } from '@/shared/components/Button';
import { showErrorToast } from '@/shared/utils/toast';
import { AccountCard } from '../components/AccountCard';
import { WelcomeLayout } from '../components/WelcomeLayout';
import { useBackAction } from '../hooks/useBackAction';

export function AccountsScreen(): ReactElement {
  const navigation = useNavigation();
  const goBack = useBackAction();
  const sessionManager = useSessionManager();
  const { savedAccounts, activeSession } = useSessionState();

  function openAccount({ account, token }: SavedAccount): void {
    if (token === null) navigation.navigate('SignIn', { email: account.email });
    else if (account.id === activeSession?.accountId) navigation.goBack();
    else
      sessionManager
        .switchAccount(account.id)
        .catch(() => showErrorToast("Couldn't open that notebook. Try again."));
  }

  return (
    <WelcomeLayout
      title="Accounts"
      message="Each account keeps its own notebook on this phone."
      onBack={goBack}
    >
      {savedAccounts.map((savedAccount) => (
        <AccountCard
          key={savedAccount.account.id}
          savedAccount={savedAccount}
          isActive={savedAccount.account.id === activeSession?.accountId}
          onPress={() => openAccount(savedAccount)}
        />
      ))}
      <Button
        label="Add account"
        icon="plus"
        variant="tinted"
        size="large"
        onPress={() => navigation.navigate('SignIn')}
      />
    </WelcomeLayout>
  );
}
