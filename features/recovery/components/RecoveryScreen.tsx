import type { ReactElement } from 'react';
import { Button } from '@/shared/components/Button';
import { NoticeScreen } from '@/shared/components/NoticeScreen';

const FIRST_FAILURE = {
  title: 'Something went wrong',
  message: 'Dayleaf hit a problem and had to stop. Everything you saved is still on this phone.',
};

const REPEATED_FAILURE = {
  title: 'Still not working',
  message:
    "Check that your phone has free space, then close Dayleaf and open it again. Don't reinstall it: changes that haven't synced would be lost.",
};

interface RecoveryScreenProps {
  hasRetryFailed: boolean;
  onRetry(): void;
}

export function RecoveryScreen({ hasRetryFailed, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <NoticeScreen {...(hasRetryFailed ? REPEATED_FAILURE : FIRST_FAILURE)}>
      <Button label="Retry" size="large" onPress={onRetry} />
    </NoticeScreen>
  );
}
