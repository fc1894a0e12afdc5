import type { Point } from '@dayleaf/core/board';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { CanvasView } from '@/features/canvas/components/CanvasView';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { KanbanView } from '@/features/kanban/components/KanbanView';
import { loadSheetContent, type SheetContent } from '@/repositories/sheetContent';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { Sheet } from '@/shared/api/generated';
import { QueryView } from '@/shared/components/QueryView';
import { useBackButton } from '@/shared/hooks/useBackButton';
import type { BoardEditing, BoardViewHandle } from '../boardView';
import { useBoard } from '../hooks/useBoard';
import { useBoardShortcuts } from '../hooks/useBoardShortcuts';
import { useSheetViewport, type ViewportProps } from '../hooks/useSheetViewport';
import { listAffectedElements } from '../utils/selection';
import { BoardPanels } from './BoardPanels';
import { BoardToolbar, type BoardPanelName } from './BoardToolbar';
import { FilterBanner } from './FilterBanner';
import { FindBar } from './FindBar';

interface SheetBoardProps {
  sheet: Sheet;
  otherSheets: Sheet[];
  initialElementId: string | undefined;
  onSelectMode(mode: Sheet['mode']): void;
  onShowShortcuts(): void;
}

interface LoadedBoardProps extends SheetBoardProps, ViewportProps {
  content: SheetContent;
}

function LoadedBoard({
  sheet,
  otherSheets,
  content,
  initialElementId,
  onSelectMode,
  onShowShortcuts,
  initialViewport,
  onViewportChange,
}: LoadedBoardProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const viewRef = useRef<BoardViewHandle>(null);
  const drawerDropPoint = useSharedValue<Point | null>(null);
  const panels = useSheetState<BoardPanelName>();
  const [menuElementId, setMenuElementId] = useState<string | null>(null);
  const initialElement = initialElementId ? content.elementsById[initialElementId] : undefined;
  const board = useBoard({ sheet, content, viewRef, initialElement });
  const { selectedIds, isSelecting, setSelectedIds, toggleSelected, clearSelection } =
    board.selection;
  const { runEdit } = board.history;
  const { openSheet } = panels;

  useBoardShortcuts(board, isFocused, onShowShortcuts);
  useBackButton(isFocused && board.find.searchText !== null, () => board.find.setSearchText(null));
  useBackButton(isFocused && (isSelecting || board.selectedElements.length > 0), clearSelection);

  // Only the canvas draws a note, table or other element that a search result may point to.
  const showInitialElement = useEffectEvent(() => {
    if (initialElement && initialElement.kind !== 'card') onSelectMode('canvas');
  });
  useEffect(() => showInitialElement(), []);

  const editing: BoardEditing = {
    runEdit,
    selectedIds,
    isSelecting,
    setSelectedIds,
    toggleSelected,
    openItem: (itemId) => navigation.navigate('ItemEditor', { itemId }),
    openElementMenu: (elementId) => {
      setMenuElementId(elementId);
      openSheet('actions');
    },
  };

  function openToolbarPanel(name: BoardPanelName): void {
    setMenuElementId(null);
    openSheet(name);
  }

  const BoardView = sheet.mode === 'kanban' ? KanbanView : CanvasView;
  return (
    <View style={styles.fill}>
      <FindBar find={board.find} />
      <FilterBanner board={board} />
      <BoardView
        ref={viewRef}
        sheet={sheet}
        elements={board.elements}
        itemsById={board.itemsById}
        matches={board.find.matches}
        isSorted={board.sortOrder !== 'manual'}
        initialViewport={initialViewport}
        onViewportChange={onViewportChange}
        drawerDropPoint={drawerDropPoint}
        editing={editing}
      />
      <BoardToolbar board={board} onOpenPanel={openToolbarPanel} />
      <BoardPanels
        board={board}
        panels={panels}
        viewRef={viewRef}
        targetElements={
          menuElementId
            ? listAffectedElements(board.shownElements, selectedIds, menuElementId)
            : board.selectedElements
        }
        otherSheets={otherSheets}
        drawerDropPoint={drawerDropPoint}
      />
    </View>
  );
}

/** One open sheet with its toolbar. Key it by the sheet, whose selection, filter and sort it holds. */
export function SheetBoard(props: SheetBoardProps): ReactNode {
  const sheetId = props.sheet.id;
  const viewportProps = useSheetViewport(props.sheet);
  const query = useLocalQuery({
    queryKey: ['sheetContent', sheetId],
    topics: ['boardElement', 'item'],
    load: (database) => loadSheetContent(database, sheetId),
  });

  return (
    <QueryView query={query}>
      {(content) =>
        viewportProps && <LoadedBoard {...props} {...viewportProps} content={content} />
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
