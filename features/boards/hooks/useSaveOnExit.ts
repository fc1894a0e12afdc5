import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onSave` on unmount, and when the app leaves the foreground, after which it may be killed. */
export function useSaveOnExit(onSave: () => void): void {
  const handleExit = useEffectEvent(onSave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleExit();
    });
    return () => {
      subscription.remove();
      handleExit();
    };
  }, []);
}
