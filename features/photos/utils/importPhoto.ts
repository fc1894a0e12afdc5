import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { addAttachment, type AttachmentContext } from '@/services/attachments/attachmentStore';
import { decodeBase64 } from '@/shared/utils/base64';
import { UserFacingError } from '@/shared/utils/UserFacingError';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export interface ImportedPhoto {
  attachmentId: string;
  aspectRatio: number;
}

/** Encodes the pixels anew, which leaves out all metadata, the location included. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS)
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  } finally {
    // Decoded bitmaps are large, and would otherwise wait for garbage collection.
    image.release();
    context.release();
  }
}

/** Stores `asset` as a resized JPEG attachment and queues its upload. The 10 MB limit applies to the JPEG. */
export async function importPhoto(
  context: AttachmentContext,
  asset: ImagePickerAsset,
): Promise<ImportedPhoto> {
  const jpeg = await convertToJpeg(asset).catch(() => null);
  if (!jpeg?.base64)
    throw new UserFacingError(
      "This file isn't a picture that Dayleaf can open. Choose another one.",
    );

  const content = { contentType: 'image/jpeg', bytes: decodeBase64(jpeg.base64) };
  return {
    attachmentId: await addAttachment(context, content),
    aspectRatio: jpeg.width / jpeg.height,
  };
}
