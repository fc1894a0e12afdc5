import { dequal } from 'dequal';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '@/services/api/createApiClient';
import { getAttachmentDirectory } from '@/services/attachments/attachmentStore';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import { deleteSession, type Account, type Session } from '@/shared/api/generated';
import { createAccountDatabases, type AccountDatabases } from './accountDatabases';
import { startAccountSession, type AccountSession } from './accountSession';
import {
  deleteSavedAccount,
  loadSavedAccounts,
  storeSavedAccounts,
  type SavedAccount,
} from './savedAccounts';

export interface SessionState {
  isRestored: boolean;
  savedAccounts: SavedAccount[];
  activeSession: AccountSession | null;
}

export interface SessionManager extends Pick<AccountDatabases, 'getDatabase'> {
  store: StoreApi<SessionState>;
  /** Loads the saved accounts and resumes the active one. Later calls do nothing. */
  restoreAccounts(): Promise<void>;
  /** Saves the account of a new session and makes it active. */
  addAccount(session: Session): Promise<void>;
  switchAccount(accountId: string): Promise<void>;
  updateProfile(account: Account): Promise<void>;
  /** Revokes the session and removes the account's token, database and files from the device. */
  signOut(accountId: string): Promise<void>;
}

export function createSessionManager(platform: PlatformAdapters): SessionManager {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    savedAccounts: [],
    activeSession: null,
  }));
  const databases = createAccountDatabases(platform.sqlite);
  // Account operations run one at a time, so a 401 cannot interleave with a switch or a sign-out.
  const enqueue = pLimit(1);

  function findSavedAccount(accountId: string | null): SavedAccount | undefined {
    return store.getState().savedAccounts.find(({ account }) => account.id === accountId);
  }

  function replaceSavedAccount(replacement: SavedAccount): SavedAccount[] {
    const { savedAccounts } = store.getState();
    if (!findSavedAccount(replacement.account.id)) return [...savedAccounts, replacement];
    return savedAccounts.map((saved) =>
      saved.account.id === replacement.account.id ? replacement : saved,
    );
  }

  async function commitState(changes: Partial<SessionState>): Promise<void> {
    const previousState = store.getState();
    const { savedAccounts, activeSession } = { ...previousState, ...changes };
    const isSessionChanged = activeSession !== previousState.activeSession;
    await storeSavedAccounts(platform.secureStorage, {
      savedAccounts,
      activeAccountId: activeSession?.accountId ?? null,
    }).catch((error: unknown) => {
      // A session that never becomes active would otherwise keep syncing.
      if (isSessionChanged) activeSession?.stopSession();
      throw error;
    });
    store.setState(changes);
    if (isSessionChanged) previousState.activeSession?.stopSession();
  }

  async function startSession(
    savedAccount: SavedAccount | undefined,
  ): Promise<AccountSession | null> {
    if (!savedAccount?.token) return null;
    const { account, token } = savedAccount;
    const database = await databases.getDatabase(account.id);
    return startAccountSession({
      platform,
      database,
      token,
      onUnauthorized: () => enqueue(discardToken, account.id, token),
      onProfileLoaded: (profile) => enqueue(updateProfile, profile),
    });
  }

  function getSessionUnlessOf(accountId: string): AccountSession | null {
    const { activeSession } = store.getState();
    return activeSession?.accountId === accountId ? null : activeSession;
  }

  /** Handles a 401. The database stays, so that signing in again resumes the outbox. */
  async function discardToken(accountId: string, refusedToken: string): Promise<void> {
    const savedAccount = findSavedAccount(accountId);
    if (savedAccount?.token !== refusedToken) return;
    await commitState({
      savedAccounts: replaceSavedAccount({ ...savedAccount, token: null }),
      activeSession: getSessionUnlessOf(accountId),
    });
  }

  async function restoreAccounts(): Promise<void> {
    if (store.getState().isRestored) return;
    const { savedAccounts, activeAccountId } = await loadSavedAccounts(platform.secureStorage);
    store.setState({ savedAccounts });
    store.setState({
      isRestored: true,
      activeSession: await startSession(findSavedAccount(activeAccountId)),
    });
  }

  async function addAccount(session: Session): Promise<void> {
    await commitState({
      savedAccounts: replaceSavedAccount(session),
      activeSession: await startSession(session),
    });
  }

  async function switchAccount(accountId: string): Promise<void> {
    if (store.getState().activeSession?.accountId === accountId) return;
    await commitState({ activeSession: await startSession(findSavedAccount(accountId)) });
  }

  async function updateProfile(account: Account): Promise<void> {
    const savedAccount = findSavedAccount(account.id);
    if (!savedAccount || dequal(savedAccount.account, account)) return;
    await commitState({ savedAccounts: replaceSavedAccount({ ...savedAccount, account }) });
  }

  async function signOut(accountId: string): Promise<void> {
    const token = findSavedAccount(accountId)?.token;
    // Signing out works offline too, where the token is destroyed without the server being told.
    if (token)
      void Promise.allSettled([
        deleteSession({ client: createApiClient({ apiUrl: platform.apiUrl, token }) }),
      ]);
    const savedAccounts = store
      .getState()
      .savedAccounts.filter(({ account }) => account.id !== accountId);
    await commitState({ savedAccounts, activeSession: getSessionUnlessOf(accountId) });
    await deleteSavedAccount(platform.secureStorage, accountId);
    await databases.deleteDatabase(accountId);
    await platform.files.deleteDirectory(getAttachmentDirectory(accountId));
    await platform.files.deleteTemporaryFiles();
  }

  return {
    store,
    getDatabase: databases.getDatabase,
    restoreAccounts: () => enqueue(restoreAccounts),
    addAccount: (session) => enqueue(addAccount, session),
    switchAccount: (accountId) => enqueue(switchAccount, accountId),
    updateProfile: (account) => enqueue(updateProfile, account),
    signOut: (accountId) => enqueue(signOut, accountId),
  };
}
