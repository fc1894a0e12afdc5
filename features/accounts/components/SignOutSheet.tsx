import { formatCount } from '@dayleaf/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSessionManager } from '@/services/session/SessionContext';
import { loadSyncSummary } from '@/services/sync/syncSummary';
import type { Account } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { showErrorToast } from '@/shared/utils/toast';

function getMessage(email: string, unsyncedCount: number | undefined): string {
  if (unsyncedCount === 0)
    return `This removes the notebook of ${email} from this phone. It stays in your account, and comes back when you sign in.`;
  const changes =
    unsyncedCount === undefined ? 'any changes' : formatCount(unsyncedCount, 'change');
  return `Signing out deletes ${changes} that only this phone has. To keep your work, stay signed in until it has synced.`;
}

export function SignOutSheet({
  account,
  isOpen,
  onClose,
}: SheetVisibility & { account: Account }): ReactElement {
  const sessionManager = useSessionManager();
  const { data: summary, isFetching } = useQuery({
    queryKey: ['signOutSummary', account.id],
    queryFn: async () => loadSyncSummary(await sessionManager.getDatabase(account.id)),
    enabled: isOpen,
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
  const unsyncedCount = summary && summary.pendingCount + summary.rejectedCount;

  function signOut(): void {
    sessionManager.signOut(account.id).catch(() => showErrorToast("Couldn't sign out. Try again."));
  }

  // The sheet waits for the count, so that the user never confirms without its warning.
  return (
    <ConfirmSheet
      isOpen={isOpen && !isFetching}
      onClose={onClose}
      title={unsyncedCount ? "Some changes haven't synced" : 'Sign out?'}
      message={getMessage(account.email, unsyncedCount)}
      confirmLabel={unsyncedCount ? 'Sign out anyway' : 'Sign out'}
      onConfirm={signOut}
    />
  );
}
