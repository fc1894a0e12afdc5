import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const FADE_DISTANCE = 20;

/** Clear over the landscape, and opaque once content scrolls under the status bar. */
export function StatusBarScrim({
  scrollOffset,
}: {
  scrollOffset: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, scrollOffset.get() / FADE_DISTANCE)),
  }));
  return <Animated.View style={[styles.scrim, { height: insets.top }, fadeStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
}));
