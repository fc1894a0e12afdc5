import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface StickyColumnProps {
  scrollX: Animated.Value;
  width: number;
  children: ReactNode;
}

/** Stays at the left edge by following `scrollX` on the native driver, as a sticky header does. */
export function StickyColumn({ scrollX, width, children }: StickyColumnProps): ReactElement {
  return (
    <Animated.View style={[useStyles().column, { width, transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    zIndex: 1,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
}));
