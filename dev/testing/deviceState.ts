import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to `appState` as the OS would, and calls the listeners that are still subscribed. */
export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  [...calls].forEach(([eventName, listener], index) => {
    const isSubscribed = results[index].value.remove.mock.calls.length === 0;
    if (eventName === 'change' && isSubscribed) listener(appState);
  });
}

/** Starts each test of the file in the foreground, without the listeners of earlier tests. */
export function resetAppStateBeforeEach() {
  beforeEach(() => {
    jest.mocked(AppState.addEventListener).mockClear();
    AppState.currentState = 'active';
  });
}
