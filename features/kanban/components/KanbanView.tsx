import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOARD_TOOLBAR_CLEARANCE, type BoardViewProps } from '@/features/boards/boardView';
import { DashedButton } from '@/features/boards/components/DashedButton';
import { useViewFrame } from '@/features/boards/hooks/useViewFrame';
import { addColumn } from '@/services/commands/columns';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useTargetSheet } from '@/shared/hooks/useTargetSheet';
import { useBoardScroll } from '../hooks/useBoardScroll';
import { useCardMoves } from '../hooks/useCardMoves';
import type { RevealRequest } from '../hooks/useColumnList';
import { useDragGesture } from '../hooks/useDragGesture';
import { useDragState } from '../hooks/useDragState';
import { useDrawerDrop } from '../hooks/useDrawerDrop';
import { COLUMN_GAP, COLUMN_STRIDE } from '../utils/dragGeometry';
import { ColumnMenu } from './ColumnMenu';
import { LiftedCard } from './DragFeedback';
import { KanbanColumn } from './KanbanColumn';

export function KanbanView({ ref, ...props }: BoardViewProps): ReactElement {
  const { sheet, matches, editing } = props;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const viewportRef = useRef<View>(null);
  const { viewFrame, measureView } = useViewFrame(viewportRef);
  const [revealRequest, setRevealRequest] = useState<RevealRequest | null>(null);
  const [composingColumnId, setComposingColumnId] = useState<string | null>(null);
  const columnMenu = useTargetSheet<string>();
  const [isAddingColumn, setIsAddingColumn] = useState(false);

  const state = useDragState();
  const { columns, lift, dropCounts, liftCard, dropCard } = useCardMoves(props);
  const { scrollRef, handleScroll, handleContentSizeChange, activeColumnIndex, revealColumn } =
    useBoardScroll(state, props);
  const activeColumn = columns[activeColumnIndex] ?? columns.at(-1);
  const revealCard = (cardId: string): void => setRevealRequest({ cardId });
  const { isHovering, dropItem } = useDrawerDrop(props, {
    state,
    columns,
    viewportOrigin: viewFrame,
    revealCard,
    revealColumn,
  });
  const isDragging = lift !== null || isHovering;
  const dragGesture = useDragGesture({
    state,
    columnCount: columns.length,
    isEnabled: editing !== null,
    isDragging,
    onLift: liftCard,
    onDrop: (result) => {
      dropCard(result);
      revealColumn(result.target.columnIndex);
    },
  });

  useImperativeHandle(ref, () => ({
    revealElement: revealCard,
    dropItem,
    addElement: () => {
      // A card added to the last column would be done at once.
      const columnIndex = activeColumnIndex < columns.length - 1 ? activeColumnIndex : 0;
      revealColumn(columnIndex);
      setComposingColumnId(columns[columnIndex]?.id ?? null);
    },
  }));

  function handleComposingChange(columnId: string, isComposing: boolean): void {
    if (isComposing) revealColumn(columns.findIndex(({ id }) => id === columnId));
    // One column's field can lose focus after another's has opened.
    if (isComposing || composingColumnId === columnId)
      setComposingColumnId(isComposing ? columnId : null);
  }

  const paddingBottom = Math.max(
    editing ? BOARD_TOOLBAR_CLEARANCE : 0,
    keyboardHeight - insets.bottom + Spacing.sm,
  );
  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <ChipRow>
        {columns.map((column, columnIndex) => (
          <Chip
            key={column.id}
            label={column.name}
            count={column.cards.length}
            isSelected={column === activeColumn}
            onPress={() => revealColumn(columnIndex)}
          />
        ))}
      </ChipRow>
      <GestureDetector gesture={dragGesture} touchAction="auto">
        <View
          ref={viewportRef}
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) => {
            state.viewportSize.set({ w: layout.width, h: layout.height });
            measureView();
          }}
        >
          <Animated.ScrollView
            ref={scrollRef}
            horizontal
            snapToInterval={COLUMN_STRIDE}
            decelerationRate="fast"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            onScroll={handleScroll}
            onContentSizeChange={handleContentSizeChange}
            contentContainerStyle={styles.columns}
          >
            {columns.map((column, columnIndex) => (
              <KanbanColumn
                key={column.id}
                sheetId={sheet.id}
                column={column}
                columnIndex={columnIndex}
                isLast={columnIndex === columns.length - 1}
                state={state}
                isDragging={isDragging}
                dropCount={dropCounts[columnIndex] ?? 0}
                revealRequest={revealRequest}
                isComposing={column.id === composingColumnId}
                onReveal={revealColumn}
                onComposingChange={handleComposingChange}
                onOpenMenu={columnMenu.open}
                editing={editing}
                matches={matches}
              />
            ))}
            {editing && (
              <DashedButton
                label="Add column"
                onPress={() => setIsAddingColumn(true)}
                style={styles.addColumn}
              />
            )}
          </Animated.ScrollView>
          {lift && <LiftedCard state={state} item={lift.item} cardCount={lift.movedIds.length} />}
        </View>
      </GestureDetector>
      {editing && (
        <>
          <ColumnMenu
            isOpen={columnMenu.isOpen}
            onClose={columnMenu.close}
            columnId={columnMenu.target}
            sheetId={sheet.id}
            columns={columns}
            runEdit={editing.runEdit}
            onAddColumn={() => setIsAddingColumn(true)}
          />
          <TextPromptSheet
            isOpen={isAddingColumn}
            onClose={() => setIsAddingColumn(false)}
            title="New column"
            label="Name"
            placeholder="Waiting"
            submitLabel="Add"
            onSubmit={(name) => {
              revealColumn(columns.length - 1);
              return editing.runEdit((database) => addColumn(database, sheet.id, name));
            }}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER },
  addColumn: { alignSelf: 'flex-start' },
});
