import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ChatRequest } from '@/repositories/companion';
import { getRequestStatus } from '@/services/companion/requestStatus';

/** Tells a screen reader when `request`, having been pending, is answered or fails. */
export function useReplyAnnouncement(request: ChatRequest | undefined): void {
  const pendingIdRef = useRef<string | null>(null);
  useEffect(() => {
    if (!request) return;
    const status = getRequestStatus(request);
    const isPending = status === 'queued' || status === 'waiting';
    if (!isPending && pendingIdRef.current === request.id)
      AccessibilityInfo.announceForAccessibility(
        status === 'done' ? `Companion replied. ${request.replyText}` : 'Your request failed.',
      );
    pendingIdRef.current = isPending ? request.id : null;
  }, [request]);
}
