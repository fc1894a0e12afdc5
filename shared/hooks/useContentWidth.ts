import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/shared/constants/layout';

/** Returns the width inside a `Screen`, which is known before the first layout. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - left - right;
}
