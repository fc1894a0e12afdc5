import { useState, type ReactElement } from 'react';
import type { BoardEditing } from '@/features/boards/boardView';
import {
  deleteColumn,
  MIN_COLUMN_COUNT,
  moveColumn,
  renameColumn,
} from '@/services/commands/columns';
import type { SheetColumn } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';

interface ColumnMenuProps extends SheetVisibility, Pick<BoardEditing, 'runEdit'> {
  sheetId: string;
  columns: SheetColumn[];
  columnId: string | null;
  onAddColumn(): void;
}

export function ColumnMenu({
  sheetId,
  columns,
  columnId,
  runEdit,
  onAddColumn,
  ...visibility
}: ColumnMenuProps): ReactElement | null {
  const [isRenaming, setIsRenaming] = useState(false);
  const columnIndex = columns.findIndex(({ id }) => id === columnId);
  const column = columns[columnIndex];
  if (!column) return null;

  const lastIndex = columns.length - 1;
  const isLast = columnIndex === lastIndex;
  return (
    <>
      <MenuSheet
        {...visibility}
        title={column.name}
        actions={[
          {
            label: 'Rename',
            icon: 'edit-2',
            description: isLast ? 'This column marks cards done, so it stays last' : undefined,
            onPress: () => setIsRenaming(true),
          },
          {
            label: 'Move left',
            icon: 'arrow-left',
            isHidden: columnIndex === 0 || isLast,
            onPress: () => runEdit((database) => moveColumn(database, sheetId, column.id, -1)),
          },
          {
            label: 'Move right',
            icon: 'arrow-right',
            isHidden: columnIndex >= lastIndex - 1,
            onPress: () => runEdit((database) => moveColumn(database, sheetId, column.id, 1)),
          },
          { label: 'New column', icon: 'plus', onPress: onAddColumn },
          {
            label: 'Delete column',
            icon: 'trash-2',
            description: 'Its cards move to the first column',
            isDestructive: true,
            isHidden: isLast || columns.length <= MIN_COLUMN_COUNT,
            onPress: () => runEdit((database) => deleteColumn(database, sheetId, column.id)),
          },
        ]}
      />
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename column"
        label="Name"
        initialValue={column.name}
        onSubmit={(name) => runEdit((database) => renameColumn(database, sheetId, column.id, name))}
      />
    </>
  );
}
