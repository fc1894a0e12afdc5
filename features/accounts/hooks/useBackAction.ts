import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

/** Returns undefined on the stack's first screen. Unlike `canGoBack`, it follows the navigation state. */
export function useBackAction(): (() => void) | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstRoute = useNavigationState(({ routes }) => routes[0]?.key === key);
  return isFirstRoute ? undefined : navigation.goBack;
}
