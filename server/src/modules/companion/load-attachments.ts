import { buffer } from 'node:stream/consumers';
import type { Executor } from '../../db/database';
import { findAttachment, readAttachmentSlices } from '../attachments/repository';
import type { CompanionCard } from './card-schemas';
import { createNoticeCard } from './cards';
import type { CompanionAttachment } from './engines/engine';
import { canReadAttachments } from './repository';

/** Returns the files that an engine may read, and a notice for those that it may not or cannot. */
export async function loadAttachments(
  executor: Executor,
  ownerId: string,
  attachmentIds: string[],
): Promise<{ attachments: CompanionAttachment[]; notices: CompanionCard[] }> {
  if (attachmentIds.length > 0 && !(await canReadAttachments(executor, ownerId))) {
    const notice = createNoticeCard(
      'Reading attachments is off',
      "I didn't open what you attached. You can allow it in the companion's permissions.",
    );
    return { attachments: [], notices: [notice] };
  }

  const attachments: CompanionAttachment[] = [];
  const notices: CompanionCard[] = [];
  for (const attachmentId of new Set(attachmentIds)) {
    const info = await findAttachment(executor, ownerId, attachmentId);
    if (info) {
      const bytes = await buffer(readAttachmentSlices(executor, info));
      attachments.push({ contentType: info.contentType, bytes });
    } else {
      notices.push(createNoticeCard("A file didn't arrive", 'Please attach it again.'));
    }
  }
  return { attachments, notices };
}
