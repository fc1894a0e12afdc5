import type { Database } from '@/repositories/database';
import type { ApiClient } from '@/services/api/createApiClient';
import { pullAllChanges } from './pullAllChanges';
import { pushOutbox } from './pushOutbox';

/** Runs one sync. It pulls first, so that a restored server is noticed before anything is pushed to it. */
export async function syncDatabase(database: Database, client: ApiClient): Promise<void> {
  await pullAllChanges(database, client);
  if (await pushOutbox(database, client)) await pullAllChanges(database, client);
}
