import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type TextInput } from 'react-native';

/** Leaves room for a field's error below it. */
const INPUT_CLEARANCE = 36;

/** An input calls this with itself on focus, and with null on blur. */
export const SetFocusedInputContext = createContext<((input: TextInput | null) => void) | null>(
  null,
);

/**
 * The keyboard shortens a sheet that cannot rise above it. iOS does not then scroll to the focused
 * input, so this does.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);

  function setFocusedInput(input: TextInput | null): void {
    focusedInputRef.current = input;
  }

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + INPUT_CLEARANCE - layout.height;
      if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef}>
        <SetFocusedInputContext value={setFocusedInput}>{children}</SetFocusedInputContext>
      </View>
    </BottomSheetScrollView>
  );
}
