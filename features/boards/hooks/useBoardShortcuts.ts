import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { findShortcut } from '../utils/shortcuts';
import type { Board } from './useBoard';

const FOCUS_POLL_INTERVAL_MS = 300;

function isTextInputFocused(): boolean {
  return Boolean(TextInput.State.currentlyFocusedInput());
}

export function useBoardShortcuts(board: Board, isEnabled: boolean, showHelp: () => void): void {
  // The listener holds the native focus, so it must yield to a text field and take the focus back
  // afterwards. With a hardware keyboard attached, no keyboard event reports either moment.
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => setIsTyping(isTextInputFocused()), FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);

  useKeyEventListener(
    (keyPress) => {
      if (!isEnabled || isTextInputFocused()) return;
      const selectedIds = board.selectedElements.map(({ id }) => id);
      findShortcut(keyPress, selectedIds.length)?.run({
        board,
        selectedIds,
        key: keyPress.key,
        showHelp,
      });
    },
    { listenOnMount: isEnabled && !isTyping, captureModifiers: true, preventReload: true },
  );
}
