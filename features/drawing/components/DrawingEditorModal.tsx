import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { useDrawing } from '../hooks/useDrawing';
import {
  DrawingEditor,
  type DrawingEditorHandle,
  type DrawingEditorProps,
  type SavedDrawing,
} from './DrawingEditor';

interface DrawingEditorModalProps {
  isOpen: boolean;
  /** The drawing to edit, or null for a new one. */
  attachmentId: string | null;
  /** Receives a new attachment, because attachments never change. `onClose` follows. */
  onSave(drawing: SavedDrawing): void;
  onClose(): void;
}

function StoredDrawingEditor({
  attachmentId,
  ...editorProps
}: Omit<DrawingEditorProps, 'initialStrokes'> & { attachmentId: string }): ReactElement {
  const state = useDrawing(attachmentId);
  if (state.status === 'ready')
    return <DrawingEditor initialStrokes={state.drawing.strokes} {...editorProps} />;
  return (
    <>
      <StackHeader title="Drawing" isModal onBack={editorProps.onClose} />
      {state.status === 'loading' && <Skeleton />}
      {state.status === 'notDownloaded' && (
        <EmptyState
          icon="download-cloud"
          title="Not downloaded yet"
          message="This drawing opens as soon as it reaches this phone. Check your connection."
        />
      )}
      {state.status === 'unreadable' && (
        <EmptyState
          icon="alert-circle"
          title="Can't open this drawing"
          message="Its file is damaged. You can remove it and draw a new one."
        />
      )}
    </>
  );
}

export function DrawingEditorModal({
  isOpen,
  attachmentId,
  onSave,
  onClose,
}: DrawingEditorModalProps): ReactElement | null {
  const editorRef = useRef<DrawingEditorHandle>(null);
  if (!isOpen) return null;

  // A modal is a window of its own, so gestures and sheets need their own roots inside it.
  return (
    <Modal
      aria-label="Drawing"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => (editorRef.current ? editorRef.current.requestClose() : onClose())}
    >
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <Screen isFullWidth>
            {attachmentId === null ? (
              <DrawingEditor
                ref={editorRef}
                initialStrokes={[]}
                onSave={onSave}
                onClose={onClose}
              />
            ) : (
              <StoredDrawingEditor
                ref={editorRef}
                attachmentId={attachmentId}
                onSave={onSave}
                onClose={onClose}
              />
            )}
          </Screen>
        </BottomSheetModalProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
