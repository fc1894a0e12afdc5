import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { RichEditorProps } from '@/services/platform/richEditor';
import EditorWebView from '../dom/EditorWebView';

const MAX_FONT_SCALE = 2;

/** The WebView is as tall as its document, and leaves scrolling and the toolbar to the app. */
const WEB_VIEW_PROPS: DOMProps = {
  scrollEnabled: false,
  bounces: false,
  // On Android the default keeps every drag from the scroll view around the WebView.
  nestedScrollEnabled: false,
  showsVerticalScrollIndicator: false,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: 'never',
  hideKeyboardAccessoryView: true,
};

export function TiptapEditor({ ref, ...editorProps }: RichEditorProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const webViewRef = useRef<DOMImperativeFactory>(null);
  const [contentHeight, setContentHeight] = useState(0);

  // The WebView has no `runCommand` until its page has loaded.
  useImperativeHandle(
    ref,
    () => ({ runCommand: (command) => webViewRef.current?.runCommand?.(command) }),
    [],
  );

  return (
    <View style={{ height: Math.max(contentHeight, editorProps.minHeight) }}>
      <EditorWebView
        {...editorProps}
        ref={webViewRef}
        dom={WEB_VIEW_PROPS}
        fontScale={Math.min(fontScale, MAX_FONT_SCALE)}
        onHeightChange={setContentHeight}
      />
    </View>
  );
}
