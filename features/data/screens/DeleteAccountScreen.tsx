import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { describeRequestError } from '@/services/api/apiErrors';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { deleteAccountEverywhere } from '@/services/session/deleteAccount';
import { useAccount, useSessionManager } from '@/services/session/SessionContext';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { StackHeader } from '@/shared/components/Header';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/utils/toast';
import { StepBanner, StepLayout } from '../components/StepLayout';

export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const { apiUrl } = usePlatform();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAccountEverywhere(sessionManager, apiUrl, account.id),
    onSuccess: () => showToast('Your account has been deleted'),
  });

  return (
    <Screen>
      <StackHeader title="Delete account" />
      {isOffline && (
        <StepBanner
          icon="wifi-off"
          message="You're offline. Deleting your account needs a connection."
        />
      )}
      {error && !isOffline && (
        <StepBanner tone="danger" icon="alert-circle" message={describeRequestError(error)} />
      )}
      <StepLayout
        icon="trash-2"
        title="This can't be undone"
        message={`Deleting ${account.email} erases it at once. Back it up first if you may want anything later.`}
        actions={
          <>
            <Button
              label="Back up first"
              icon="archive"
              variant="secondary"
              size="large"
              isDisabled={isPending}
              onPress={() => navigation.navigate('Backup')}
            />
            <Button
              label="Delete my account"
              variant="danger"
              size="large"
              isDisabled={isOffline}
              isLoading={isPending}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      >
        <ListRow
          icon="book"
          title="Your notebook is erased"
          subtitle="With its photos, from the server and this phone"
        />
        <ListRow
          icon="link"
          title="Sharing ends"
          subtitle="Public links and transfer offers stop working"
        />
        <ListRow
          icon="smartphone"
          title="Other devices lose access"
          subtitle="Remove the account there to erase their copies"
        />
      </StepLayout>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account forever?"
        message={`Everything in ${account.email} will be erased. Nobody can bring it back, except from a backup of your own.`}
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        onConfirm={() => mutate()}
      />
    </Screen>
  );
}
