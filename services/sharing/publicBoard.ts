// These requests carry no token, so they work signed out and tell the server nothing about a viewer.
import { getResponseStatus } from '@/services/api/apiErrors';
import { createApiClient } from '@/services/api/createApiClient';
import { ATTACHMENT_TIMEOUT_MS } from '@/services/attachments/attachmentStore';
import { downloadPublicAttachment, getPublicBoard, type PublicBoard } from '@/shared/api/generated';

/** Returns null when the project is private. */
export async function loadPublicBoard(apiUrl: string, slug: string): Promise<PublicBoard | null> {
  try {
    return (await getPublicBoard({ client: createApiClient({ apiUrl }), path: { slug } })).data;
  } catch (error) {
    const status = getResponseStatus(error);
    if (status === 403 || status === 404) return null;
    throw error;
  }
}

export async function loadPublicDrawing(
  apiUrl: string,
  slug: string,
  attachmentId: string,
): Promise<Uint8Array> {
  const { data } = await downloadPublicAttachment({
    client: createApiClient({ apiUrl }),
    path: { slug, id: attachmentId },
    responseType: 'arraybuffer',
    timeout: ATTACHMENT_TIMEOUT_MS,
  });
  return new Uint8Array(data as ArrayBuffer);
}
