// A browser follows a tap with mouse events, which take focus from the text editor that a tap on
// the canvas has just opened. A phone sends no such events.
function isOnCanvas(eventTarget: EventTarget | null): boolean {
  return (
    eventTarget instanceof Element && eventTarget.closest('[data-testid="canvas-surface"]') !== null
  );
}

document.addEventListener(
  'touchend',
  (event) => {
    if (event.cancelable && isOnCanvas(event.target)) event.preventDefault();
  },
  { capture: true },
);
