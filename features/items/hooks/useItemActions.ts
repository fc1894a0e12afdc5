import { addCalendarDays, getDueDate, isCompletableType, type CalendarDate } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ItemListEntry } from '@/repositories/items';
import { moveItemToDate } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { useCommand } from '@/services/hooks/useCommand';
import type { MenuAction } from '@/shared/components/MenuSheet';
import { useToday } from '@/shared/hooks/useToday';
import { ItemOperations, type ItemOperation } from '../utils/itemOperations';

export type ItemSheetName = 'menu' | 'letGo' | 'due' | 'priority';

interface ItemAction extends MenuAction {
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
  const isArchived = item.status === 'archived';

  function runOperation({ command, undoMessage }: ItemOperation): void {
    void runCommand((database) => command(database, item.id), { undoMessage });
  }

  function moveToDate(date: CalendarDate, undoMessage: string): void {
    void runCommand((database) => moveItemToDate(database, item.id, date, timeZone), {
      undoMessage,
    });
  }

  const actions: ItemAction[] = [];
  if (occurrence && !occurrence.isDone) {
    const { date, isSkipped } = occurrence;
    actions.push({
      label: isSkipped ? "Don't skip this day" : 'Skip this day',
      swipeLabel: isSkipped ? 'Unskip' : 'Skip',
      description: isSkipped ? undefined : 'Keeps your streak',
      icon: 'skip-forward',
      onPress: () =>
        runCommand(
          (database) => logRoutineDay(database, item.id, date, isSkipped ? 'open' : 'skipped'),
          {
            undoMessage: isSkipped ? 'No longer skipped' : 'Day skipped',
          },
        ),
    });
  }
  if (item.type === 'routine') {
    actions.push({
      label: 'Edit routine',
      swipeLabel: 'Edit',
      icon: 'edit-2',
      onPress: () => navigation.navigate('ItemEditor', { itemId: item.id }),
    });
  }
  if (isCompletableType(item.type) && item.status === 'open') {
    actions.push(
      {
        label: 'Move to today',
        icon: 'sun',
        isHidden: dueDate === today,
        onPress: () => moveToDate(today, 'Moved to today'),
      },
      {
        label: 'Move to tomorrow',
        swipeLabel: 'Tomorrow',
        icon: 'sunrise',
        isHidden: dueDate === tomorrow,
        onPress: () => moveToDate(tomorrow, 'Moved to tomorrow'),
      },
      { label: 'Pick a date', icon: 'calendar', onPress: () => openSheet('due') },
      { label: 'Set priority', icon: 'flag', onPress: () => openSheet('priority') },
      { label: 'Let go', swipeLabel: 'Let go', icon: 'wind', onPress: () => openSheet('letGo') },
    );
  }
  actions.push(
    {
      label: 'Reopen',
      swipeLabel: 'Reopen',
      icon: 'rotate-ccw',
      isHidden: item.status !== 'letGo',
      onPress: () => runOperation(ItemOperations.reopen),
    },
    { label: 'Duplicate', icon: 'copy', onPress: () => runOperation(ItemOperations.duplicate) },
    {
      label: isArchived ? 'Unarchive' : 'Archive',
      swipeLabel: isArchived ? 'Unarchive' : undefined,
      icon: 'archive',
      onPress: () => runOperation(isArchived ? ItemOperations.unarchive : ItemOperations.archive),
    },
    {
      // A swipe on one day of a routine must not read as deleting only that day.
      label: occurrence ? 'Delete routine' : 'Delete',
      swipeLabel: occurrence ? undefined : 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => runOperation(ItemOperations.delete),
    },
  );
  return actions.filter((action) => !action.isHidden);
}
