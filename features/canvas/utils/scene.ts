import { getBoundingFrame, layoutCanvas, type Frame } from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import type { ElementChange } from '@/services/commands/canvasElements';
import type { CanvasNode, CanvasScene, TextEdit } from '../canvasTypes';
import { applyChanges, planAncestorExpansion } from './applyChanges';
import { applyTextEdit } from './textEdits';

/** The element of `textEdit` is always drawn, even if another device collapses its section. */
export function createScene(
  savedElements: VisibleElement[],
  localChanges: ElementChange[] = [],
  textEdit: TextEdit | null = null,
): CanvasScene {
  const editedElements = applyTextEdit(applyChanges(savedElements, localChanges), textEdit);
  const expansion = textEdit ? planAncestorExpansion(editedElements, textEdit.element.id) : [];
  const elements = applyChanges(editedElements, expansion);
  return { elements, nodes: layoutCanvas(elements) };
}

export function findNode(
  scene: CanvasScene,
  elementId: string | null | undefined,
): CanvasNode | undefined {
  return scene.nodes.find((node) => node.element.id === elementId);
}

export function getContentBounds(scene: CanvasScene): Frame | null {
  return getBoundingFrame(scene.nodes.map((node) => node.frame));
}
