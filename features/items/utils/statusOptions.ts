import { getColumnIndex, isCompletableType } from '@dayleaf/core';
import type { ItemBoard } from '@/repositories/itemBoards';
import type { ItemValues } from '@/repositories/itemDrafts';
import { STATUS_LABELS } from '@/shared/constants/itemAppearance';

export interface StatusOption {
  label: string;
  isSelected: boolean;
  changes: Partial<ItemValues>;
}

/** Returns the columns of the item's board, of which the last completes a to-do; or else Open and Done. */
export function listStatusOptions(values: ItemValues, board: ItemBoard | null): StatusOption[] {
  const isCompletable = isCompletableType(values.type);
  if (board === null) {
    const statuses = isCompletable ? (['open', 'done'] as const) : [];
    return statuses.map((status) => ({
      label: STATUS_LABELS[status],
      isSelected: status === values.status,
      changes: { status, letGoReason: null },
    }));
  }

  const { sortedColumns } = board;
  const isInColumn = values.status === 'open' || values.status === 'done';
  return sortedColumns.map((column, index) => {
    const status = index === sortedColumns.length - 1 ? 'done' : 'open';
    return {
      label: column.name,
      isSelected: isInColumn && index === getColumnIndex(values, sortedColumns),
      changes: { columnStatusId: column.id, ...(isCompletable && { status, letGoReason: null }) },
    };
  });
}
