import { createId } from '@dayleaf/core';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { AccountDatabase, ChangeTopic } from '@/repositories/database';
import { createApiClient, type ApiClient } from '@/services/api/createApiClient';
import type { FileAccess } from '@/services/platform/files';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import { startSync, type RunningSync } from '@/services/sync/startSync';
import { getAccount, type Account } from '@/shared/api/generated';
import { shareUnchangedRows } from './shareUnchangedRows';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: ChangeTopic[] };
  }
}

/** Everything bound to the active account. Accounts share none of it, so a late response cannot reach another. */
export interface AccountSession extends Omit<RunningSync, 'stopSync'> {
  sessionId: string;
  accountId: string;
  database: AccountDatabase;
  apiClient: ApiClient;
  files: FileAccess;
  queryClient: QueryClient;
  stopSession(): void;
}

interface AccountSessionOptions {
  platform: PlatformAdapters;
  database: AccountDatabase;
  token: string;
  onUnauthorized(): void;
  onProfileLoaded(account: Account): Promise<void>;
}

export function createQueryClient(): QueryClient {
  // Queries read SQLite, so they never wait for a network and go stale only when a write says so.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: shareUnchangedRows,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

async function reloadQueries(
  queryClient: QueryClient,
  changedTopics: ReadonlySet<ChangeTopic>,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.topics?.some((topic) => changedTopics.has(topic)) ?? false;
  // Invalidation alone would keep a first load that began before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function startAccountSession({
  platform,
  database,
  token,
  onUnauthorized,
  onProfileLoaded,
}: AccountSessionOptions): AccountSession {
  const { apiUrl, files } = platform;
  const abortController = new AbortController();
  const apiClient = createApiClient({
    apiUrl,
    token,
    signal: abortController.signal,
    onUnauthorized,
  });
  const queryClient = createQueryClient();
  const unsubscribeFromDatabase = database.subscribe((changedTopics) =>
    reloadQueries(queryClient, changedTopics),
  );
  const { stopSync, ...sync } = startSync({ apiUrl, token, database, files, apiClient });

  // Another device may have changed the name. After a failure the saved profile stays in use.
  const refreshProfile = (): void =>
    void Promise.allSettled([
      getAccount({ client: apiClient }).then(({ data }) => onProfileLoaded(data)),
    ]);
  sync.socket.on('connect', refreshProfile).on('profileChanged', refreshProfile);

  function stopSession(): void {
    stopSync();
    abortController.abort();
    unsubscribeFromDatabase();
    queryClient.clear();
  }

  return {
    sessionId: createId(),
    accountId: database.accountId,
    database,
    apiClient,
    files,
    queryClient,
    ...sync,
    stopSession,
  };
}
