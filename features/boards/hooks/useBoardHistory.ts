import { useStore } from 'zustand';
import type { Database, EntityEdit } from '@/repositories/database';
import {
  EMPTY_HISTORY,
  recordStep,
  redoStep,
  undoStep,
  type BoardHistory,
} from '@/services/commands/boardHistory';
import { revertEdits } from '@/services/commands/undo';
import { useCommand, type RunCommand } from '@/services/hooks/useCommand';
import { showToast } from '@/shared/utils/toast';
import { useBoardSessionStore } from './useBoardSessionStore';

export interface BoardHistoryControls {
  /** Like `useCommand`, and records one undo step. */
  runEdit: RunCommand;
  undo(): void;
  redo(): void;
  canUndo: boolean;
  canRedo: boolean;
}

function isElementCreation({ entityType, previousFields }: EntityEdit): boolean {
  return entityType === 'boardElement' && previousFields === null;
}

export function useBoardHistory(sheetId: string, onElementAdded: () => void): BoardHistoryControls {
  const runCommand = useCommand();
  const store = useBoardSessionStore();
  const canUndo = useStore(store, (state) =>
    Boolean(state.historiesBySheetId[sheetId]?.undoSteps.length),
  );
  const canRedo = useStore(store, (state) =>
    Boolean(state.historiesBySheetId[sheetId]?.redoSteps.length),
  );

  function getHistory(): BoardHistory {
    return store.getState().historiesBySheetId[sheetId] ?? EMPTY_HISTORY;
  }

  // Transactions run one at a time, so two quick taps on Undo never read the same history.
  function updateHistory(
    update: (database: Database, history: BoardHistory) => Promise<BoardHistory>,
  ): Promise<boolean> {
    return runCommand(async (database) => {
      const history = await update(database, getHistory());
      store.setState((state) => ({
        historiesBySheetId: { ...state.historiesBySheetId, [sheetId]: history },
      }));
    });
  }

  /** The toast can outlast later edits, which its Undo must leave alone. */
  function offerUndo(message: string, step: EntityEdit[]): void {
    showToast(message, {
      label: 'Undo',
      onPress: () =>
        updateHistory((database, history) =>
          history.undoSteps.at(-1) === step
            ? undoStep(database, history)
            : recordStep(database, history, (transaction) => revertEdits(transaction, step)),
        ),
    });
  }

  const runEdit: RunCommand = async (command, options) => {
    const previousStep = getHistory().undoSteps.at(-1);
    const isSaved = await updateHistory((database, history) =>
      recordStep(database, history, command),
    );
    const step = getHistory().undoSteps.at(-1);
    if (!step || step === previousStep) return isSaved;

    if (step.some(isElementCreation)) onElementAdded();
    if (options?.undoMessage) offerUndo(options.undoMessage, step);
    return isSaved;
  };

  return {
    runEdit,
    undo: () => updateHistory(undoStep),
    redo: () => updateHistory(redoStep),
    canUndo,
    canRedo,
  };
}
