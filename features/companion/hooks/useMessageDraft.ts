import { createStore, useStore } from 'zustand';
import { useDraftWriter } from '@/features/items/hooks/useDraftWriter';
import { getPreference, savePreference } from '@/repositories/preferences';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { useAccountSession } from '@/services/session/SessionContext';

const DRAFT_KEY = 'companionDraft';

export interface MessageDraft {
  text: string;
  attachments: { attachmentId: string; fileName?: string }[];
}

export const EMPTY_DRAFT: MessageDraft = { text: '', attachments: [] };

interface MessageDraftState {
  draft: MessageDraft;
  /** Unlike `draft`, this includes an edit that has not rendered yet. */
  getDraft(): MessageDraft;
  updateDraft(fields: Partial<MessageDraft>): void;
  flushDraft(): void;
}

// Home and the Companion screen are mounted together and edit one draft.
const editedDraftStore = createStore<{ sessionId: string | null; draft: MessageDraft }>(() => ({
  sessionId: null,
  draft: EMPTY_DRAFT,
}));

/** The unsent message. It survives a restart. */
export function useMessageDraft(): MessageDraftState {
  const { sessionId } = useAccountSession();
  const draftWriter = useDraftWriter();
  const editedState = useStore(editedDraftStore);
  const { data: storedDraft } = useLocalQuery({
    queryKey: [DRAFT_KEY],
    topics: [],
    load: (database) => getPreference<MessageDraft>(database, DRAFT_KEY),
  });

  const selectDraft = (state: typeof editedState): MessageDraft =>
    state.sessionId === sessionId ? state.draft : (storedDraft ?? EMPTY_DRAFT);
  const getDraft = (): MessageDraft => selectDraft(editedDraftStore.getState());

  function updateDraft(fields: Partial<MessageDraft>): void {
    const draft = { ...getDraft(), ...fields };
    editedDraftStore.setState({ sessionId, draft });
    draftWriter.scheduleWrite((database) => savePreference(database, DRAFT_KEY, draft, 'draft'));
  }

  return {
    draft: selectDraft(editedState),
    getDraft,
    updateDraft,
    flushDraft: draftWriter.flushWrite,
  };
}
