import type { Point } from '@dayleaf/core/board';
import { useStore } from 'zustand';
import { getStepDestination, type ColumnWithCards } from '@/features/kanban/utils/kanbanColumns';
import type { Database } from '@/repositories/database';
import {
  copySelection,
  moveSelectionToSheet,
  pasteElements,
} from '@/services/commands/boardClipboard';
import {
  deleteSelection,
  setSelectionArchived,
  setSelectionGrouped,
  translateSelection,
} from '@/services/commands/boardSelection';
import { moveCards } from '@/services/commands/cards';
import type { RunCommand } from '@/services/hooks/useCommand';
import type { BoardElement, Sheet, SheetColumn } from '@/shared/api/generated';
import { showToast } from '@/shared/utils/toast';
import { useBoardSessionStore } from './useBoardSessionStore';

const NUDGE_DISTANCE = 8;

interface ElementActionOptions {
  sheet: Sheet;
  columns: ColumnWithCards[];
  isSorted: boolean;
  runEdit: RunCommand;
  clearSelection(): void;
  revealElement(elementId: string): void;
}

/** What the selection bar, the element menu and the keyboard can do. Each edit is one undo step. */
export interface ElementActions {
  canPaste: boolean;
  pasteCopies(): void;
  copyElements(elementIds: string[]): void;
  duplicateElements(elementIds: string[]): void;
  deleteElements(elementIds: string[]): void;
  setGrouped(elementIds: string[], isGrouped: boolean): void;
  setArchived(elementIds: string[], isArchived: boolean): void;
  moveToColumn(cardIds: string[], column: SheetColumn): void;
  moveToSheet(elementIds: string[], targetSheet: Sheet): void;
  moveOneStep(elementIds: string[], direction: Point): void;
  /** Whether `moveOneStep` would reorder Kanban cards within their column. */
  canReorder(cardIds: string[], direction: Point): boolean;
}

export function useElementActions({
  sheet,
  columns,
  isSorted,
  runEdit,
  clearSelection,
  revealElement,
}: ElementActionOptions): ElementActions {
  const sheetId = sheet.id;
  const store = useBoardSessionStore();
  const canPaste = useStore(store, (state) => state.copiedElements.length > 0);

  async function runAndDeselect(
    command: (database: Database) => Promise<unknown>,
    undoMessage?: string,
  ): Promise<void> {
    if (await runEdit(command, { undoMessage })) clearSelection();
  }

  async function addCopies(database: Database, elements: BoardElement[]): Promise<void> {
    const [firstCopy] = await pasteElements(database, sheetId, elements);
    if (firstCopy) revealElement(firstCopy.id);
    if (sheet.mode === 'kanban' && elements.some(({ kind }) => kind !== 'card'))
      showToast('Pasted. Switch to the canvas to see all of it.');
  }

  function canReorder(cardIds: string[], direction: Point): boolean {
    if (sheet.mode !== 'kanban' || isSorted) return false;
    const ids = new Set(cardIds);
    const sourceColumns = columns.filter(({ cards }) =>
      cards.some(({ element }) => ids.has(element.id)),
    );
    return sourceColumns.length === 1 && getStepDestination(columns, cardIds, direction) !== null;
  }

  function moveOneStep(elementIds: string[], direction: Point): void {
    if (sheet.mode === 'canvas') {
      const offset = { x: direction.x * NUDGE_DISTANCE, y: direction.y * NUDGE_DISTANCE };
      return void runEdit((database) =>
        translateSelection(database, { sheetId, elementIds }, offset),
      );
    }
    if (direction.y !== 0 && !canReorder(elementIds, direction)) return;
    const destination = getStepDestination(columns, elementIds, direction);
    if (!destination || !elementIds[0]) return;
    const nextCardId = isSorted ? undefined : destination.nextCardId;
    void runEdit((database) =>
      moveCards(database, { ...destination, cardIds: elementIds, nextCardId }),
    );
    revealElement(elementIds[0]);
  }

  return {
    canPaste,
    pasteCopies: () =>
      runAndDeselect((database) => addCopies(database, store.getState().copiedElements)),
    copyElements: (elementIds) =>
      runAndDeselect(async (database) => {
        store.setState({ copiedElements: await copySelection(database, { sheetId, elementIds }) });
        showToast('Copied. Tap + on any sheet to paste.');
      }),
    duplicateElements: (elementIds) =>
      runAndDeselect(async (database) =>
        addCopies(database, await copySelection(database, { sheetId, elementIds })),
      ),
    deleteElements: (elementIds) =>
      runAndDeselect(
        (database) => deleteSelection(database, { sheetId, elementIds }),
        'Deleted from this sheet',
      ),
    setGrouped: (elementIds, isGrouped) =>
      runAndDeselect(
        (database) => setSelectionGrouped(database, { sheetId, elementIds }, isGrouped),
        isGrouped ? 'Grouped' : 'Ungrouped',
      ),
    setArchived: (elementIds, isArchived) =>
      runAndDeselect(
        (database) => setSelectionArchived(database, { sheetId, elementIds }, isArchived),
        isArchived ? 'Archived. Find it under Filter.' : 'Back on the board',
      ),
    moveToColumn: (cardIds, column) =>
      runAndDeselect(
        (database) =>
          moveCards(database, {
            cardIds,
            columnId: column.id,
            nextCardId: isSorted ? undefined : null,
          }),
        `Moved to ${column.name}`,
      ),
    moveToSheet: (elementIds, targetSheet) =>
      runAndDeselect(
        (database) => moveSelectionToSheet(database, { sheetId, elementIds }, targetSheet.id),
        `Moved to ${targetSheet.title}`,
      ),
    moveOneStep,
    canReorder,
  };
}
