import { useRef, useState } from 'react';
import type { VisibleElement } from '@/features/boards/boardView';
import { useSaveOnExit } from '@/features/boards/hooks/useSaveOnExit';
import { getContentText, type TableCell } from '@/services/commands/canvasElements';
import { useBackButton } from '@/shared/hooks/useBackButton';
import type { TextEdit } from '../canvasTypes';
import { useStableCallback } from './useStableCallback';

export interface TextEditor {
  textEdit: TextEdit | null;
  /** Saves the edit in progress first. */
  startEdit(element: VisibleElement, options?: { cell?: TableCell; isDraft?: boolean }): void;
  changeText(text: string): void;
  finishEdit(): void;
}

/** Holds the text being typed. It is saved also when the app goes to the background or the view unmounts. */
export function useTextEditor(saveText: (textEdit: TextEdit) => Promise<boolean>): TextEditor {
  const [textEdit, setTextEdit] = useState<TextEdit | null>(null);
  // One tap can finish an edit twice before a render, by its blur and by its own action.
  const textEditRef = useRef<TextEdit | null>(null);

  function replaceEdit(nextEdit: TextEdit | null): void {
    textEditRef.current = nextEdit;
    setTextEdit(nextEdit);
  }

  const finishEdit = useStableCallback(async () => {
    const finishedEdit = textEditRef.current;
    if (!finishedEdit) return;
    replaceEdit(null);
    const isSaved = await saveText(finishedEdit);
    // Reopening the editor keeps text that could not be saved.
    if (!isSaved) replaceEdit(finishedEdit);
  });

  useBackButton(textEdit !== null, finishEdit);
  useSaveOnExit(finishEdit);

  return {
    textEdit,
    finishEdit,
    startEdit: (element, { cell, isDraft = false } = {}) => {
      finishEdit();
      replaceEdit({ element, cell, isDraft, text: getContentText(element.content, cell) });
    },
    changeText: (text) => {
      if (textEditRef.current) replaceEdit({ ...textEditRef.current, text });
    },
  };
}
