import { useRef, type PointerEvent, type ReactElement } from 'react';
import { clampWidthRatio } from '../utils/mediaAttributes';

interface ResizeHandleProps {
  widthRatio: number;
  getFullWidth(): number;
  onResize(widthRatio: number): void;
  onResizeEnd(widthRatio: number): void;
}

export function ResizeHandle({
  widthRatio,
  getFullWidth,
  onResize,
  onResizeEnd,
}: ResizeHandleProps): ReactElement {
  const dragRef = useRef<{ startX: number; startRatio: number; currentRatio: number } | null>(null);

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { startX: event.clientX, startRatio: widthRatio, currentRatio: widthRatio };
  }

  function moveDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag) return;
    // The block is centred, so both of its edges move.
    const widthChange = 2 * (event.clientX - drag.startX);
    drag.currentRatio = clampWidthRatio(drag.startRatio + widthChange / getFullWidth());
    onResize(drag.currentRatio);
  }

  function endDrag(): void {
    if (dragRef.current) onResizeEnd(dragRef.current.currentRatio);
    dragRef.current = null;
  }

  // Screen readers use the Smaller and Larger buttons instead.
  return (
    <div
      aria-hidden
      title="Drag to resize"
      className="media-handle"
      onPointerDown={startDrag}
      onPointerMove={moveDrag}
      onPointerUp={endDrag}
      onPointerCancel={endDrag}
    />
  );
}
