import type { DocumentNode } from '@dayleaf/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { subscribeToKeyboardDismissal } from '@/shared/utils/keyboard';
import { createRichBodyController, type RichBodyController } from '../utils/richBodyController';

interface RichBodyOptions {
  /** Read once. Only `replaceDocument` changes the text from outside, so a sync never interrupts typing. */
  initialDocument: DocumentNode | null;
  /** Called after a pause in typing, on leaving the foreground, and on unmount. Null is an empty body. */
  onChange(document: DocumentNode | null): void;
}

export interface RichBodyEditor extends RichBodyController {
  isFocused: boolean;
  focusBody(): void;
  addPhotos(): void;
}

/** The state behind a `RichBody` and the `RichBodyScrollView` around it. Pass the result to both. */
export function useRichBody({ initialDocument, onChange }: RichBodyOptions): RichBodyEditor {
  const [controller] = useState(() => createRichBodyController(initialDocument));
  const isFocused = useStore(controller.store, (state) => state.isFocused);
  const handleChange = useEffectEvent(onChange);

  useEffect(
    () => controller.subscribeToChanges((document) => handleChange(document)),
    [controller],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void controller.flushDocument();
    });
    return () => subscription.remove();
  }, [controller]);

  useEffect(
    () => subscribeToKeyboardDismissal(() => controller.runCommand({ type: 'blur' })),
    [controller],
  );

  return {
    ...controller,
    isFocused,
    focusBody: () => controller.runCommand({ type: 'focusEnd' }),
    addPhotos: () => controller.openDialog({ type: 'photoSource' }),
  };
}
