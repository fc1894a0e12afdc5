import { createDueFields } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { letGoOfItem, updateItem } from '@/services/commands/items';
import { useCommand } from '@/services/hooks/useCommand';
import type { Item } from '@/shared/api/generated';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import { useToday } from '@/shared/hooks/useToday';
import { formatDateAndTime } from '@/shared/utils/formatDate';
import type { ItemSheetName } from '../hooks/useItemActions';
import type { SheetState } from '../hooks/useSheetState';
import { DuePickerSheet, getDueSelection, type DueSelection } from './DuePickerSheet';
import { LetGoSheet } from './LetGoSheet';
import { PrioritySheet } from './PrioritySheet';

interface ItemActionSheetsProps {
  item: Item;
  actions: MenuAction[];
  sheets: SheetState<ItemSheetName>;
}

/** A listed item's menu, and the sheets that its actions open. */
export function ItemActionSheets({ item, actions, sheets }: ItemActionSheetsProps): ReactElement {
  const runCommand = useCommand();
  const { today, timeZone } = useToday();

  function changeDue({ date, time }: DueSelection): void {
    void runCommand(
      (database) =>
        updateItem(database, item.id, createDueFields(date, time, timeZone), { timeZone }),
      { undoMessage: date ? `Moved to ${formatDateAndTime(date, time, today)}` : 'Date removed' },
    );
  }

  return (
    <>
      <MenuSheet {...sheets.getVisibility('menu')} title={item.title} actions={actions} />
      <LetGoSheet
        {...sheets.getVisibility('letGo')}
        itemTitle={item.title}
        onConfirm={(reason) =>
          runCommand((database) => letGoOfItem(database, item.id, reason), {
            undoMessage: 'You let it go',
          })
        }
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
