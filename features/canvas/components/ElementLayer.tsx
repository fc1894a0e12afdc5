import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { BoardViewProps } from '@/features/boards/boardView';
import { getCardItem } from '@/repositories/sheetContent';
import { runAccessibilityAction } from '../actions/accessibilityActions';
import { getActiveCell } from '../actions/tableActions';
import type { CanvasNode } from '../canvasTypes';
import type { Canvas } from '../hooks/useCanvas';
import type { DragState } from '../hooks/useDragTracker';
import { useStableCallback } from '../hooks/useStableCallback';
import { hasResizeHandle, type TapTarget } from '../utils/hitTesting';
import { ElementView, type DragRole } from './ElementView';

export interface LayerProps extends Pick<BoardViewProps, 'matches'> {
  canvas: Canvas;
  nodes: CanvasNode[];
  drag: SharedValue<DragState>;
}

function getDragRole(
  { dragSession, editing }: Canvas,
  { element, parent }: CanvasNode,
): DragRole | undefined {
  if (dragSession?.mode === 'resize')
    return editing?.selectedIds.has(element.id) ? 'resized' : undefined;
  const movingIds = dragSession?.moving.elementIds;
  if (!movingIds?.has(element.id)) return undefined;
  return parent && movingIds.has(parent.id) ? 'carried' : 'lifted';
}

function getMatch(
  matches: LayerProps['matches'],
  elementId: string,
): 'active' | 'other' | undefined {
  if (matches?.activeElementId === elementId) return 'active';
  return matches?.elementIds.has(elementId) ? 'other' : undefined;
}

export function ElementLayer({ canvas, nodes, drag, matches }: LayerProps): ReactElement[] {
  const { editing, textEditor, viewport } = canvas;
  const onAccessibilityAction = useStableCallback((target: TapTarget, actionName: string) =>
    runAccessibilityAction(canvas, target, actionName),
  );

  return nodes.map((node) => {
    const { element } = node;
    const isEditingText = textEditor.textEdit?.element.id === element.id;
    const isSelected = isEditingText || (editing?.selectedIds.has(element.id) ?? false);
    const hasActiveCell = element.kind === 'table' && isSelected && !editing?.isSelecting;
    const showsHandle = editing && !isEditingText && hasResizeHandle(node, editing.selectedIds);
    const dragRole = getDragRole(canvas, node);
    return (
      <ElementView
        key={element.id}
        face={{
          node,
          item: getCardItem(element, canvas.itemsById),
          isEditable: editing !== null,
          isSelected,
          isEditingText,
          activeCell: hasActiveCell ? getActiveCell(canvas, element) : undefined,
          onAccessibilityAction,
        }}
        match={getMatch(matches, element.id)}
        dragRole={dragRole}
        drag={dragRole && drag}
        handleScale={showsHandle ? viewport.sharedViewport.scale : undefined}
      />
    );
  });
}
