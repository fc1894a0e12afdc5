import type { ReactElement } from 'react';
import { describeRequestError, isOfflineError } from '@/services/api/apiErrors';
import { EmptyState } from '@/shared/components/EmptyState';

interface RequestErrorStateProps {
  /** What failed to load, such as "this board". */
  subject: string;
  error: unknown;
  onRetry(): void;
}

export function RequestErrorState({
  subject,
  error,
  onRetry,
}: RequestErrorStateProps): ReactElement {
  const action = { label: 'Retry', onPress: onRetry };
  return isOfflineError(error) ? (
    <EmptyState
      icon="cloud-off"
      title="You're offline"
      message={`Connect to the internet to see ${subject}.`}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      title={`Couldn't load ${subject}`}
      message={describeRequestError(error)}
      action={action}
    />
  );
}
