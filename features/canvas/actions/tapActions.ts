import { isCompletableType } from '@dayleaf/core';
import { normalizeTableRows } from '@dayleaf/core/board';
import type { CardItem, VisibleElement } from '@/features/boards/boardView';
import { getCardItem } from '@/repositories/sheetContent';
import type { TableCell } from '@/services/commands/canvasElements';
import { completeItem, reopenItem } from '@/services/commands/items';
import { playLightHaptic } from '@/shared/utils/haptics';
import type { CanvasNode } from '../canvasTypes';
import { isEditable, type Canvas, type EditableCanvas } from '../hooks/useCanvas';
import { isCollectionEntry } from '../utils/elementKinds';
import type { TapTarget } from '../utils/hitTesting';
import { getNextCell } from '../utils/tableEdits';
import { addSibling } from './createActions';
import { editTableCell, getActiveCell } from './tableActions';

export function toggleItemDone({ editing }: EditableCanvas, { id, status }: CardItem): void {
  playLightHaptic();
  void editing.runEdit((database) => (status === 'done' ? reopenItem : completeItem)(database, id));
}

/** Opens the editor that belongs to the element's kind. */
export function openElement(
  canvas: EditableCanvas,
  element: VisibleElement,
  cell?: TableCell,
): void {
  switch (element.kind) {
    case 'card':
      if (element.itemId !== null) canvas.editing.openItem(element.itemId);
      return;
    case 'drawing':
      return canvas.setDialog({ type: 'drawing', element });
    case 'table':
      return editTableCell(canvas, element, cell ?? getActiveCell(canvas, element));
    default:
      return canvas.textEditor.startEdit(element);
  }
}

/** Return goes on to the next cell of a table or a new entry of a collection, and otherwise finishes. */
export function submitTextEdit(canvas: EditableCanvas, node: CanvasNode): void {
  const { cell, text = '' } = canvas.textEditor.textEdit ?? {};
  const nextCell = cell && getNextCell(normalizeTableRows(node.element.content.rows), cell);
  if (nextCell) editTableCell(canvas, node.element, nextCell);
  else if (isCollectionEntry(node) && text.trim() !== '') addSibling(canvas, node);
  else canvas.textEditor.finishEdit();
}

/** The first tap on an element selects it, and the next opens it. */
function handleEditingTap(canvas: EditableCanvas, { node, part, cell }: TapTarget): void {
  const { editing, textEditor } = canvas;
  const { element } = node;
  const item = getCardItem(element, canvas.itemsById);
  if (part === 'checkbox' && item && isCompletableType(item.type))
    return toggleItemDone(canvas, item);
  // A section can fill the view, so its background clears a selection as the empty canvas does.
  if (part === 'sectionBackground')
    return editing.setSelectedIds(editing.selectedIds.size > 0 ? [] : [element.id]);
  if (cell) canvas.setActiveCell({ elementId: element.id, ...cell });
  const isActive =
    editing.selectedIds.has(element.id) || textEditor.textEdit?.element.id === element.id;
  if (isActive) openElement(canvas, element, cell);
  else editing.setSelectedIds([element.id]);
}

/** `target` is undefined for a tap on the empty canvas. */
export function handleTap(canvas: Canvas, target: TapTarget | undefined): void {
  const { editing } = canvas;
  canvas.textEditor.finishEdit();
  if (editing?.isSelecting) return target && editing.toggleSelected(target.node.element.id);
  if (!target) return editing?.setSelectedIds([]);

  const { node, part } = target;
  const { element } = node;
  const isSectionHeader = element.kind === 'section' && part === 'body';
  const isCollapsible = isSectionHeader || (element.kind === 'mindNode' && node.contentCount > 0);
  const togglesFromBody = editing ? isSectionHeader && element.collapsed : isCollapsible;
  if (part === 'collapseToggle' || togglesFromBody) canvas.toggleCollapsed(element);
  else if (isEditable(canvas)) handleEditingTap(canvas, target);
}
