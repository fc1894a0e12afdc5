import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountSession } from '@/services/session/SessionContext';
import { listTransfers, type IncomingTransfer } from '@/shared/api/generated';

const QUERY_KEY = ['incomingTransfers'];

export async function reloadIncomingTransfers(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep a first load that began before the change.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Returns the offers that wait for the active account, and keeps them current. */
export function useIncomingTransfers(): UseQueryResult<IncomingTransfer[]> {
  const { apiClient, socket, queryClient } = useAccountSession();

  useEffect(() => {
    const reloadTransfers = (): void => void reloadIncomingTransfers(queryClient);
    // Events that were sent while the socket was disconnected are lost.
    socket.on('connect', reloadTransfers).on('transfersChanged', reloadTransfers);
    return () => {
      socket.off('connect', reloadTransfers).off('transfersChanged', reloadTransfers);
    };
  }, [socket, queryClient]);

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await listTransfers({ client: apiClient })).data.incoming,
    staleTime: 0,
  });
}
