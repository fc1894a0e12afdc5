import type { Frame, Point } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { CanvasNode } from '../canvasTypes';
import type { Canvas, DragSession } from '../hooks/useCanvas';
import { getDragPoint, type DragState } from '../hooks/useDragTracker';
import { readViewport } from '../hooks/useViewport';
import { listDropZones, listNewCardZones } from '../utils/dropZones';
import { findTopmost, getMarqueeFrame } from '../utils/hitTesting';
import { toCanvasPoint } from '../utils/viewport';

const BORDER_WIDTH = 2;

interface HighlightProps {
  /** In canvas coordinates. Undefined hides the highlight. */
  frame: DerivedValue<Frame | undefined>;
  scale: SharedValue<number>;
  isMarquee?: boolean;
}

function Highlight({ frame, scale, isMarquee }: HighlightProps): ReactElement {
  const styles = useStyles();
  const frameStyle = useAnimatedStyle(() => {
    const shownFrame = frame.get();
    const { x, y, w, h } = shownFrame ?? { x: 0, y: 0, w: 0, h: 0 };
    return {
      width: w,
      height: h,
      borderWidth: shownFrame ? BORDER_WIDTH / scale.get() : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <Animated.View
      testID="drag-highlight"
      style={[styles.indicator, !isMarquee && styles.dropZone, frameStyle]}
    >
      <View style={styles.fill} />
    </Animated.View>
  );
}

interface DragIndicatorProps {
  session: DragSession;
  drag: SharedValue<DragState>;
  scale: SharedValue<number>;
}

/** Draws the marquee, or the section, row boundary or mind node that would take the drop. */
export function DragIndicator({ session, drag, scale }: DragIndicatorProps): ReactElement {
  const isMarquee = session.mode === 'marquee';
  const zones = listDropZones(session.scene.nodes, session.moving);
  const frame = useDerivedValue(() => {
    const state = drag.get();
    return isMarquee
      ? getMarqueeFrame(state.start, state.offset)
      : findTopmost(zones, getDragPoint(state))?.highlight;
  });
  return <Highlight frame={frame} scale={scale} isMarquee={isMarquee} />;
}

interface DrawerDropIndicatorProps {
  canvas: Canvas;
  nodes: CanvasNode[];
  dropPoint: SharedValue<Point | null>;
}

/** Draws the section or row boundary that would take the item being dragged from the drawer. */
export function DrawerDropIndicator({
  canvas,
  nodes,
  dropPoint,
}: DrawerDropIndicatorProps): ReactElement {
  const { viewFrame } = canvas;
  const { sharedViewport } = canvas.viewport;
  const zones = listNewCardZones(nodes);
  const frame = useDerivedValue(() => {
    const windowPoint = dropPoint.get();
    if (!windowPoint) return undefined;
    const viewPoint = { x: windowPoint.x - viewFrame.x, y: windowPoint.y - viewFrame.y };
    return findTopmost(zones, toCanvasPoint(readViewport(sharedViewport), viewPoint))?.highlight;
  });
  return <Highlight frame={frame} scale={sharedViewport.scale} />;
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: 2,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: 4,
    borderColor: colors.accent,
  },
  dropZone: { borderRadius: Radius.lg },
  fill: { flex: 1, opacity: 0.1, backgroundColor: colors.accent },
}));
