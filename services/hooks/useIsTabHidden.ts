import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';

/**
 * Returns whether the caller is inside a tab other than the selected one. A screen under a stack
 * screen does not count as hidden, because a swipe back shows it before it has the focus.
 */
export function useIsTabHidden(): boolean {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  return useSyncExternalStore(
    (onChange) => navigation?.addListener('state', onChange) ?? (() => undefined),
    () => {
      const state = navigation?.getState();
      return state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
    },
  );
}
