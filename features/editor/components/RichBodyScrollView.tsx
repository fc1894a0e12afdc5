import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { BodyViewRefContext, useCaretScrolling } from '../hooks/useCaretScrolling';
import type { RichBodyEditor } from '../hooks/useRichBody';
import { EditorToolbar } from './EditorToolbar';
import { RichBodyDialogs } from './RichBodyDialogs';

interface RichBodyScrollViewProps {
  editor: RichBodyEditor;
  /** The screen's content, with one `RichBody` somewhere in it. */
  children: ReactNode;
  /** Shown below the content, except while the toolbar is. */
  footer?: ReactNode;
  /** Shows the toolbar also while the body has no focus. */
  isToolbarPinned?: boolean;
}

/** The scroll view of a screen with a rich body. It keeps the toolbar and the caret above the keyboard. */
export function RichBodyScrollView({
  editor,
  children,
  footer,
  isToolbarPinned,
}: RichBodyScrollViewProps): ReactElement {
  const { scrollViewRef, contentViewRef, bodyViewRef, scrollHandlers } = useCaretScrolling(
    editor.store,
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        // React Native counts a tap in the WebView as unhandled, and would dismiss the keyboard.
        keyboardShouldPersistTaps="always"
        // Android would scroll to the top of the WebView when it takes the focus, away from the caret.
        scrollsChildToFocus={false}
        scrollEventThrottle={16}
        {...scrollHandlers}
      >
        <View ref={contentViewRef} collapsable={false}>
          <BodyViewRefContext value={bodyViewRef}>{children}</BodyViewRefContext>
        </View>
      </ScrollView>
      <RichBodyDialogs editor={editor} />
      {editor.isFocused || isToolbarPinned ? <EditorToolbar editor={editor} /> : footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
