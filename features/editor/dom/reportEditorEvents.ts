import type { Editor, EditorEvents } from '@tiptap/core';
import type { Node as EditorNode } from '@tiptap/pm/model';
import { dequal } from 'dequal';
import type { EditorEvent, SelectionState } from '@/services/platform/richEditor';
import { createDocumentPatch } from '../utils/documentPatch';
import { getSelectionState } from './editorCommands';

/** Focus arrives before the tap has placed the caret. */
const CARET_PLACEMENT_DELAY_MS = 100;

/** Sends what happens in `editor` to `emitEvent`. Returns the function that stops doing so. */
export function reportEditorEvents(
  editor: Editor,
  emitEvent: (event: EditorEvent) => void,
): () => void {
  // The first patch is the whole document, because loading may have repaired it.
  let reportedDocument: EditorNode | null = null;
  let reportedSelection: SelectionState | null = null;
  let caretTimer: ReturnType<typeof setTimeout> | undefined;

  function reportCaret(): void {
    const { top, bottom } = editor.view.coordsAtPos(editor.state.selection.head);
    const editorTop = editor.view.dom.getBoundingClientRect().top;
    emitEvent({ type: 'caretMove', caret: { top: top - editorTop, bottom: bottom - editorTop } });
  }

  function scheduleCaretReport(delayMs: number): void {
    clearTimeout(caretTimer);
    caretTimer = setTimeout(reportCaret, delayMs);
  }

  function handleUpdate(): void {
    emitEvent({ type: 'change', patch: createDocumentPatch(reportedDocument, editor.state.doc) });
    reportedDocument = editor.state.doc;
  }

  function handleTransaction({ transaction }: EditorEvents['transaction']): void {
    const selection = getSelectionState(editor);
    if (!dequal(selection, reportedSelection)) emitEvent({ type: 'selectionChange', selection });
    reportedSelection = selection;
    const hasCaretMoved = transaction.selectionSet && transaction.selection.empty;
    if (hasCaretMoved || transaction.scrolledIntoView) scheduleCaretReport(0);
  }

  function handleFocus(): void {
    emitEvent({ type: 'focusChange', isFocused: true });
    scheduleCaretReport(CARET_PLACEMENT_DELAY_MS);
  }

  function handleBlur({ event: { relatedTarget } }: EditorEvents['blur']): void {
    const isToolbarFocused =
      relatedTarget instanceof Element && relatedTarget.closest('[role="toolbar"]') !== null;
    if (!isToolbarFocused) emitEvent({ type: 'focusChange', isFocused: false });
  }

  const { dom } = editor.view;
  const sizeObserver = new ResizeObserver(() =>
    emitEvent({ type: 'heightChange', height: dom.offsetHeight }),
  );
  sizeObserver.observe(dom);
  editor.on('update', handleUpdate).on('transaction', handleTransaction);
  editor.on('focus', handleFocus).on('blur', handleBlur);
  emitEvent({ type: 'ready' });

  return () => {
    clearTimeout(caretTimer);
    sizeObserver.disconnect();
    editor.off('update', handleUpdate).off('transaction', handleTransaction);
    editor.off('focus', handleFocus).off('blur', handleBlur);
  };
}
