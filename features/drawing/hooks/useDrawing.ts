import { parseDrawing, type Drawing } from '@dayleaf/core/drawing';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { ATTACHMENT_RETRY_OPTIONS } from '@/services/attachments/attachmentRetry';
import { readAttachment } from '@/services/attachments/attachmentStore';
import { AccountSessionContext } from '@/services/session/SessionContext';

type LoadDrawingBytes = (attachmentId: string) => Promise<Uint8Array>;

/** Replaces the active account as the source of drawings, as on a public board. */
export const DrawingLoaderContext = createContext<LoadDrawingBytes | null>(null);

export type DrawingState =
  { status: 'ready'; drawing: Drawing } | { status: 'loading' | 'notDownloaded' | 'unreadable' };

export function useDrawing(attachmentId: string): DrawingState {
  const customLoader = use(DrawingLoaderContext);
  const session = use(AccountSessionContext);

  async function loadBytes(): Promise<Uint8Array> {
    if (customLoader) return customLoader(attachmentId);
    if (!session) throw new Error('useDrawing requires an active account or DrawingLoaderContext');
    return (await readAttachment(session, attachmentId)).bytes;
  }

  const { data: drawing, failureCount } = useQuery({
    queryKey: ['drawing', attachmentId],
    queryFn: async () => parseDrawing(await loadBytes()),
    ...ATTACHMENT_RETRY_OPTIONS,
  });
  if (drawing) return { status: 'ready', drawing };
  if (drawing === null) return { status: 'unreadable' };
  return { status: failureCount > 0 ? 'notDownloaded' : 'loading' };
}
