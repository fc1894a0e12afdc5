import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/shared/api/generated';
import type { AccountSession } from './accountSession';
import type { SessionManager, SessionState } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const AccountSessionContext = createContext<AccountSession | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager requires a SessionManagerContext');
  return sessionManager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

/** For screens that are mounted only while an account is active. */
export function useAccountSession(): AccountSession {
  const session = use(AccountSessionContext);
  if (!session) throw new Error('useAccountSession requires an active account');
  return session;
}

/** Returns the profile of the active account. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an active account');
  return account;
}
