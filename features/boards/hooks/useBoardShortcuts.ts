import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { useLockStatus } from '@/features/appLock/appLockStore';
import { findShortcut } from '../utils/shortcuts';
import type { Board } from './useBoard';

const FOCUS_POLL_INTERVAL_MS = 300;

function isTextInputFocused(): boolean {
  return Boolean(TextInput.State.currentlyFocusedInput());
}

/** Polls, because no keyboard event reports a change of focus while a hardware keyboard is attached. */
function useIsTyping(isEnabled: boolean): boolean {
  const [isTyping, setIsTyping] = useState(isTextInputFocused);
  useEffect(() => {
    if (!isEnabled) return;
    let wasFocused = false;
    const timer = setInterval(() => {
      const isFocused = isTextInputFocused();
      // No field has focus for a moment while one replaces another, so one poll does not end typing.
      setIsTyping(isFocused || wasFocused);
      wasFocused = isFocused;
    }, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
  return isTyping;
}

export function useBoardShortcuts(
  board: Board,
  isScreenFocused: boolean,
  showHelp: () => void,
): void {
  // The board stays mounted behind the lock screen.
  const isEnabled = useLockStatus() === 'unlocked' && isScreenFocused;
  // The listener is a native view that takes focus as it starts, and loses it to any text field.
  const isTyping = useIsTyping(isEnabled);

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
