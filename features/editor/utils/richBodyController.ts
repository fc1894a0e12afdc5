import { findNodes, isDocumentEmpty, type DocumentNode } from '@dayleaf/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  CaretBounds,
  EditorCommand,
  EditorEvent,
  RichEditorHandle,
  SelectionState,
} from '@/services/platform/richEditor';
import { createDebouncer } from './createDebouncer';
import { applyDocumentPatch } from './documentPatch';

/** A WebView that the system has stopped never answers. */
const FLUSH_TIMEOUT_MS = 500;

type RichBodyDialog =
  | { type: 'link' | 'photoSource' | 'newDrawing' }
  | { type: 'editDrawing'; attachmentId: string; position: number };

interface RichBodyState {
  /** The editor's React key. A new editor loads the document afresh. */
  editorKey: number;
  isReady: boolean;
  contentHeight: number;
  isFocused: boolean;
  selection: SelectionState;
  caret: CaretBounds | null;
  exceededLimit: 'size' | 'depth' | null;
  dialog: RichBodyDialog | null;
}

export interface RichBodyController {
  store: StoreApi<RichBodyState>;
  /** Returns the document as last reported by the editor, or null when it is empty. */
  getDocument(): DocumentNode | null;
  /** Waits for keystrokes that are still crossing from the editor, reports them, and returns the document. */
  flushDocument(): Promise<DocumentNode | null>;
  replaceDocument(document: DocumentNode | null): void;
  hasUnreportedChange(): boolean;
  /** Returns a function that reports any last change and unsubscribes. */
  subscribeToChanges(listener: (document: DocumentNode | null) => void): () => void;
  attachEditor(handle: RichEditorHandle | null): void;
  handleEvent(event: EditorEvent): void;
  /** Runs `command` now, or as soon as the editor has loaded. */
  runCommand(command: EditorCommand): void;
  openDialog(dialog: RichBodyDialog): void;
  closeDialog(): void;
}

/**
 * Keeps the app's copy of the document. The editor sends a small patch for every keystroke, so this
 * copy is current even when the screen closes or the WebView is stopped without notice.
 */
export function createRichBodyController(initialDocument: DocumentNode | null): RichBodyController {
  let document = initialDocument;
  let editorHandle: RichEditorHandle | null = null;
  const queuedCommands: EditorCommand[] = [];
  const flushResolvers: (() => void)[] = [];
  const changeListeners = new Set<(document: DocumentNode | null) => void>();
  const changeDebouncer = createDebouncer(() =>
    changeListeners.forEach((listener) => listener(getDocument())),
  );
  const store = createStore<RichBodyState>(() => ({
    editorKey: 0,
    isReady: false,
    contentHeight: 0,
    isFocused: false,
    selection: { activeFormats: [], linkUrl: null, canUndo: false, canRedo: false },
    caret: null,
    exceededLimit: null,
    dialog: null,
  }));

  function getDocument(): DocumentNode | null {
    return isDocumentEmpty(document) && findNodes(document, ['taskItem']).length === 0
      ? null
      : document;
  }

  function runCommand(command: EditorCommand): void {
    if (store.getState().isReady) editorHandle?.runCommand(command);
    else queuedCommands.push(command);
  }

  /** Keeps the height, and so the scroll position, and any open dialog, such as an unsaved drawing. */
  function restartEditor(): void {
    store.setState(({ editorKey, contentHeight, dialog }) => ({
      ...store.getInitialState(),
      editorKey: editorKey + 1,
      contentHeight,
      dialog,
    }));
  }

  function waitForPendingEvents(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      flushResolvers.push(() => {
        clearTimeout(timer);
        resolve();
      });
      runCommand({ type: 'flush' });
    });
  }

  function handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'ready':
        store.setState({ isReady: true });
        return queuedCommands.splice(0).forEach(runCommand);
      case 'terminated':
        return restartEditor();
      case 'heightChange':
        return store.setState({ contentHeight: event.height });
      case 'change':
        document = applyDocumentPatch({ ...document, type: 'doc' }, event.patch);
        changeDebouncer.scheduleCall();
        return store.setState({ exceededLimit: null });
      case 'selectionChange':
        return store.setState({ selection: event.selection });
      case 'focusChange':
        return store.setState({ isFocused: event.isFocused, caret: null });
      case 'caretMove':
        return store.setState({ caret: event.caret });
      case 'limitExceeded':
        return store.setState({ exceededLimit: event.limit });
      case 'flushed':
        return flushResolvers.splice(0).forEach((resolve) => resolve());
    }
  }

  return {
    store,
    getDocument,
    handleEvent,
    runCommand,
    hasUnreportedChange: changeDebouncer.isScheduled,
    flushDocument: async () => {
      // The app may be suspended before the editor answers, so what has arrived is reported first.
      changeDebouncer.flushCall();
      if (store.getState().isReady) await waitForPendingEvents();
      changeDebouncer.flushCall();
      return getDocument();
    },
    replaceDocument: (newDocument) => {
      document = newDocument;
      restartEditor();
    },
    subscribeToChanges: (listener) => {
      changeListeners.add(listener);
      return () => {
        changeDebouncer.flushCall();
        changeListeners.delete(listener);
      };
    },
    attachEditor: (handle) => {
      editorHandle = handle;
    },
    openDialog: (dialog) => {
      runCommand({ type: 'blur' });
      store.setState({ dialog });
    },
    closeDialog: () => store.setState({ dialog: null }),
  };
}
