import { dequal } from 'dequal';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import { purgeEntities } from '@/services/commands/entities';
import { isDraftBlank, savePage, type PageDraft } from '@/services/commands/pages';
import type { RunCommand } from '@/services/hooks/useCommand';
import type { Page } from '@/shared/api/generated';
import { DEFAULT_PAPER_THEME_ID } from '@/shared/constants/paperThemes';

const BLANK_DRAFT: PageDraft = { title: '', themeId: DEFAULT_PAPER_THEME_ID, content: null };

export interface PageAutosaveState {
  pageId: string;
  draft: PageDraft;
  hasSaveFailed: boolean;
}

interface PageAutosaveOptions {
  database: Database;
  runCommand: RunCommand;
  pageId: string;
  /** Null for a new page. */
  initialPage: Page | null;
}

interface PageAutosave {
  store: StoreApi<PageAutosaveState>;
  /** Applies `changes` and saves them with any earlier ones that failed. Resolves to whether that succeeded. */
  saveChanges(changes?: Partial<PageDraft>): Promise<boolean>;
  /** Takes over what another device wrote, unless `isEditing` or a change is unsaved. */
  refreshDraft(
    isEditing: () => boolean,
    onContentChange: (content: Page['content']) => void,
  ): Promise<void>;
  /** Removes a page that was created in this editor and then emptied again. */
  discardIfBlank(): Promise<void>;
}

export function createPageAutosave({
  database,
  runCommand,
  pageId: initialPageId,
  initialPage,
}: PageAutosaveOptions): PageAutosave {
  const { title, themeId, content } = initialPage ?? BLANK_DRAFT;
  const store = createStore<PageAutosaveState>(() => ({
    pageId: initialPageId,
    draft: { title, themeId, content },
    hasSaveFailed: false,
  }));
  // Reads and writes take turns, so that a refresh never sees a row older than the last save.
  const enqueue = pLimit(1);
  let baseRevision = initialPage?.revision ?? 0;
  let unsavedChanges: Partial<PageDraft> = {};

  function hasUnsavedChanges(): boolean {
    return Object.keys(unsavedChanges).length > 0;
  }

  async function writeUnsavedChanges(): Promise<boolean> {
    if (!hasUnsavedChanges()) return true;
    const changes = unsavedChanges;
    unsavedChanges = {};
    const isSaved = await runCommand(async (transaction) => {
      const { pageId, draft } = store.getState();
      store.setState({
        pageId: await savePage(transaction, { pageId, draft, changes, baseRevision }),
      });
    });
    if (!isSaved) unsavedChanges = { ...changes, ...unsavedChanges };
    store.setState({ hasSaveFailed: !isSaved });
    return isSaved;
  }

  return {
    store,
    saveChanges: (changes) => {
      unsavedChanges = { ...unsavedChanges, ...changes };
      store.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
      return enqueue(writeUnsavedChanges);
    },
    refreshDraft: (isEditing, onContentChange) =>
      enqueue(async () => {
        const page = await findEntity(database, 'page', store.getState().pageId);
        if (!page || isEditing() || hasUnsavedChanges()) return;
        if (!dequal(page.content, store.getState().draft.content)) onContentChange(page.content);
        baseRevision = page.revision;
        store.setState({
          draft: { title: page.title, themeId: page.themeId, content: page.content },
        });
      }),
    discardIfBlank: () =>
      enqueue(async () => {
        const { pageId, draft } = store.getState();
        if (initialPage || !isDraftBlank(draft) || !(await findEntity(database, 'page', pageId)))
          return;
        await runCommand((transaction) => purgeEntities(transaction, 'page', [pageId]));
      }),
  };
}
