import { addCalendarDays, getDueDate, isCompletableType } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ItemListEntry } from '@/repositories/items';
import { deleteEntity } from '@/services/commands/entities';
import {
  duplicateItem,
  moveItemToDate,
  reopenItem,
  setItemArchived,
} from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { useCommand, type RunCommand } from '@/services/hooks/useCommand';
import type { MenuAction } from '@/shared/components/MenuSheet';
import { useToday } from '@/shared/hooks/useToday';

export type ItemSheetName = 'menu' | 'letGo' | 'due' | 'priority';

export interface ItemAction extends MenuAction {
  /** Set on the actions that a left swipe reveals. */
  swipeLabel?: string;
}

/** Returns what can be done to a listed item. The menu, the swipe and screen readers share this list. */
export function useItemActions(
  { item, occurrence }: ItemListEntry,
  openSheet: (name: ItemSheetName) => void,
): ItemAction[] {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { today, timeZone } = useToday();
  const tomorrow = addCalendarDays(today, 1);
  const dueDate = getDueDate(item, timeZone);
  const isOpen = isCompletableType(item.type) && item.status === 'open';
  const isArchived = item.status === 'archived';
  const createHandler = (undoMessage: string, command: Parameters<RunCommand>[0]) => (): void =>
    void runCommand(command, { undoMessage });

  const occurrenceActions: ItemAction[] = occurrence
    ? [
        {
          label: occurrence.isSkipped ? "Don't skip this day" : 'Skip this day',
          swipeLabel: occurrence.isSkipped ? 'Unskip' : 'Skip',
          description: occurrence.isSkipped ? undefined : 'Keeps your streak',
          icon: 'skip-forward',
          isHidden: occurrence.isDone,
          onPress: createHandler(
            occurrence.isSkipped ? 'No longer skipped' : 'Day skipped',
            (database) =>
              logRoutineDay(
                database,
                item.id,
                occurrence.date,
                occurrence.isSkipped ? 'open' : 'skipped',
              ),
          ),
        },
      ]
    : [];
  const itemActions: ItemAction[] = [
    {
      label: 'Edit routine',
      swipeLabel: 'Edit',
      icon: 'edit-2',
      isHidden: item.type !== 'routine',
      onPress: () => navigation.navigate('ItemEditor', { itemId: item.id }),
    },
    {
      label: 'Move to today',
      icon: 'sun',
      isHidden: !isOpen || dueDate === today,
      onPress: createHandler('Moved to today', (database) =>
        moveItemToDate(database, item.id, today, timeZone),
      ),
    },
    {
      label: 'Move to tomorrow',
      swipeLabel: 'Tomorrow',
      icon: 'sunrise',
      isHidden: !isOpen || dueDate === tomorrow,
      onPress: createHandler('Moved to tomorrow', (database) =>
        moveItemToDate(database, item.id, tomorrow, timeZone),
      ),
    },
    { label: 'Pick a date', icon: 'calendar', isHidden: !isOpen, onPress: () => openSheet('due') },
    {
      label: 'Set priority',
      icon: 'flag',
      isHidden: !isOpen,
      onPress: () => openSheet('priority'),
    },
    {
      label: 'Let go',
      swipeLabel: 'Let go',
      icon: 'wind',
      isHidden: !isOpen,
      onPress: () => openSheet('letGo'),
    },
    {
      label: 'Reopen',
      swipeLabel: 'Reopen',
      icon: 'rotate-ccw',
      isHidden: item.status !== 'letGo',
      onPress: createHandler('Reopened', (database) => reopenItem(database, item.id)),
    },
    {
      label: 'Duplicate',
      icon: 'copy',
      onPress: createHandler('Duplicated', (database) => duplicateItem(database, item.id)),
    },
    {
      label: isArchived ? 'Unarchive' : 'Archive',
      swipeLabel: isArchived ? 'Unarchive' : undefined,
      icon: 'archive',
      onPress: createHandler(
        isArchived ? 'Moved out of the archive' : 'Moved to the archive',
        (database) => setItemArchived(database, item.id, !isArchived),
      ),
    },
    {
      // A swipe on one day of a routine must not read as deleting only that day.
      label: occurrence ? 'Delete routine' : 'Delete',
      swipeLabel: occurrence ? undefined : 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: createHandler('Moved to Trash', (database) =>
        deleteEntity(database, 'item', item.id),
      ),
    },
  ];
  return [...occurrenceActions, ...itemActions].filter((action) => !action.isHidden);
}
