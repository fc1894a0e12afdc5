// On a phone, a gesture that activates stops the scroll views under it. A browser scrolls anyway
// and cancels the gesture, unless `touchmove` is prevented. A gesture configured with
// `activeCursor('grabbing')` sets that cursor on its view for as long as it is active.
function hasActiveDrag(eventTarget: EventTarget): boolean {
  return eventTarget instanceof HTMLElement && eventTarget.style.cursor === 'grabbing';
}

document.addEventListener(
  'touchmove',
  (event) => {
    if (event.cancelable && event.composedPath().some(hasActiveDrag)) event.preventDefault();
  },
  { passive: false, capture: true },
);
