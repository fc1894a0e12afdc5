import type { Frame } from '@dayleaf/core/board';
import { useState } from 'react';
import type { BoardEditing, BoardViewProps, VisibleElement } from '@/features/boards/boardView';
import type { ElementChange, TableCell } from '@/services/commands/canvasElements';
import { createCanvasWriter, type CanvasWriter } from '../actions/canvasWriter';
import type { CanvasScene } from '../canvasTypes';
import { planAncestorExpansion } from '../utils/applyChanges';
import { createScene, getContentBounds } from '../utils/scene';
import type { MovingSet } from '../utils/selection';
import { fitViewport } from '../utils/viewport';
import type { DragState } from './useDragTracker';
import { useOptimisticEdits } from './useOptimisticEdits';
import { useTextEditor, type TextEditor } from './useTextEditor';
import { useViewport, type ViewportControl } from './useViewport';

export interface DragSession {
  mode: DragState['mode'];
  /** Shown until the drop, so that another device's edit moves nothing under the finger. */
  scene: CanvasScene;
  /** The moving elements that were in this region stay mounted while the viewport pans. */
  startRegion: Frame;
  moving: MovingSet;
}

interface CanvasDialog {
  type: 'color' | 'container' | 'drawing';
  /** As it was when the dialog opened, so that another device's edit cannot replace it. Absent for a new drawing. */
  element?: VisibleElement;
}

/** The state of one canvas view and the operations on it, which its actions and components share. */
export interface Canvas extends Pick<BoardViewProps, 'itemsById' | 'isSorted' | 'editing'> {
  scene: CanvasScene;
  viewFrame: Frame;
  viewport: ViewportControl;
  writer: CanvasWriter;
  textEditor: TextEditor;
  dragSession: DragSession | null;
  setDragSession(session: DragSession | null): void;
  dialog: CanvasDialog | null;
  setDialog(dialog: CanvasDialog | null): void;
  /** The cell that the selected table's row and column actions apply to. */
  activeCell: (TableCell & { elementId: string }) | null;
  setActiveCell(cell: TableCell & { elementId: string }): void;
  toggleCollapsed(element: VisibleElement): void;
  expandAncestors(elementId: string): void;
}

export interface EditableCanvas extends Canvas {
  editing: BoardEditing;
}

export function isEditable(canvas: Canvas): canvas is EditableCanvas {
  return canvas.editing !== null;
}

export function useCanvas(props: Omit<BoardViewProps, 'ref'>, viewFrame: Frame): Canvas {
  const { sheet, itemsById, isSorted, editing, initialViewport, onViewportChange } = props;
  const { elements: savedElements, runOptimisticEdit } = useOptimisticEdits(
    props.elements,
    editing,
  );
  const writer = createCanvasWriter(sheet.id, runOptimisticEdit);
  const textEditor = useTextEditor(writer.saveText);
  const [dragSession, setDragSession] = useState<DragSession | null>(null);
  const [dialog, setDialog] = useState<CanvasDialog | null>(null);
  const [activeCell, setActiveCell] = useState<Canvas['activeCell']>(null);
  // A viewer and Find expand and collapse without editing the board.
  const [localChanges, setLocalChanges] = useState<ElementChange[]>([]);

  const liveScene = createScene(savedElements, localChanges, textEditor.textEdit);
  const viewport = useViewport(
    () => initialViewport ?? fitViewport(getContentBounds(liveScene), viewFrame),
    viewFrame,
    onViewportChange,
  );

  function toggleCollapsed({ id, collapsed }: VisibleElement): void {
    const change = { id, collapsed: !collapsed };
    const otherChanges = localChanges.filter((localChange) => localChange.id !== id);
    setLocalChanges(editing ? otherChanges : [...otherChanges, change]);
    if (editing) void writer.saveChanges([change]);
  }

  function expandAncestors(elementId: string): void {
    const changes = planAncestorExpansion(liveScene.elements, elementId);
    if (changes.length > 0) setLocalChanges([...localChanges, ...changes]);
  }

  return {
    itemsById,
    isSorted,
    editing,
    scene: dragSession?.scene ?? liveScene,
    viewFrame,
    viewport,
    writer,
    textEditor,
    dragSession,
    setDragSession,
    dialog,
    setDialog,
    activeCell,
    setActiveCell,
    toggleCollapsed,
    expandAncestors,
  };
}
