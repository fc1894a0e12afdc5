import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BoardViewProps } from '@/features/boards/boardView';
import { createCardWithTodo } from '@/services/commands/cards';
import { Text } from '@/shared/components/Text';
import type { ColorName } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useColumnList, type RevealRequest } from '../hooks/useColumnList';
import type { DragState } from '../hooks/useDragState';
import { COLUMN_WIDTH } from '../utils/dragGeometry';
import type { ColumnWithCards } from '../utils/kanbanColumns';
import { CardComposer } from './CardComposer';
import { ColumnHeader } from './ColumnHeader';
import { CardCell, ColumnSpacer, DropPlaceholder } from './DragFeedback';
import { KanbanCard } from './KanbanCard';

const FIXED_SCROLL_POSITION = { disabled: true };

interface KanbanColumnProps extends Pick<BoardViewProps, 'editing' | 'matches'> {
  sheetId: string;
  column: ColumnWithCards;
  columnIndex: number;
  isLast: boolean;
  state: DragState;
  isDragging: boolean;
  dropCount: number;
  revealRequest: RevealRequest | null;
  isComposing: boolean;
  onReveal(columnIndex: number): void;
  onComposingChange(columnId: string, isComposing: boolean): void;
  onOpenMenu(columnId: string): void;
}

function getDotColor(columnIndex: number, isLast: boolean): ColorName {
  if (isLast) return 'accent';
  return columnIndex === 0 ? 'textSecondary' : 'warning';
}

export function KanbanColumn({
  column,
  columnIndex,
  isLast,
  state,
  isDragging,
  dropCount,
  revealRequest,
  isComposing,
  onReveal,
  onComposingChange,
  onOpenMenu,
  editing,
  matches,
  sheetId,
}: KanbanColumnProps): ReactElement {
  const styles = useStyles();
  const { id: columnId, name, cards } = column;
  const listProps = useColumnList({
    state,
    columnIndex,
    cards,
    isDragging,
    followsEnd: isComposing,
    revealRequest,
    onReveal,
  });
  const slotProps = { state, columnIndex, isDragging };

  // Keying by `dropCount` discards a drag's shifts in the same commit that reorders the cards.
  return (
    <View role="group" aria-label={`${name} column`} style={styles.column}>
      <ColumnHeader
        name={name}
        cardCount={cards.length}
        dotColor={getDotColor(columnIndex, isLast)}
        onOpenMenu={editing ? () => onOpenMenu(columnId) : undefined}
      />
      <FlashList
        {...listProps}
        data={cards}
        keyExtractor={({ element }) => element.id}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        renderItem={({ item: { element, item }, index }) => (
          <CardCell key={dropCount} {...slotProps} cardIndex={index}>
            <KanbanCard
              cardId={element.id}
              item={item}
              isGrouped={Boolean(element.groupId)}
              isMatch={matches?.elementIds.has(element.id) ?? false}
              isActiveMatch={matches?.activeElementId === element.id}
              editing={editing}
              dragPhase={state.phase}
            />
          </CardCell>
        )}
        ListHeaderComponent={
          <View>{isDragging && <DropPlaceholder state={state} columnIndex={columnIndex} />}</View>
        }
        ListEmptyComponent={
          editing ? null : (
            <Text variant="detail" color="textSecondary" style={styles.emptyText}>
              No cards
            </Text>
          )
        }
        ListFooterComponent={
          editing && (
            <>
              <ColumnSpacer key={dropCount} {...slotProps} cardIndex={cards.length} />
              <CardComposer
                columnName={name}
                isOpen={isComposing}
                onOpenChange={(isOpen) => onComposingChange(columnId, isOpen)}
                onAddCard={(title) =>
                  editing.runEdit((database) =>
                    createCardWithTodo(database, { sheetId, columnId, title }),
                  )
                }
              />
            </>
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { width: COLUMN_WIDTH, overflow: 'hidden', borderRadius: Radius.lg },
  cards: {
    borderBottomLeftRadius: Radius.lg,
    borderBottomRightRadius: Radius.lg,
    backgroundColor: colors.surfaceMuted,
  },
  emptyText: { paddingHorizontal: 14, paddingBottom: Spacing.lg },
}));
