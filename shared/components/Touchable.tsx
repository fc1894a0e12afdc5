import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PRESS_SPRING, PRESSED_SCALE } from '@/shared/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control: a button that shrinks and dims while it is pressed. It replaces any
 * `transform` in `style`. Unlike Reanimated, `Animated` does no native work before the first press.
 */
export function Touchable({
  style,
  role = 'button',
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);

  function updatePressState(isNowPressed: boolean): void {
    setIsPressed(isNowPressed);
    if (isMotionReduced) return;
    const toValue = isNowPressed ? PRESSED_SCALE : 1;
    Animated.spring(scale, { ...PRESS_SPRING, toValue, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => updatePressState(true)}
      onPressOut={() => updatePressState(false)}
      style={[
        style,
        { transform: [{ scale }] },
        isPressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
