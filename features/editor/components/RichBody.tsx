import { listAttachmentIds } from '@dayleaf/core';
import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePhotoViewer } from '@/features/photos/hooks/usePhotoViewer';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import type { EditorEvent } from '@/services/platform/richEditor';
import { useAccountSession } from '@/services/session/SessionContext';
import { Spacing } from '@/shared/constants/layout';
import { getPlainRichTextStyle, type RichTextStyle } from '@/shared/constants/richTextStyles';
import { useTheme } from '@/shared/hooks/useTheme';
import { BodyViewRefContext } from '../hooks/useCaretScrolling';
import { loadMediaDataUri } from '../utils/loadMediaDataUri';
import type { RichBodyController } from '../utils/richBodyController';

interface RichBodyProps {
  editor: RichBodyController;
  label: string;
  placeholder: string;
  minHeight: number;
  /** Defaults to the app's own font and colours. */
  textStyle?: RichTextStyle;
}

/** An editable document that grows with its content. It spans the screen and has its own gutters. */
export function RichBody({
  editor,
  textStyle,
  minHeight,
  ...editorProps
}: RichBodyProps): ReactElement {
  const { store, attachEditor, getDocument, handleEvent, openDialog } = editor;
  const { RichEditor } = usePlatform();
  const session = useAccountSession();
  const { colorScheme } = useTheme();
  const bodyViewRef = use(BodyViewRefContext);
  const { openPhotoViewer, photoViewer } = usePhotoViewer();
  const editorKey = useStore(store, (state) => state.editorKey);
  const isReady = useStore(store, (state) => state.isReady);
  const contentHeight = useStore(store, (state) => state.contentHeight);
  const resolvedStyle = textStyle ?? getPlainRichTextStyle(colorScheme);

  function routeEvent(event: EditorEvent): void {
    if (event.type !== 'mediaOpen') return handleEvent(event);
    const { mediaType, attachmentId, position } = event;
    if (mediaType === 'drawing') openDialog({ type: 'editDrawing', attachmentId, position });
    else void openPhotoViewer(listAttachmentIds(getDocument(), ['photo']), attachmentId);
  }

  return (
    <View
      ref={bodyViewRef}
      collapsable={false}
      style={{ height: Math.max(contentHeight, minHeight) }}
    >
      <RichEditor
        key={editorKey}
        ref={attachEditor}
        minHeight={minHeight}
        textStyle={resolvedStyle}
        loadDocument={async () => getDocument()}
        loadMediaUri={(attachmentId) => loadMediaDataUri(session, attachmentId, resolvedStyle.tone)}
        onEvent={routeEvent}
        {...editorProps}
      />
      {!isReady && (
        <ActivityIndicator
          aria-label="Loading text"
          color={resolvedStyle.mutedColor}
          style={styles.spinner}
        />
      )}
      {photoViewer}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: Spacing.sm, alignSelf: 'center' },
});
