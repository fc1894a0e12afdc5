import { DRAWING_CONTENT_TYPE } from '@dayleaf/core';
import { getDrawingAspectRatio, serializeDrawing, type Stroke } from '@dayleaf/core/drawing';
import { useImperativeHandle, useReducer, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { addAttachment } from '@/services/attachments/attachmentStore';
import { useAccountSession } from '@/services/session/SessionContext';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { Spacing } from '@/shared/constants/layout';
import { createDrawingState, reduceDrawing } from '../utils/drawingReducer';
import { BrushPicker } from './BrushPicker';
import { DrawingCanvas } from './DrawingCanvas';

export interface SavedDrawing {
  attachmentId: string;
  aspectRatio: number;
}

export interface DrawingEditorHandle {
  /** Closes the editor, asking first if that would discard strokes. */
  requestClose(): void;
}

export interface DrawingEditorProps {
  ref: Ref<DrawingEditorHandle>;
  initialStrokes: Stroke[];
  onSave(drawing: SavedDrawing): void;
  onClose(): void;
}

export function DrawingEditor({
  ref,
  initialStrokes,
  onSave,
  onClose,
}: DrawingEditorProps): ReactElement {
  const session = useAccountSession();
  const [state, dispatch] = useReducer(reduceDrawing, initialStrokes, createDrawingState);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = state.undoStack.length > 0;

  const saveMutation = useMutation({
    mutationFn: (strokes: Stroke[]) =>
      addAttachment(session, {
        contentType: DRAWING_CONTENT_TYPE,
        bytes: serializeDrawing({ strokes }),
      }),
    onSuccess: (attachmentId, strokes) => {
      onSave({ attachmentId, aspectRatio: getDrawingAspectRatio({ strokes }) });
      onClose();
    },
  });

  function requestClose(): void {
    if (hasChanges) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }
  useImperativeHandle(ref, () => ({ requestClose }));

  return (
    <>
      <StackHeader
        title="Drawing"
        isModal
        onBack={requestClose}
        actions={
          <>
            <IconButton
              icon="corner-up-left"
              label="Undo"
              variant="plain"
              isDisabled={!hasChanges}
              onPress={() => dispatch({ type: 'undo' })}
            />
            <IconButton
              icon="corner-up-right"
              label="Redo"
              variant="plain"
              isDisabled={state.redoStack.length === 0}
              onPress={() => dispatch({ type: 'redo' })}
            />
            <Button
              label="Save"
              accessibilityLabel="Save drawing"
              isDisabled={state.strokes.length === 0 || saveMutation.isPending}
              onPress={hasChanges ? () => saveMutation.mutate(state.strokes) : onClose}
            />
          </>
        }
      />
      {saveMutation.isError && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message="Couldn't save the drawing. Check that your phone has free space, then try again."
          style={styles.banner}
        />
      )}
      <DrawingCanvas state={state} dispatch={dispatch} />
      <BrushPicker
        brush={state.brush}
        onChange={(changes) => dispatch({ type: 'changeBrush', changes })}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard your changes?"
        message="What you drew since opening this drawing will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep drawing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: Spacing.sm, marginBottom: Spacing.sm },
});
