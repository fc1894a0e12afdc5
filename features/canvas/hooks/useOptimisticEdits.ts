import { useEffect, useState } from 'react';
import type { BoardEditing, VisibleElement } from '@/features/boards/boardView';

/** Ends the preview of an edit that changed nothing on screen, as when a filter hides its result. */
const RELOAD_TIMEOUT_MS = 3000;

type Preview = (elements: VisibleElement[]) => VisibleElement[];
type Command = Parameters<BoardEditing['runEdit']>[0];

export type RunOptimisticEdit = (preview: Preview, command: Command) => Promise<boolean>;

function haveSameElements(first: VisibleElement[], second: VisibleElement[]): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}

/** Shows each edit at once and until `storedElements` holds it, so that nothing jumps back after a drop. */
export function useOptimisticEdits(
  storedElements: VisibleElement[],
  editing: BoardEditing | null,
): { elements: VisibleElement[]; runOptimisticEdit: RunOptimisticEdit } {
  const [pendingEdits, setPendingEdits] = useState<{ preview: Preview; isSaved: boolean }[]>([]);
  const [previousElements, setPreviousElements] = useState(storedElements);
  if (!haveSameElements(previousElements, storedElements)) {
    setPreviousElements(storedElements);
    setPendingEdits((edits) => edits.filter((edit) => !edit.isSaved));
  }

  useEffect(() => {
    if (!pendingEdits.some((edit) => edit.isSaved)) return;
    const timer = setTimeout(
      () => setPendingEdits((edits) => edits.filter((edit) => !edit.isSaved)),
      RELOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [pendingEdits]);

  async function runOptimisticEdit(preview: Preview, command: Command): Promise<boolean> {
    if (!editing) return false;
    setPendingEdits((edits) => [...edits, { preview, isSaved: false }]);
    const isSaved = await editing.runEdit(command);
    setPendingEdits((edits) =>
      isSaved
        ? edits.map((edit) => (edit.preview === preview ? { preview, isSaved } : edit))
        : edits.filter((edit) => edit.preview !== preview),
    );
    return isSaved;
  }

  return {
    elements: pendingEdits.reduce((elements, { preview }) => preview(elements), storedElements),
    runOptimisticEdit,
  };
}
