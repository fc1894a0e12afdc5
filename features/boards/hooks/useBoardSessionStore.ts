import type { BoardHistory } from '@/services/commands/boardHistory';
import { createSessionStoreHook } from '@/services/session/createSessionStoreHook';
import type { BoardElement } from '@/shared/api/generated';

interface BoardSessionState {
  historiesBySheetId: Record<string, BoardHistory>;
  copiedElements: BoardElement[];
}

export const useBoardSessionStore = createSessionStoreHook<BoardSessionState>({
  historiesBySheetId: {},
  copiedElements: [],
});
