import { useEffect, type ReactElement } from 'react';
import { getPreference } from '@/repositories/preferences';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { CAPTURE_DRAFT_KEY } from '../hooks/useCapture';
import { closeQuickCapture, useQuickCaptureStore } from '../quickCaptureStore';
import type { CaptureDraft } from '../utils/resolveCapture';
import { CaptureForm } from './CaptureForm';

/** Mounted once per account session. Text that was typed and dismissed is there when it opens again. */
export function QuickCaptureSheet(): ReactElement {
  const { isOpen, defaults } = useQuickCaptureStore();
  const { data: draft, isPending } = useLocalQuery({
    queryKey: [CAPTURE_DRAFT_KEY],
    topics: ['draft'],
    load: (database) => getPreference<CaptureDraft>(database, CAPTURE_DRAFT_KEY),
  });
  // The store outlives the session, and would otherwise open the sheet for the next account.
  useEffect(() => closeQuickCapture, []);

  return (
    <BottomSheet
      isOpen={isOpen && !isPending}
      onClose={closeQuickCapture}
      title="Quick add"
      isTitleHidden
    >
      <CaptureForm initialDraft={draft ?? { text: '' }} defaults={defaults} />
    </BottomSheet>
  );
}
