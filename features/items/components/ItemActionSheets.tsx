import { createDueFields } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { updateItem } from '@/services/commands/items';
import { useCommand } from '@/services/hooks/useCommand';
import type { Item } from '@/shared/api/generated';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import { useToday } from '@/shared/hooks/useToday';
import { formatDateAndTime } from '@/shared/utils/formatDate';
import type { ItemSheetName } from '../hooks/useItemActions';
import type { SheetState } from '../hooks/useSheetState';
import { getDueSelection, type DueSelection } from '../utils/dueSelection';
import { createLetGoOperation } from '../utils/itemOperations';
import { DuePickerSheet } from './DuePickerSheet';
import { LetGoSheet } from './LetGoSheet';
import { PrioritySheet } from './PrioritySheet';

interface ItemActionSheetsProps {
  item: Item;
  actions: MenuAction[];
  sheets: SheetState<ItemSheetName>;
}

/** A listed item's menu, and the sheets that its actions open. */
export function ItemActionSheets({
  item,
  actions,
  sheets,
}: ItemActionSheetsProps): ReactElement | null {
  const runCommand = useCommand();
  const { today, timeZone } = useToday();
  if (!sheets.hasOpened) return null;

  function changeDue({ date, time }: DueSelection): void {
    void runCommand(
      (database) =>
        updateItem(database, item.id, createDueFields(date, time, timeZone), { timeZone }),
      { undoMessage: date ? `Moved to ${formatDateAndTime(date, time, today)}` : 'Date removed' },
    );
  }

  function confirmLetGo(reason: string): Promise<boolean> {
    const { command, undoMessage } = createLetGoOperation(reason);
    return runCommand((database) => command(database, item.id), { undoMessage });
  }

  return (
    <>
      <MenuSheet {...sheets.getVisibility('menu')} title={item.title} actions={actions} />
      <LetGoSheet
        {...sheets.getVisibility('letGo')}
        itemTitle={item.title}
        onConfirm={confirmLetGo}
      />
      <DuePickerSheet
        {...sheets.getVisibility('due')}
        {...getDueSelection(item, timeZone)}
        onChange={changeDue}
      />
      <PrioritySheet
        {...sheets.getVisibility('priority')}
        priority={item.priority}
        onChange={(priority) =>
          runCommand((database) => updateItem(database, item.id, { priority }))
        }
      />
    </>
  );
}
