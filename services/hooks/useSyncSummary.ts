import { loadSyncSummary, type SyncSummary } from '@/services/sync/syncSummary';
import { useLocalQuery } from './useLocalQuery';

export function useSyncSummary(): SyncSummary | undefined {
  return useLocalQuery({
    queryKey: ['syncSummary'],
    topics: ['outbox', 'attachment', 'syncState'],
    load: loadSyncSummary,
  }).data;
}
