import type { Size } from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import type { Database } from '@/repositories/database';
import {
  getContentText,
  saveElementDrawing,
  saveElementText,
  updateElements,
  type ElementChange,
} from '@/services/commands/canvasElements';
import { addCard, addElements, createCardWithTodo } from '@/services/commands/cards';
import type { TextEdit } from '../canvasTypes';
import type { RunOptimisticEdit } from '../hooks/useOptimisticEdits';
import { applyChanges, includeElement } from '../utils/applyChanges';
import { applyTextEdit, setElementText } from '../utils/textEdits';

/** Each method is one undo step, and resolves to false when the write fails. */
export interface CanvasWriter {
  saveChanges(changes: ElementChange[]): Promise<boolean>;
  saveNewElement(element: VisibleElement): Promise<boolean>;
  saveText(textEdit: TextEdit): Promise<boolean>;
  replaceDrawing(element: VisibleElement, attachmentId: string, size: Size): Promise<boolean>;
}

function createElement(
  database: Database,
  sheetId: string,
  element: VisibleElement,
): Promise<unknown> {
  const { kind, itemId, content, ...cardFields } = element;
  if (kind !== 'card') return addElements(database, sheetId, [element]);
  if (itemId !== null) return addCard(database, { ...cardFields, sheetId, itemId });
  // A card without an item holds the title of its new to-do in `content`.
  return createCardWithTodo(database, { ...cardFields, sheetId, title: content.text ?? '' });
}

export function createCanvasWriter(
  sheetId: string,
  runOptimisticEdit: RunOptimisticEdit,
): CanvasWriter {
  async function saveChanges(changes: ElementChange[]): Promise<boolean> {
    if (changes.length === 0) return true;
    return runOptimisticEdit(
      (elements) => applyChanges(elements, changes),
      (database) => updateElements(database, changes),
    );
  }

  function saveNewElement(element: VisibleElement): Promise<boolean> {
    return runOptimisticEdit(
      (elements) => includeElement(elements, element),
      (database) => createElement(database, sheetId, element),
    );
  }

  async function saveText(textEdit: TextEdit): Promise<boolean> {
    const { element, cell, isDraft } = textEdit;
    const text = textEdit.text.trim();
    const baseText = getContentText(element.content, cell);
    if (text === baseText.trim()) return true;
    if (isDraft) return saveNewElement(setElementText(element, text));
    const change = { elementId: element.id, cell, text, baseText, baseRevision: element.revision };
    return runOptimisticEdit(
      (elements) => applyTextEdit(elements, { ...textEdit, text }),
      (database) => saveElementText(database, change),
    );
  }

  function replaceDrawing(
    { id, revision }: VisibleElement,
    attachmentId: string,
    size: Size,
  ): Promise<boolean> {
    return runOptimisticEdit(
      (elements) => applyChanges(elements, [{ id, ...size, content: { attachmentId } }]),
      (database) =>
        saveElementDrawing(database, { elementId: id, attachmentId, size, baseRevision: revision }),
    );
  }

  return { saveChanges, saveNewElement, saveText, replaceDrawing };
}
