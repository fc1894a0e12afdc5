import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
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

  useImperativeHandle(
    ref,
    () => ({ runCommand: (command) => webViewRef.current?.runCommand?.(command) }),
    [],
  );

  // Expo's default is to reload, but Android cannot reuse a WebView whose process is gone.
  function reportTermination(): void {
    editorProps.onEvent({ type: 'terminated' });
  }

  return (
    <EditorWebView
      {...editorProps}
      ref={webViewRef}
      dom={{
        ...WEB_VIEW_PROPS,
        onContentProcessDidTerminate: reportTermination,
        onRenderProcessGone: reportTermination,
      }}
      fontScale={Math.min(fontScale, MAX_FONT_SCALE)}
    />
  );
}
