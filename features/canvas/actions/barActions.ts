import { isCompletableType } from '@dayleaf/core';
import { canContain, listDescendantIds } from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import { getCardItem } from '@/repositories/sheetContent';
import type { CanvasNode, CanvasScene } from '../canvasTypes';
import type { EditableCanvas } from '../hooks/useCanvas';
import { isCollectionEntry, isMindBranch } from '../utils/elementKinds';
import { planOrderStep } from '../utils/elementOrder';
import { planMoveToContainer } from '../utils/movePlans';
import { getMovingSet } from '../utils/selection';
import { addChild, addElement, addSibling } from './createActions';
import type { ElementAction } from './elementAction';
import { listTableActions } from './tableActions';
import { openElement, toggleItemDone } from './tapActions';

/** Returns the sections and collections that `node` can be moved into. */
export function listContainers(
  { elements, nodes }: CanvasScene,
  node: CanvasNode,
): VisibleElement[] {
  if (isMindBranch(node)) return [];
  const excludedIds = new Set([node.element.id, ...listDescendantIds(elements, [node.element.id])]);
  return nodes
    .map(({ element }) => element)
    .filter(
      ({ id, kind }) =>
        kind !== 'mindNode' && canContain(kind, node.element.kind) && !excludedIds.has(id),
    );
}

export function moveToContainer(
  { scene, writer }: EditableCanvas,
  { element }: CanvasNode,
  container: VisibleElement | null,
): void {
  void writer.saveChanges(planMoveToContainer(scene, getMovingSet(scene, [element.id]), container));
}

function listEntryActions(canvas: EditableCanvas, node: CanvasNode): ElementAction[] {
  function getStepFields(step: -1 | 1): Pick<ElementAction, 'isDisabled' | 'onPress'> {
    const changes = planOrderStep(canvas.scene.elements, node.element, step);
    return {
      isDisabled: canvas.isSorted || changes.length === 0,
      onPress: () => canvas.writer.saveChanges(changes),
    };
  }
  return [
    { label: 'Up', accessibilityLabel: 'Move up', icon: 'arrow-up', ...getStepFields(-1) },
    { label: 'Down', accessibilityLabel: 'Move down', icon: 'arrow-down', ...getStepFields(1) },
    { label: 'Take out', icon: 'log-out', onPress: () => moveToContainer(canvas, node, null) },
  ];
}

function listCardActions(canvas: EditableCanvas, { element }: CanvasNode): ElementAction[] {
  const item = getCardItem(element, canvas.itemsById);
  if (!item || !isCompletableType(item.type)) return [];
  const onPress = (): void => toggleItemDone(canvas, item);
  return item.status === 'done'
    ? [{ label: 'Reopen', icon: 'rotate-ccw', onPress }]
    : [{ label: 'Complete', icon: 'check-circle', onPress }];
}

function listKindActions(canvas: EditableCanvas, node: CanvasNode): ElementAction[] {
  const { element } = node;
  const color: ElementAction = {
    label: 'Colour',
    icon: 'droplet',
    onPress: () => canvas.setDialog({ type: 'color', element }),
  };
  const collapse: ElementAction = {
    label: element.collapsed ? 'Expand' : 'Collapse',
    icon: element.collapsed ? 'maximize-2' : 'minimize-2',
    onPress: () => canvas.toggleCollapsed(element),
  };
  switch (element.kind) {
    case 'card':
      return isCollectionEntry(node)
        ? listEntryActions(canvas, node)
        : listCardActions(canvas, node);
    case 'sticky':
      return [color];
    case 'table':
      return listTableActions(canvas, element);
    case 'collection':
      return [
        { label: 'Add item', icon: 'plus-circle', onPress: () => addChild(canvas, element) },
        color,
      ];
    case 'section':
      return [
        {
          label: 'Add card',
          icon: 'plus-circle',
          isHidden: element.collapsed,
          onPress: () => addElement(canvas, 'card'),
        },
        collapse,
        color,
      ];
    case 'mindNode':
      return [
        {
          label: 'Child',
          accessibilityLabel: 'Add child',
          icon: 'corner-down-right',
          onPress: () => addChild(canvas, element),
        },
        {
          label: 'Sibling',
          accessibilityLabel: 'Add sibling',
          icon: 'plus-circle',
          isHidden: !isMindBranch(node),
          onPress: () => addSibling(canvas, node),
        },
        { ...collapse, isHidden: node.contentCount === 0 },
        color,
      ];
    case 'drawing':
      return [];
  }
}

function getOpenAction(canvas: EditableCanvas, { element }: CanvasNode): ElementAction {
  const onPress = (): void => openElement(canvas, element);
  if (element.kind === 'card') return { label: 'Open', icon: 'external-link', onPress };
  const hasTitle = element.kind === 'section' || element.kind === 'collection';
  return { label: hasTitle ? 'Rename' : 'Edit', icon: 'edit-2', onPress };
}

export function listBarActions(canvas: EditableCanvas, node: CanvasNode): ElementAction[] {
  const { textEdit, finishEdit } = canvas.textEditor;
  const { id: elementId, kind } = node.element;
  const done: ElementAction = {
    label: 'Done',
    accessibilityLabel: 'Done editing',
    icon: 'check',
    onPress: finishEdit,
  };
  // A blank draft is never stored, and a draft card has no item to act on yet.
  if (textEdit?.isDraft && (kind === 'card' || textEdit.text.trim() === '')) return [done];

  const actions: ElementAction[] = [
    textEdit ? done : getOpenAction(canvas, node),
    ...listKindActions(canvas, node),
    {
      label: 'Put in',
      accessibilityLabel: 'Put in a section or collection',
      icon: 'log-in',
      isHidden: listContainers(canvas.scene, node).length === 0,
      onPress: () => canvas.setDialog({ type: 'container', element: node.element }),
    },
    {
      label: 'More',
      accessibilityLabel: 'More actions',
      icon: 'more-horizontal',
      onPress: () => canvas.editing.openElementMenu(elementId),
    },
  ];
  return actions.filter((action) => !action.isHidden);
}
