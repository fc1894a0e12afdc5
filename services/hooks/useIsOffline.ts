import { useNetInfo } from '@react-native-community/netinfo';
import { useStore } from 'zustand';
import { isOfflineError } from '@/services/api/apiErrors';
import { useAccountSession } from '@/services/session/SessionContext';

/** Returns whether the device has no network, or the last sync could not reach the server. */
export function useIsOffline(): boolean {
  const { isConnected } = useNetInfo();
  const isServerUnreachable = useStore(useAccountSession().syncLoop.statusStore, (status) =>
    isOfflineError(status.lastError),
  );
  return isConnected === false || isServerUnreachable;
}
