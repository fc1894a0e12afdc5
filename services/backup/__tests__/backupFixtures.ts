import { createFakeApi } from '@/dev/fakeApi';
import { createMemoryFiles } from '@/dev/standIns/memoryStorage';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { createApiClient } from '@/services/api/createApiClient';

/** An empty account on a device that can download nothing. */
export async function createAccount() {
  const apiClient = createApiClient({ apiUrl: 'http://localhost' });
  apiClient.instance.defaults.adapter = createFakeApi().adapter;
  return { database: await createTestDatabase(), files: createMemoryFiles(), apiClient };
}

export function createPhotoDocument(attachmentId: string) {
  return { type: 'doc', content: [{ type: 'photo', attrs: { attachmentId } }] };
}
