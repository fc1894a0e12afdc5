import { DRAWING_CONTENT_TYPE } from '@dayleaf/core';
import { parseDrawing, renderDrawingSvg, type PaperTone } from '@dayleaf/core/drawing';
import { readAttachment, type AttachmentContext } from '@/services/attachments/attachmentStore';
import { encodeBase64 } from '@/shared/utils/base64';

/**
 * Returns null while the attachment is unavailable. A file URI would not do, because a development
 * build serves the WebView over HTTP, where it may not read files.
 */
export async function loadMediaDataUri(
  context: AttachmentContext,
  attachmentId: string,
  tone: PaperTone,
): Promise<string | null> {
  const content = await readAttachment(context, attachmentId).catch(() => null);
  if (!content) return null;
  if (content.contentType !== DRAWING_CONTENT_TYPE)
    return `data:${content.contentType};base64,${encodeBase64(content.bytes)}`;
  const drawing = parseDrawing(content.bytes);
  return drawing && `data:image/svg+xml,${encodeURIComponent(renderDrawingSvg(drawing, tone))}`;
}
