import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useRichBody, type RichBodyEditor } from '@/features/editor/hooks/useRichBody';
import type { PageDraft } from '@/services/commands/pages';
import { useCommand } from '@/services/hooks/useCommand';
import { useAccountSession } from '@/services/session/SessionContext';
import type { Page } from '@/shared/api/generated';
import { createPageAutosave, type PageAutosaveState } from '../utils/pageAutosave';

export interface PageEditorState extends PageAutosaveState {
  bodyEditor: RichBodyEditor;
  saveChanges(changes?: Partial<PageDraft>): Promise<boolean>;
  /** Resolves to true once everything on screen is stored. */
  flushPage(): Promise<boolean>;
  setIsTitleFocused(isFocused: boolean): void;
}

/** Saves a page as it is edited. `storedPage` is its current row, or null while it has none. */
export function usePageEditor(pageId: string, storedPage: Page | null): PageEditorState {
  const { database } = useAccountSession();
  const runCommand = useCommand();
  const [autosave] = useState(() =>
    createPageAutosave({ database, runCommand, pageId, initialPage: storedPage }),
  );
  const autosaveState = useStore(autosave.store);
  const [isTitleFocused, setIsTitleFocused] = useState(false);
  const bodyEditor = useRichBody({
    initialDocument: autosaveState.draft.content,
    onChange: (content) => autosave.saveChanges({ content }),
  });

  function isBodyInUse(): boolean {
    const { isFocused, dialog } = bodyEditor.store.getState();
    return isFocused || dialog !== null || bodyEditor.hasUnreportedChange();
  }

  const refreshDraft = useEffectEvent(() =>
    autosave.refreshDraft(isBodyInUse, bodyEditor.replaceDocument),
  );
  const hasFocus = isTitleFocused || bodyEditor.isFocused;
  const storedRevision = storedPage?.revision;
  useEffect(() => {
    if (!hasFocus) void refreshDraft();
  }, [hasFocus, storedRevision]);

  // This follows the cleanup of useRichBody, which saves the last keystrokes.
  useEffect(() => () => void autosave.discardIfBlank(), [autosave]);

  async function flushPage(): Promise<boolean> {
    await bodyEditor.flushDocument();
    return autosave.saveChanges();
  }

  return {
    ...autosaveState,
    bodyEditor,
    saveChanges: autosave.saveChanges,
    flushPage,
    setIsTitleFocused,
  };
}
