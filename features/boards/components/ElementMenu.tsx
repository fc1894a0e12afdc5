import type { ReactElement } from 'react';
import { ELEMENT_KINDS } from '@/features/canvas/utils/elementKinds';
import { getCardItem } from '@/repositories/sheetContent';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import type { VisibleElement } from '../boardView';
import type { Board } from '../hooks/useBoard';

interface ElementMenuProps extends SheetVisibility {
  board: Board;
  elements: VisibleElement[];
  onMove(): void;
}

function getTitle(elements: VisibleElement[], itemsById: Board['itemsById']): string {
  const [element] = elements;
  if (!element || elements.length > 1) return `${elements.length} selected`;
  return (
    getCardItem(element, itemsById)?.title ??
    (element.content.text?.trim() || ELEMENT_KINDS[element.kind].label)
  );
}

export function ElementMenu({
  board,
  elements,
  onMove,
  ...visibility
}: ElementMenuProps): ReactElement {
  const { actions, selection, filter, shownElements, itemsById } = board;
  const ids = elements.map(({ id }) => id);
  const isOneGroup = elements.every(({ groupId }) => groupId && groupId === elements[0]?.groupId);
  const editActions: MenuAction[] = [
    { label: 'Move to', icon: 'arrow-right-circle', onPress: onMove },
    { label: 'Copy', icon: 'copy', onPress: () => actions.copyElements(ids) },
    { label: 'Duplicate', icon: 'plus-square', onPress: () => actions.duplicateElements(ids) },
    {
      label: 'Group',
      icon: 'layers',
      isHidden: ids.length < 2 || isOneGroup,
      onPress: () => actions.setGrouped(ids, true),
    },
    {
      label: 'Ungroup',
      icon: 'scissors',
      isHidden: !elements.some(({ groupId }) => groupId),
      onPress: () => actions.setGrouped(ids, false),
    },
    {
      label: filter.isArchived ? 'Unarchive' : 'Archive',
      icon: 'archive',
      onPress: () => actions.setArchived(ids, !filter.isArchived),
    },
    {
      label: 'Delete',
      icon: 'trash-2',
      description: elements.some(({ kind }) => kind === 'card')
        ? "A card's item stays in your notebook"
        : undefined,
      isDestructive: true,
      onPress: () => actions.deleteElements(ids),
    },
  ];
  const selectAction: MenuAction = selection.isSelecting
    ? {
        label: 'Select all',
        icon: 'check-square',
        onPress: () => selection.startSelecting(shownElements.map(({ id }) => id)),
      }
    : { label: 'Select more', icon: 'check-square', onPress: () => selection.startSelecting(ids) };

  return (
    <MenuSheet
      {...visibility}
      title={getTitle(elements, itemsById)}
      actions={[selectAction, ...(ids.length > 0 ? editActions : [])]}
    />
  );
}
