// What a screen reader or switch control does in place of each gesture.
import type { Point } from '@dayleaf/core/board';
import type { AccessibilityActionInfo } from 'react-native';
import type { CanvasNode } from '../canvasTypes';
import { isEditable, type Canvas } from '../hooks/useCanvas';
import { getMinSize, isCollectionEntry, isMindBranch } from '../utils/elementKinds';
import type { TapTarget } from '../utils/hitTesting';
import { planResize, planTranslation } from '../utils/movePlans';
import { getMovingSet, listDraggedIds } from '../utils/selection';
import { planOrderStep } from '../utils/elementOrder';
import { handleTap } from './tapActions';

const STEP = 40;

interface OffsetAction extends AccessibilityActionInfo {
  offset: Point;
}

const MOVE_ACTIONS: OffsetAction[] = [
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -STEP } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: STEP } },
  { name: 'moveLeft', label: 'Move left', offset: { x: -STEP, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: STEP, y: 0 } },
];

const RESIZE_ACTIONS: OffsetAction[] = [
  { name: 'increaseWidth', label: 'Make wider', offset: { x: STEP, y: 0 } },
  { name: 'decreaseWidth', label: 'Make narrower', offset: { x: -STEP, y: 0 } },
  { name: 'increaseHeight', label: 'Make taller', offset: { x: 0, y: STEP } },
  { name: 'decreaseHeight', label: 'Make shorter', offset: { x: 0, y: -STEP } },
];

function isPositionedByOrder(node: CanvasNode): boolean {
  return isCollectionEntry(node) || isMindBranch(node);
}

export function listAccessibilityActions(node: CanvasNode): AccessibilityActionInfo[] {
  const minSize = getMinSize(node);
  const offsetActions = [
    ...MOVE_ACTIONS.filter(({ offset }) => offset.x === 0 || !isPositionedByOrder(node)),
    ...RESIZE_ACTIONS.filter(({ offset }) => minSize && (offset.y === 0 || minSize.h !== null)),
  ];
  return [
    { name: 'activate' },
    { name: 'longpress', label: 'More actions' },
    ...offsetActions.map(({ name, label }) => ({ name, label })),
  ];
}

export function runAccessibilityAction(
  canvas: Canvas,
  target: TapTarget,
  actionName: string,
): void {
  if (actionName === 'activate') return handleTap(canvas, target);
  if (!isEditable(canvas)) return;
  const { scene, editing, writer } = canvas;
  const { node } = target;
  if (actionName === 'longpress') return editing.openElementMenu(node.element.id);

  const resize = RESIZE_ACTIONS.find(({ name }) => name === actionName);
  if (resize) return void writer.saveChanges(planResize(node, resize.offset));
  const move = MOVE_ACTIONS.find(({ name }) => name === actionName);
  if (!move) return;
  const moving = getMovingSet(scene, listDraggedIds(scene, node.element.id, editing.selectedIds));
  void writer.saveChanges(
    isPositionedByOrder(node)
      ? planOrderStep(scene.elements, node.element, move.offset.y < 0 ? -1 : 1)
      : planTranslation(scene, moving, move.offset),
  );
}
