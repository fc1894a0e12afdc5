import type { Database } from '@/repositories/database';
import { deleteEntity } from '@/services/commands/entities';
import {
  completeItem,
  duplicateItem,
  letGoOfItem,
  reopenItem,
  setItemArchived,
} from '@/services/commands/items';

/** A command on one item, with the toast that offers to undo it. Rows and the editor share these. */
export interface ItemOperation {
  command(database: Database, itemId: string): Promise<unknown>;
  undoMessage: string;
}

export const ItemOperations = {
  complete: { command: completeItem, undoMessage: 'Marked as done' },
  reopen: { command: reopenItem, undoMessage: 'Reopened' },
  duplicate: { command: duplicateItem, undoMessage: 'Duplicated' },
  archive: {
    command: (database, itemId) => setItemArchived(database, itemId, true),
    undoMessage: 'Moved to the archive',
  },
  unarchive: {
    command: (database, itemId) => setItemArchived(database, itemId, false),
    undoMessage: 'Moved out of the archive',
  },
  delete: {
    command: (database, itemId) => deleteEntity(database, 'item', itemId),
    undoMessage: 'Moved to Trash',
  },
} satisfies Record<string, ItemOperation>;

export function createLetGoOperation(reason: string): ItemOperation {
  return {
    command: (database, itemId) => letGoOfItem(database, itemId, reason),
    undoMessage: 'You let it go',
  };
}
