import { createStore, type StoreApi } from 'zustand';
import type { BoardHistory } from '@/services/commands/boardHistory';
import type { AccountSession } from '@/services/session/accountSession';
import { useAccountSession } from '@/services/session/SessionContext';
import type { BoardElement } from '@/shared/api/generated';

interface BoardSessionState {
  historiesBySheetId: Record<string, BoardHistory>;
  copiedElements: BoardElement[];
}

const storesBySession = new WeakMap<AccountSession, StoreApi<BoardSessionState>>();

function getStore(session: AccountSession): StoreApi<BoardSessionState> {
  const store =
    storesBySession.get(session) ??
    createStore<BoardSessionState>(() => ({ historiesBySheetId: {}, copiedElements: [] }));
  storesBySession.set(session, store);
  return store;
}

/** What outlives an open board, but never reaches another account or the next launch. */
export function useBoardSessionStore(): StoreApi<BoardSessionState> {
  return getStore(useAccountSession());
}
