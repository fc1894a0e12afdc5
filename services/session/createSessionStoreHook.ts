import { createStore, type StoreApi } from 'zustand';
import type { AccountSession } from './accountSession';
import { useAccountSession } from './SessionContext';

/** Returns a hook for state that outlives a screen, but never reaches another account or the next launch. */
export function createSessionStoreHook<State>(initialState: State): () => StoreApi<State> {
  const storesBySession = new WeakMap<AccountSession, StoreApi<State>>();

  function getStore(session: AccountSession): StoreApi<State> {
    const store = storesBySession.get(session) ?? createStore<State>(() => initialState);
    storesBySession.set(session, store);
    return store;
  }

  return function useSessionStore() {
    return getStore(useAccountSession());
  };
}
