import { ATTACHMENT_EXTENSIONS, DRAWING_CONTENT_TYPE } from '@dayleaf/core';
import { parseDrawing, renderDrawingSvg } from '@dayleaf/core/drawing';
import type { AttachmentContent } from '@/services/attachments/attachmentStore';

interface ExportedImage {
  kind: 'photo' | 'drawing';
  extension: string;
  bytes: Uint8Array;
}

/** Returns an attachment as a file that other apps can show, or null when it is damaged. */
export function toExportedImage({ contentType, bytes }: AttachmentContent): ExportedImage | null {
  if (contentType !== DRAWING_CONTENT_TYPE) {
    const extension = ATTACHMENT_EXTENSIONS[contentType];
    return extension ? { kind: 'photo', extension, bytes } : null;
  }
  const drawing = parseDrawing(bytes);
  if (!drawing) return null;
  const svg = renderDrawingSvg(drawing, 'light');
  return { kind: 'drawing', extension: 'svg', bytes: new TextEncoder().encode(svg) };
}
