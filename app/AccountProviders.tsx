import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient } from '@/services/session/accountSession';
import {
  AccountContext,
  AccountSessionContext,
  useSessionState,
} from '@/services/session/SessionContext';
import { ToastHost } from '@/shared/components/ToastHost';

/** Provides the active account. Its key remounts `children` for each session, so no screen, sheet or toast outlives one. */
export function AccountProviders({ children }: { children: ReactNode }): ReactElement {
  const { activeSession, savedAccounts } = useSessionState();
  const [signedOutQueryClient] = useState(createQueryClient);
  const savedAccount = savedAccounts.find(({ account }) => account.id === activeSession?.accountId);

  return (
    <AccountSessionContext key={activeSession?.sessionId} value={activeSession}>
      <AccountContext value={savedAccount?.account ?? null}>
        <QueryClientProvider client={activeSession?.queryClient ?? signedOutQueryClient}>
          {children}
          <ToastHost />
        </QueryClientProvider>
      </AccountContext>
    </AccountSessionContext>
  );
}
