import { MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { MAX_COMPANION_ATTACHMENT_COUNT } from '@dayleaf/core/companion';
import { useState } from 'react';
import { usePhotoPicker, type PhotoSource } from '@/features/photos/hooks/usePhotoPicker';
import { addAttachment, type AttachmentContext } from '@/services/attachments/attachmentStore';
import { useAccountSession } from '@/services/session/SessionContext';
import { showErrorToast } from '@/shared/utils/toast';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { useMessageDraft, type MessageDraft } from './useMessageDraft';

const PDF_CONTENT_TYPE = 'application/pdf';

export interface AttachmentPicker {
  isPicking: boolean;
  /** Stores what the user picks, starts its upload and adds it to the draft. */
  pickAttachments(source: PhotoSource | 'pdf'): Promise<void>;
}

async function pickPdf(context: AttachmentContext): Promise<MessageDraft['attachments']> {
  const [file] = await context.files.pickFiles({ contentTypes: [PDF_CONTENT_TYPE] });
  if (!file) return [];
  if (file.byteCount > MAX_ATTACHMENT_BYTES)
    throw new UserFacingError('This PDF is over 10 MB. Choose a smaller one.');
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new UserFacingError('This PDF is empty. Choose another one.');
  const attachmentId = await addAttachment(context, { contentType: PDF_CONTENT_TYPE, bytes });
  return [{ attachmentId, fileName: file.fileName }];
}

function showPdfError(error: unknown): [] {
  showErrorToast(
    error instanceof UserFacingError ? error.message : "Couldn't add the PDF. Try again.",
  );
  return [];
}

export function useAttachmentPicker(): AttachmentPicker {
  const session = useAccountSession();
  const { getDraft, updateDraft } = useMessageDraft();
  const { pickPhotos } = usePhotoPicker();
  const [isPicking, setIsPicking] = useState(false);

  async function pickAttachments(source: PhotoSource | 'pdf'): Promise<void> {
    const remainingCount = MAX_COMPANION_ATTACHMENT_COUNT - getDraft().attachments.length;
    setIsPicking(true);
    const pickedAttachments =
      source === 'pdf'
        ? await pickPdf(session).catch(showPdfError)
        : await pickPhotos(source, remainingCount);
    updateDraft({ attachments: [...getDraft().attachments, ...pickedAttachments] });
    setIsPicking(false);
  }

  return { isPicking, pickAttachments };
}
