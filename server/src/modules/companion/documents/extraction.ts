export const MAX_PDF_PAGE_COUNT = 100;
export const MAX_SCANNED_PAGE_COUNT = 10;
// Four memos of this size still fit in the 1 MB that a synced field may hold.
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_LINE_COUNT = 1500;

/** The message that the server sends to the extraction process. */
export interface ExtractionRequest {
  contentType: string;
  bytes: Uint8Array;
  /** The epoch time after which no further scanned page is started. */
  deadlineMs: number;
}

export interface ExtractedText {
  text: string;
  /** Pages past MAX_PDF_PAGE_COUNT. */
  excessPageCount: number;
  /** Scanned pages past MAX_SCANNED_PAGE_COUNT or the deadline. */
  skippedScanCount: number;
}

export type ExtractionFailure = 'encrypted' | 'corrupt' | 'tooComplex' | 'unsupported' | 'noText';

/** The message that the extraction process answers with. */
export type ExtractionResult =
  (ExtractedText & { isTruncated: boolean }) | { failure: ExtractionFailure };
