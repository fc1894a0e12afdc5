import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { COMPLETION_PAUSE_MS, FADE_DURATION_MS } from '@/shared/constants/motion';

interface CollapsibleRowProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Collapses after a pause. It expands without animation, because a list may have recycled it for another item. */
export function CollapsibleRow({ isCollapsed, children }: CollapsibleRowProps): ReactElement {
  const rowHeight = useSharedValue(0);
  const progress = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginTop: -rowHeight.get() * progress.get(),
  }));

  useLayoutEffect(() => {
    if (!isCollapsed) return;
    // Reduced motion skips the collapse but keeps the pause, in which the tick is seen.
    progress.set(
      withDelay(
        COMPLETION_PAUSE_MS,
        withTiming(1, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.System }),
        ReduceMotion.Never,
      ),
    );
    return () => progress.set(0);
  }, [isCollapsed, progress]);

  return (
    <View style={styles.clip}>
      <Animated.View
        style={collapseStyle}
        onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
