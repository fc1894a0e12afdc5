import { useEffect, useImperativeHandle, useRef } from 'react';
import type { BoardViewProps } from '@/features/boards/boardView';
import { addElement, dropItem } from '../actions/createActions';
import { showFrame } from '../actions/viewportActions';
import { findNode } from '../utils/scene';
import { isEditable, type Canvas } from './useCanvas';

export function useBoardViewHandle(
  ref: BoardViewProps['ref'],
  canvas: Canvas,
  keyboardOverlap: number,
): void {
  // An element in a collapsed section or branch has a frame only after the render that expands it.
  const awaitedElementIdRef = useRef<string | null>(null);

  function showAwaitedElement(): void {
    const node = awaitedElementIdRef.current && findNode(canvas.scene, awaitedElementIdRef.current);
    if (!node) return;
    awaitedElementIdRef.current = null;
    showFrame(canvas, node.frame, keyboardOverlap);
  }
  useEffect(showAwaitedElement);

  useImperativeHandle(ref, () => ({
    revealElement: (elementId) => {
      awaitedElementIdRef.current = elementId;
      canvas.expandAncestors(elementId);
      showAwaitedElement();
    },
    dropItem: (itemId, windowPoint) => {
      if (isEditable(canvas)) dropItem(canvas, itemId, windowPoint);
    },
    addElement: (kind) => {
      if (isEditable(canvas)) void addElement(canvas, kind);
    },
  }));
}
