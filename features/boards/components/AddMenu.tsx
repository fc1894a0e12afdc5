import type { ReactElement } from 'react';
import type { ElementKind } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import type { Board } from '../hooks/useBoard';

const KIND_ENTRIES: (Pick<MenuAction, 'label' | 'icon'> & { kind: ElementKind })[] = [
  { kind: 'card', label: 'Card', icon: 'check-circle' },
  { kind: 'sticky', label: 'Sticky note', icon: 'file' },
  { kind: 'table', label: 'Table', icon: 'grid' },
  { kind: 'collection', label: 'Collection', icon: 'list' },
  { kind: 'mindNode', label: 'Mind map', icon: 'share-2' },
  { kind: 'drawing', label: 'Drawing', icon: 'pen-tool' },
  { kind: 'section', label: 'Section', icon: 'layout' },
];

interface AddMenuProps extends SheetVisibility {
  board: Board;
  onAddElement(kind: ElementKind): void;
  onOpenDrawer(): void;
}

export function AddMenu({
  board,
  onAddElement,
  onOpenDrawer,
  ...visibility
}: AddMenuProps): ReactElement {
  return (
    <MenuSheet
      {...visibility}
      title="Add to board"
      actions={[
        ...KIND_ENTRIES.map(({ kind, ...entry }) => ({
          ...entry,
          isHidden: board.sheet.mode === 'kanban' && kind !== 'card',
          onPress: () => onAddElement(kind),
        })),
        { label: 'Existing item', icon: 'inbox', onPress: onOpenDrawer },
        {
          label: 'Paste',
          icon: 'clipboard',
          isHidden: !board.actions.canPaste,
          onPress: board.actions.pasteCopies,
        },
      ]}
    />
  );
}
