export const DRAWING_CONTENT_TYPE = 'application/vnd.dayleaf.drawing';

/** The content types that an attachment may have, with the file extension of each. */
export const ATTACHMENT_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'application/pdf': 'pdf',
  [DRAWING_CONTENT_TYPE]: 'json',
};
