import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns one function for the component's lifetime, which calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...parameters: Arguments) => void,
): (...parameters: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
