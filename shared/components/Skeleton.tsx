import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const TITLE_WIDTHS = ['62%', '78%', '48%', '70%', '55%'] as const;
const PULSE_DURATION_MS = 800;

/** Pulsing rows that stand where a list is loading. */
export function Skeleton(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.detailLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    height: 61,
    paddingHorizontal: GUTTER,
  },
  circle: { width: 24, height: 24, borderRadius: Radius.pill, backgroundColor: colors.border },
  lines: { flex: 1, gap: Spacing.sm },
  line: { height: 13, borderRadius: Radius.pill, backgroundColor: colors.border },
  detailLine: { width: '30%', height: 9 },
}));
