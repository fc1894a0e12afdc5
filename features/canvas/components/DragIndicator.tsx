import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { DragSession } from '../hooks/useCanvas';
import { getDragPoint, type DragState } from '../hooks/useDragTracker';
import { listDropZones } from '../utils/dropZones';
import { findTopmost, getMarqueeFrame } from '../utils/hitTesting';

const BORDER_WIDTH = 2;

interface DragIndicatorProps {
  session: DragSession;
  drag: SharedValue<DragState>;
  scale: SharedValue<number>;
}

/** Draws the marquee, or the section, row boundary or mind node that would take the drop. */
export function DragIndicator({ session, drag, scale }: DragIndicatorProps): ReactElement {
  const styles = useStyles();
  const isMarquee = session.mode === 'marquee';
  const zones = listDropZones(session.scene.nodes, session.moving);
  const frameStyle = useAnimatedStyle(() => {
    const state = drag.get();
    const frame = isMarquee
      ? getMarqueeFrame(state.start, state.offset)
      : findTopmost(zones, getDragPoint(state))?.highlight;
    const { x, y, w, h } = frame ?? { x: 0, y: 0, w: 0, h: 0 };
    return {
      opacity: frame ? 1 : 0,
      width: w,
      height: h,
      borderWidth: BORDER_WIDTH / scale.get(),
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <Animated.View style={[styles.indicator, !isMarquee && styles.dropZone, frameStyle]}>
      <View style={styles.fill} />
    </Animated.View>
  );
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
