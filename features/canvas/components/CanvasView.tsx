import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BOARD_TOOLBAR_CLEARANCE, type BoardViewProps } from '@/features/boards/boardView';
import { useViewFrame } from '@/features/boards/hooks/useViewFrame';
import { EmptyState } from '@/shared/components/EmptyState';
import { addElement } from '../actions/createActions';
import type { CanvasNode } from '../canvasTypes';
import { useBoardViewHandle } from '../hooks/useBoardViewHandle';
import { isEditable, useCanvas, type Canvas } from '../hooks/useCanvas';
import { findNode } from '../utils/scene';
import { CanvasDialogs } from './CanvasDialogs';
import { CanvasSurface } from './CanvasSurface';
import { ElementActionBar } from './ElementActionBar';
import { InlineTextEditor } from './InlineTextEditor';
import { ViewportControls } from './ViewportControls';

/** Returns the node being edited, or the only selected one outside Select mode. */
function findActiveNode({ scene, editing, textEditor }: Canvas): CanvasNode | undefined {
  if (textEditor.textEdit) return findNode(scene, textEditor.textEdit.element.id);
  if (!editing || editing.isSelecting || editing.selectedIds.size !== 1) return undefined;
  const [selectedId] = editing.selectedIds;
  return findNode(scene, selectedId);
}

function EmptyCanvas({ canvas }: { canvas: Canvas }): ReactElement {
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.emptyContent}>
      {isEditable(canvas) ? (
        <EmptyState
          icon="edit-3"
          title="Room to think"
          message="Spread out notes, cards, tables, mind maps and drawings, and move them as you like."
          action={{ label: 'Add a sticky note', onPress: () => addElement(canvas, 'sticky') }}
        />
      ) : (
        <EmptyState icon="edit-3" title="Nothing on this sheet yet" />
      )}
    </ScrollView>
  );
}

export function CanvasView({ ref, ...props }: BoardViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const { viewFrame, keyboardOverlap, measureView } = useViewFrame(viewRef);
  const canvas = useCanvas(props, viewFrame);
  useBoardViewHandle(ref, canvas, keyboardOverlap);
  const { textEdit } = canvas.textEditor;
  const activeNode = findActiveNode(canvas);
  const isEmpty = canvas.scene.nodes.length === 0;
  const isDragging = canvas.dragSession !== null;

  return (
    <View ref={viewRef} testID="canvas-view" onLayout={measureView} style={styles.view}>
      <CanvasSurface
        canvas={canvas}
        matches={props.matches}
        drawerDropPoint={props.drawerDropPoint}
      />
      {isEmpty && <EmptyCanvas canvas={canvas} />}
      {!isEmpty && !activeNode && !isDragging && <ViewportControls canvas={canvas} />}
      {isEditable(canvas) && (
        <>
          {activeNode && textEdit && (
            <InlineTextEditor
              canvas={canvas}
              node={activeNode}
              textEdit={textEdit}
              keyboardOverlap={keyboardOverlap}
            />
          )}
          {activeNode && !isDragging && (
            <ElementActionBar canvas={canvas} node={activeNode} keyboardOverlap={keyboardOverlap} />
          )}
          <CanvasDialogs canvas={canvas} activeNode={activeNode} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  emptyContent: { flexGrow: 1, paddingBottom: BOARD_TOOLBAR_CLEARANCE },
});
