'use dom';

// This directory runs inside a WebView, with none of the app's contexts, fonts or native modules.
import type { DocumentNode } from '@dayleaf/core';
import { useFonts } from 'expo-font';
import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import type { RichEditorProps } from '@/services/platform/richEditor';
import { RICH_TEXT_FONTS } from '@/shared/constants/richTextFonts';
import { FontFamily } from '@/shared/constants/typography';
import { getCssVariables } from './cssVariables';
import { DocumentEditor } from './DocumentEditor';
import './editor.css';
import './media.css';
import { MediaContext } from './MediaContext';

interface EditorWebViewProps extends Omit<RichEditorProps, 'ref'> {
  ref: Ref<DOMImperativeFactory>;
  dom: DOMProps;
  fontScale: number;
}

/** iOS scrolls a WebView to the caret even when its scrolling is disabled. */
function resetScrollPosition(): void {
  window.scrollTo(0, 0);
}

/** Loads only the fonts in use. `useFonts` reads its argument once, so render this with a key. */
function FontLoader({ textStyle }: Pick<RichEditorProps, 'textStyle'>): null {
  const usedFamilies = [textStyle.fontFamily, textStyle.boldFontFamily, FontFamily.regular];
  useFonts(
    Object.fromEntries(
      Object.entries(RICH_TEXT_FONTS).filter(([family]) => usedFamilies.includes(family)),
    ),
  );
  return null;
}

export default function EditorWebView({
  ref,
  label,
  placeholder,
  minHeight,
  textStyle,
  fontScale,
  loadDocument,
  loadMediaUri,
  onEvent,
}: EditorWebViewProps): ReactElement {
  const [initialDocument, setInitialDocument] = useState<DocumentNode | null>();
  const requestDocument = useEffectEvent(loadDocument);

  useEffect(() => {
    void requestDocument().then(setInitialDocument);
  }, []);

  useEffect(() => {
    window.addEventListener('scroll', resetScrollPosition);
    return () => window.removeEventListener('scroll', resetScrollPosition);
  }, []);

  return (
    <div
      className={textStyle.hasPhotoFrames ? 'rich-editor has-photo-frames' : 'rich-editor'}
      style={getCssVariables(textStyle, fontScale, minHeight)}
    >
      <FontLoader key={textStyle.fontFamily} textStyle={textStyle} />
      <MediaContext value={{ loadMediaUri, onEvent, tone: textStyle.tone }}>
        {initialDocument !== undefined && (
          <DocumentEditor
            ref={ref}
            initialDocument={initialDocument}
            label={label}
            placeholder={placeholder}
            onEvent={onEvent}
          />
        )}
      </MediaContext>
    </div>
  );
}
