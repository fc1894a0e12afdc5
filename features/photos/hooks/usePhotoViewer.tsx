import { useState, type ReactElement } from 'react';
import { findAttachment } from '@/repositories/attachments';
import { getAttachmentUri, type AttachmentContext } from '@/services/attachments/attachmentStore';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { useAccountSession } from '@/services/session/SessionContext';
import { showToast } from '@/shared/utils/toast';
import { PhotoViewerHeader } from '../components/PhotoViewerHeader';

interface PhotoViewerControls {
  /** Shows those of `attachmentIds` that are on the device, starting at `selectedId`. */
  openPhotoViewer(attachmentIds: string[], selectedId: string): Promise<void>;
  /** Render this anywhere in the screen. */
  photoViewer: ReactElement | null;
}

async function selectLocalIds(
  { database }: AttachmentContext,
  attachmentIds: string[],
): Promise<string[]> {
  const attachments = await Promise.all(
    [...new Set(attachmentIds)].map((id) => findAttachment(database, id)),
  );
  return attachments.flatMap((attachment) => attachment?.id ?? []);
}

export function usePhotoViewer(): PhotoViewerControls {
  const { PhotoViewer } = usePlatform();
  const session = useAccountSession();
  const [gallery, setGallery] = useState<{ uris: string[]; initialIndex: number } | null>(null);
  const closeViewer = (): void => setGallery(null);

  async function openPhotoViewer(attachmentIds: string[], selectedId: string): Promise<void> {
    const localIds = await selectLocalIds(session, attachmentIds);
    if (!localIds.includes(selectedId))
      return showToast("This photo isn't on this phone yet. It will appear by itself.");
    const uris = await Promise.all(localIds.map((id) => getAttachmentUri(session, id)));
    setGallery({ uris, initialIndex: localIds.indexOf(selectedId) });
  }

  const photoViewer = gallery && (
    <PhotoViewer
      {...gallery}
      renderHeader={(index) => (
        <PhotoViewerHeader index={index} photoCount={gallery.uris.length} onClose={closeViewer} />
      )}
      onClose={closeViewer}
    />
  );
  return { openPhotoViewer, photoViewer };
}
