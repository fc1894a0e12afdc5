// A step holds the edits of one gesture. Reverting a step yields the step that reverses it again.
import type { Database, EntityEdit } from '@/repositories/database';
import { recordEdits, revertEdits } from './undo';
import {
  purgeUndoneItems,
  recreatePurgedRows,
  replacePurgedIds,
  type PurgedRows,
} from './undoneItems';

export const MAX_UNDO_STEP_COUNT = 50;

interface RedoStep {
  /** The edits that undid the step. */
  edits: EntityEdit[];
  purgedRows: PurgedRows;
}

export interface BoardHistory {
  undoSteps: EntityEdit[][];
  redoSteps: RedoStep[];
}

export const EMPTY_HISTORY: BoardHistory = { undoSteps: [], redoSteps: [] };

/** Runs `command` as one step. A command that writes nothing leaves `history` as it is. */
export async function recordStep(
  database: Database,
  history: BoardHistory,
  command: (database: Database) => Promise<unknown>,
): Promise<BoardHistory> {
  const edits = await recordEdits(database, command);
  if (edits.length === 0) return history;
  return { undoSteps: [...history.undoSteps, edits].slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] };
}

export async function undoStep(database: Database, history: BoardHistory): Promise<BoardHistory> {
  const step = history.undoSteps.at(-1);
  if (!step) return history;
  return database.runTransaction(async (transaction) => {
    const edits = await revertEdits(transaction, step);
    const purgedRows = await purgeUndoneItems(transaction, step);
    return {
      undoSteps: history.undoSteps.slice(0, -1),
      redoSteps: replacePurgedIds([...history.redoSteps, { edits, purgedRows }], purgedRows),
    };
  });
}

export async function redoStep(database: Database, history: BoardHistory): Promise<BoardHistory> {
  const step = history.redoSteps.at(-1);
  if (!step) return history;
  const edits = await recordEdits(database, async (transaction) => {
    await recreatePurgedRows(transaction, step.purgedRows);
    await revertEdits(transaction, step.edits);
  });
  return { undoSteps: [...history.undoSteps, edits], redoSteps: history.redoSteps.slice(0, -1) };
}
