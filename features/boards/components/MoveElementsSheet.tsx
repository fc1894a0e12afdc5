import { compareByOrder, getColumnIndex } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { getCardItem } from '@/repositories/sheetContent';
import type { Sheet } from '@/shared/api/generated';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import type { VisibleElement } from '../boardView';
import type { Board } from '../hooks/useBoard';
import { MODE_ICONS } from './SheetBar';

const REORDER_STEPS = [
  { title: 'Move up', icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { title: 'Move down', icon: 'arrow-down', direction: { x: 0, y: 1 } },
] as const;

interface MoveElementsSheetProps extends SheetVisibility {
  board: Board;
  elements: VisibleElement[];
  otherSheets: Sheet[];
}

export function MoveElementsSheet({
  board,
  elements,
  otherSheets,
  ...visibility
}: MoveElementsSheetProps): ReactElement {
  const cards = elements.filter(({ kind }) => kind === 'card');
  const cardIds = cards.map(({ id }) => id);
  const reorderSteps = REORDER_STEPS.filter(({ direction }) =>
    board.actions.canReorder(cardIds, direction),
  );
  const columns = cards.length === 0 ? [] : [...board.sheet.columns].sort(compareByOrder);

  function holdsEveryCard(columnIndex: number): boolean {
    return cards
      .flatMap((card) => getCardItem(card, board.itemsById) ?? [])
      .every((item) => getColumnIndex(item, columns) === columnIndex);
  }

  return (
    <BottomSheet {...visibility} title="Move to">
      {columns.map((column, columnIndex) => (
        <ListRow
          key={column.id}
          title={column.name}
          icon={columnIndex === columns.length - 1 ? 'check-circle' : 'circle'}
          trailing={holdsEveryCard(columnIndex) && <Icon name="check" color="accent" />}
          hasDivider={false}
          onPress={() => {
            visibility.onClose();
            if (!holdsEveryCard(columnIndex)) board.actions.moveToColumn(cardIds, column);
          }}
        />
      ))}
      {reorderSteps.length > 0 && <SectionLabel label="Within the column" />}
      {reorderSteps.map(({ title, icon, direction }) => (
        <ListRow
          key={title}
          title={title}
          icon={icon}
          hasDivider={false}
          onPress={() => {
            visibility.onClose();
            board.actions.moveOneStep(cardIds, direction);
          }}
        />
      ))}
      {columns.length > 0 && otherSheets.length > 0 && <SectionLabel label="Another sheet" />}
      {otherSheets.map((sheet) => (
        <ListRow
          key={sheet.id}
          title={sheet.title}
          icon={MODE_ICONS[sheet.mode]}
          hasDivider={false}
          onPress={() => {
            visibility.onClose();
            board.actions.moveToSheet(
              elements.map(({ id }) => id),
              sheet,
            );
          }}
        />
      ))}
      {columns.length + otherSheets.length === 0 && (
        <SheetBody>
          <Text color="textSecondary">
            This is the only sheet. Add another with + beside its tab.
          </Text>
        </SheetBody>
      )}
    </BottomSheet>
  );
}
