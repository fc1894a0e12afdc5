import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ComponentType,
  type ReactElement,
} from 'react';
import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SetFocusedInputContext } from './SheetScrollView';

type SheetTextInputProps = ComponentPropsWithRef<typeof TextInput>;

// BottomSheetTextInput forwards its ref to a TextInput, but declares the ref as possibly undefined.
const LibraryTextInput = BottomSheetTextInput as ComponentType<SheetTextInputProps>;

/** An input that lifts its bottom sheet above the keyboard and stays in view there. */
export function SheetTextInput({
  ref,
  autoFocus = false,
  onFocus,
  onBlur,
  ...props
}: SheetTextInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const setFocusedInput = use(SetFocusedInputContext);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // A sheet rises only on a keyboard event that follows its mount. Android sends none when the
  // focus moves while the keyboard is visible, so `autoFocus` waits until that keyboard is gone.
  const [isFocusDeferred] = useState(() => autoFocus && KeyboardController.isVisible());
  useEffect(() => {
    if (isFocusDeferred) void KeyboardController.dismiss().then(() => inputRef.current?.focus());
  }, [isFocusDeferred]);

  return (
    <LibraryTextInput
      {...props}
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
      onFocus={(event) => {
        setFocusedInput?.(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedInput?.(null);
        onBlur?.(event);
      }}
    />
  );
}
