const MIN_WIDTH_RATIO = 0.25;
const MAX_ASPECT_RATIO = 8;
const DEFAULT_ASPECT_RATIO = 4 / 3;

export interface MediaAttributes {
  attachmentId: string;
  aspectRatio: number;
  /** The block's share of the text width. */
  widthRatio: number;
}

export function clampWidthRatio(widthRatio: number): number {
  return Math.round(Math.min(1, Math.max(MIN_WIDTH_RATIO, widthRatio)) * 100) / 100;
}

/** Reads the `attrs` of a photo or drawing node. The server does not validate them, so each gets a range. */
export function getMediaAttributes(attrs: Record<string, unknown> = {}): MediaAttributes {
  const aspectRatio = Number(attrs.aspectRatio) || DEFAULT_ASPECT_RATIO;
  return {
    attachmentId: String(attrs.attachmentId),
    aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(1 / MAX_ASPECT_RATIO, aspectRatio)),
    widthRatio: clampWidthRatio(Number(attrs.widthRatio) || 1),
  };
}
