import { playLightHaptic } from '@/shared/utils/haptics';
import type { DragSession, EditableCanvas } from '../hooks/useCanvas';
import { getDragPoint, type DragState } from '../hooks/useDragTracker';
import { getMarqueeFrame } from '../utils/hitTesting';
import { planDrop, planResize } from '../utils/movePlans';
import { findNode } from '../utils/scene';
import { getMovingSet, listDraggedIds, listMarqueeIds } from '../utils/selection';

function createDragSession(
  { scene, editing, viewport }: EditableCanvas,
  drag: DragState,
): DragSession {
  const { mode, elementId } = drag;
  const draggedIds =
    mode === 'move' && elementId ? listDraggedIds(scene, elementId, editing.selectedIds) : [];
  return {
    mode,
    scene,
    startRegion: viewport.mountedArea.region,
    moving: getMovingSet(scene, draggedIds),
  };
}

export function startDrag(canvas: EditableCanvas, drag: DragState): void {
  const { selectedIds, isSelecting, setSelectedIds } = canvas.editing;
  canvas.textEditor.finishEdit();
  canvas.setDragSession(createDragSession(canvas, drag));
  if (!drag.elementId) return;
  playLightHaptic();
  if (!isSelecting && !selectedIds.has(drag.elementId)) setSelectedIds([drag.elementId]);
}

/** Makes the one write of a drag. `drag` is null when it was cancelled. */
export function endDrag(canvas: EditableCanvas, drag: DragState | null): void {
  canvas.setDragSession(null);
  if (!drag) return;
  const { editing, writer } = canvas;
  const { mode, start, offset } = drag;
  // A flick can end before the render that follows its start.
  const { scene, moving } = canvas.dragSession ?? createDragSession(canvas, drag);
  if (mode === 'marquee') {
    const enclosedIds = listMarqueeIds(scene.nodes, getMarqueeFrame(start, offset));
    return editing.setSelectedIds([...editing.selectedIds, ...enclosedIds]);
  }

  const node = findNode(scene, drag.elementId);
  if (!node) return;
  if (offset.x === 0 && offset.y === 0) return editing.openElementMenu(node.element.id);
  playLightHaptic();
  void writer.saveChanges(
    mode === 'resize'
      ? planResize(node, offset)
      : planDrop(scene, moving, offset, getDragPoint(drag)),
  );
}
