// Parts of React Native's API that react-native-web lacks.
import NetInfo from '@react-native-community/netinfo';
import { BackHandler, TextInput } from 'react-native';

type BackListener = () => boolean | null | undefined;

// @gorhom/bottom-sheet calls this when a field in a sheet loses focus.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// The Escape key stands in for Android's back button.
const backListeners = new Set<BackListener>();
Object.assign(BackHandler, {
  addEventListener: (_eventName: string, listener: BackListener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});
window.addEventListener(
  'keyup',
  ({ key }) => key === 'Escape' && [...backListeners].reverse().some((listener) => listener()),
  true,
);

// NetInfo listens only to navigator.connection, which can miss the browser going offline and back.
for (const eventName of ['online', 'offline'])
  window.addEventListener(eventName, () => NetInfo.refresh());
NetInfo.configure({ reachabilityShouldRun: () => false });

// A multiline TextInput grows with its text on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

// On a phone, focusing a field never scrolls the clipped container of a sheet that is sliding in.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  prototype.focus = function focusWithoutScrolling(): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
}

// A browser scrolls a view with hidden overflow to reveal a child, which a phone never does.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[data-testid=canvas-view] { overflow: clip !important; }</style>',
);
