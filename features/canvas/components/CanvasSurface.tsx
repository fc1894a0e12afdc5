import type { Point } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { BoardViewProps } from '@/features/boards/boardView';
import { endDrag, startDrag } from '../actions/dragActions';
import { handleTap } from '../actions/tapActions';
import { showFrame } from '../actions/viewportActions';
import { isEditable, type Canvas } from '../hooks/useCanvas';
import { useCanvasGesture } from '../hooks/useCanvasGesture';
import { useDragTracker, type DragState } from '../hooks/useDragTracker';
import { useStableCallback } from '../hooks/useStableCallback';
import { readViewport } from '../hooks/useViewport';
import { createDragTarget, findTapTarget } from '../utils/hitTesting';
import { selectMountedNodes } from '../utils/mountedNodes';
import { DotGrid } from './DotGrid';
import { DragIndicator, DrawerDropIndicator } from './DragIndicator';
import { ElementLayer } from './ElementLayer';
import { PlaceholderLayer } from './PlaceholderLayer';

interface CanvasSurfaceProps extends Pick<BoardViewProps, 'matches' | 'drawerDropPoint'> {
  canvas: Canvas;
}

/** Draws the elements near the viewport, and takes every touch on them. */
export function CanvasSurface({
  canvas,
  matches,
  drawerDropPoint,
}: CanvasSurfaceProps): ReactElement {
  const { scene, editing, dragSession, viewFrame } = canvas;
  const { sharedViewport, mountedArea, reportViewport } = canvas.viewport;
  const drag = useDragTracker(sharedViewport, viewFrame, dragSession !== null);
  const { nodes, showsPlaceholders } = selectMountedNodes(
    scene.nodes,
    (elementId) =>
      dragSession?.moving.elementIds.has(elementId) ? dragSession.startRegion : mountedArea.region,
    mountedArea.isZoomedOut,
  );

  const onTap = useStableCallback((point: Point) => {
    const target = findTapTarget(nodes, point);
    if (target && showsPlaceholders && !editing?.isSelecting) showFrame(canvas, target.node.frame);
    else handleTap(canvas, target);
  });
  const onDragStart = useStableCallback((state: DragState) => {
    if (isEditable(canvas)) startDrag(canvas, state);
  });
  const onDragEnd = useStableCallback((state: DragState | null) => {
    if (isEditable(canvas)) endDrag(canvas, state);
  });
  const gesture = useCanvasGesture({
    viewport: sharedViewport,
    drag,
    dragTargets: editing ? nodes.map((node) => createDragTarget(node, editing.selectedIds)) : [],
    isSelecting: editing?.isSelecting ?? false,
    onTap,
    onDragStart,
    onDragEnd,
    onViewportSettled: reportViewport,
  });
  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = readViewport(sharedViewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const Layer = showsPlaceholders ? PlaceholderLayer : ElementLayer;
  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas-surface" collapsable={false} style={styles.surface}>
        <DotGrid viewport={sharedViewport} viewSize={viewFrame} />
        <Animated.View style={[styles.content, contentStyle]}>
          <Layer canvas={canvas} nodes={nodes} drag={drag} matches={matches} />
          {dragSession && (
            <DragIndicator session={dragSession} drag={drag} scale={sharedViewport.scale} />
          )}
          {drawerDropPoint && (
            <DrawerDropIndicator canvas={canvas} nodes={nodes} dropPoint={drawerDropPoint} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { flex: 1, transformOrigin: 'left top' },
});
