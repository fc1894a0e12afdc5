import { buffer } from 'node:stream/consumers';
import { parseDrawing, renderDrawingSvg, type PaperTone } from '@dayleaf/core/drawing';
import { httpErrors } from '@fastify/sensible';
import type { Executor } from '../../../db/database';
import { findAttachment, readAttachmentSlices } from '../../attachments/repository';
import { getPublicAttachmentOwnerId } from '../publication-service';

// Anyone may request a drawing, and outlining its strokes blocks the event loop.
const MAX_RENDERED_DRAWING_BYTES = 512 * 1024;

/** Returns a drawing of the board of `slug` as an SVG document. */
export async function renderPublicDrawing(
  executor: Executor,
  slug: string,
  attachmentId: string,
  tone: PaperTone,
): Promise<string> {
  const ownerId = await getPublicAttachmentOwnerId(executor, slug, attachmentId);
  const attachment = await findAttachment(executor, ownerId, attachmentId);
  if (!attachment) throw httpErrors.notFound('The drawing has not been uploaded');
  if (attachment.byteCount > MAX_RENDERED_DRAWING_BYTES) {
    throw httpErrors.unprocessableEntity(
      `The drawing exceeds the rendering limit of ${MAX_RENDERED_DRAWING_BYTES} bytes`,
    );
  }
  const drawing = parseDrawing(await buffer(readAttachmentSlices(executor, attachment)));
  if (!drawing) throw httpErrors.unprocessableEntity('The attachment is not a drawing');
  return renderDrawingSvg(drawing, tone);
}
