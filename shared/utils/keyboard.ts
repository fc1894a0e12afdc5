import { KeyboardController } from 'react-native-keyboard-controller';

const dismissalListeners = new Set<() => void>();

/** For an input in a WebView, which Android's keyboard controller cannot blur. Returns the function that unsubscribes. */
export function subscribeToKeyboardDismissal(listener: () => void): () => void {
  dismissalListeners.add(listener);
  return () => dismissalListeners.delete(listener);
}

/** Closes the keyboard, whether a text input or the rich editor opened it. */
export function dismissKeyboard(): void {
  void KeyboardController.dismiss();
  dismissalListeners.forEach((listener) => listener());
}
