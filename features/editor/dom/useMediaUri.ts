import { useEffect, useEffectEvent, useState } from 'react';
import { getAttachmentRetryDelayMs } from '@/services/attachments/attachmentRetry';
import type { MediaType } from '@/services/platform/richEditor';
import { useMediaContext } from './MediaContext';

/** Returns undefined while loading, and null while the attachment is unavailable and being retried. */
export function useMediaUri(mediaType: MediaType, attachmentId: string): string | null | undefined {
  const { loadMediaUri, tone } = useMediaContext();
  const [uri, setUri] = useState<string | null>();
  const requestUri = useEffectEvent(loadMediaUri);
  const inkTone = mediaType === 'drawing' ? tone : null;

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadUri(failureCount: number): Promise<void> {
      const loadedUri = await requestUri(attachmentId);
      if (!isCurrent) return;
      setUri(loadedUri);
      if (!loadedUri)
        retryTimer = setTimeout(
          () => loadUri(failureCount + 1),
          getAttachmentRetryDelayMs(failureCount),
        );
    }

    void loadUri(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [attachmentId, inkTone]);

  return uri;
}
