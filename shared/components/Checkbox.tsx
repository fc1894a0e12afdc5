import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ColorName } from '@/shared/constants/colors';
import { MIN_TOUCH_TARGET, Radius } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const RING_SIZE = 24;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onToggle(): void;
  /** Draws a heavier ring in this colour, as for a priority. */
  ringColor?: ColorName;
}

export function Checkbox({ label, isChecked, onToggle, ringColor }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: FADE_DURATION_MS }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.4, { duration: FADE_DURATION_MS }) }],
  }));

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onToggle()}
      style={styles.target}
    >
      <View
        style={[styles.ring, ringColor && { borderColor: colors[ringColor], borderWidth: 2 }]}
      />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="check" size={15} color="onPrimary" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  fill: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: colors.primary,
  },
}));
