import { useEffect, useRef, useState, type RefObject } from 'react';
import type { BoardViewHandle, VisibleElement } from '../boardView';

/** Returns a function that brings an element into view once `shownElements` holds it, as a pasted one soon will. */
export function useElementReveal(
  viewRef: RefObject<BoardViewHandle | null>,
  shownElements: VisibleElement[],
  initialElementId: string | undefined,
): (elementId: string) => void {
  const [request, setRequest] = useState({ elementId: initialElementId });
  const servedRequestRef = useRef<object>(null);

  useEffect(() => {
    if (servedRequestRef.current === request) return;
    const element = shownElements.find(({ id }) => id === request.elementId);
    if (!element) return;
    servedRequestRef.current = request;
    viewRef.current?.revealElement(element.id);
  }, [request, shownElements, viewRef]);

  return (elementId) => setRequest({ elementId });
}
