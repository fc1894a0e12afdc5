import { MAX_IMPORT_FILE_BYTES } from '@dayleaf/core';
import type { PickedFile } from '@/services/platform/files';
import { UserFacingError } from '@/shared/utils/UserFacingError';

export const OVERSIZED_FILE_MESSAGE =
  'This file is too large: the limit is 20 MB. Export fewer lists or a shorter period at a time.';
export const ENCODING_MESSAGE =
  "This file isn't UTF-8 text. Export it again, or save it with the UTF-8 encoding (“CSV UTF-8” in a spreadsheet).";

export async function readImportText(file: PickedFile): Promise<string> {
  if (/\.zip$/i.test(file.fileName))
    throw new UserFacingError(
      'This is a ZIP archive. Unzip it and choose a file from inside. For a Dayleaf backup, use Restore in Settings.',
    );
  if (file.byteCount > MAX_IMPORT_FILE_BYTES) throw new UserFacingError(OVERSIZED_FILE_MESSAGE);
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(ENCODING_MESSAGE);
  }
}
