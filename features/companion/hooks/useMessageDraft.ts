import { useStore } from 'zustand';
import { useDraftWriter } from '@/features/items/hooks/useDraftWriter';
import { getPreference, savePreference } from '@/repositories/preferences';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { createSessionStoreHook } from '@/services/session/createSessionStoreHook';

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

// Home and the Companion screen are mounted together and edit one draft. It is null until edited.
const useEditedDraftStore = createSessionStoreHook<{ draft: MessageDraft | null }>({ draft: null });

/** The unsent message. It survives a restart. */
export function useMessageDraft(): MessageDraftState {
  const draftWriter = useDraftWriter();
  const editedDraftStore = useEditedDraftStore();
  const { draft: editedDraft } = useStore(editedDraftStore);
  const { data: storedDraft } = useLocalQuery({
    queryKey: [DRAFT_KEY],
    topics: [],
    load: (database) => getPreference<MessageDraft>(database, DRAFT_KEY),
  });
  const initialDraft = storedDraft ?? EMPTY_DRAFT;
  const getDraft = (): MessageDraft => editedDraftStore.getState().draft ?? initialDraft;

  function updateDraft(fields: Partial<MessageDraft>): void {
    editedDraftStore.setState({ draft: { ...getDraft(), ...fields } });
    // The write reads the draft when it runs, since the other screen may have sent it by then.
    draftWriter.scheduleWrite((database) =>
      savePreference(database, DRAFT_KEY, getDraft(), 'draft'),
    );
  }

  return {
    draft: editedDraft ?? initialDraft,
    getDraft,
    updateDraft,
    flushDraft: draftWriter.flushWrite,
  };
}
