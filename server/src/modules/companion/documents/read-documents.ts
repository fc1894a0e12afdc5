import { formatCount } from '@dayleaf/core';
import type { CompanionAttachment } from '../engines/engine';
import type { Intent } from '../intents/intent';
import { extractText } from './extract-text';
import {
  MAX_PDF_PAGE_COUNT,
  MAX_SCANNED_PAGE_COUNT,
  type ExtractionFailure,
  type ExtractionResult,
} from './extraction';

// Leaves time to answer before the app gives a request up at 60 seconds.
const TOTAL_TIMEOUT_MS = 50_000;

const FAILURE_MESSAGES: Record<ExtractionFailure, string> = {
  encrypted: "It's protected by a password. Save a copy without one and attach that.",
  corrupt: 'The file seems to be damaged. Export or photograph it again.',
  tooComplex: 'It took too long to read. Try a smaller file, or one page at a time.',
  unsupported: 'I can read only photos and PDFs.',
  noText: 'I found no text in it. Printed English, in good light and in focus, works best.',
};

function getFileNoun({ contentType }: CompanionAttachment): string {
  if (contentType === 'application/pdf') return 'PDF';
  return contentType.startsWith('image/') ? 'photo' : 'file';
}

function listNotices(result: ExtractionResult, fileName: string): Intent[] {
  if ('failure' in result)
    return [
      {
        kind: 'notice',
        title: `I couldn't read ${fileName}`,
        message: FAILURE_MESSAGES[result.failure],
      },
    ];

  const { excessPageCount, skippedScanCount, isTruncated } = result;
  const message = [
    excessPageCount > 0 &&
      `I read the first ${MAX_PDF_PAGE_COUNT} pages and skipped ${excessPageCount} more.`,
    skippedScanCount > 0 &&
      `I skipped ${formatCount(skippedScanCount, 'scanned page')}, as I can read at most ${MAX_SCANNED_PAGE_COUNT} at a time.`,
    isTruncated && 'The text was too long to keep whole, so I left out the end.',
  ]
    .filter(Boolean)
    .join(' ');
  return message ? [{ kind: 'notice', title: `I read only part of ${fileName}`, message }] : [];
}

/** Returns the text of each readable attachment, and a notice for whatever was not read. */
export async function readDocuments(
  attachments: CompanionAttachment[],
  signal: AbortSignal,
): Promise<{ texts: string[]; notices: Intent[] }> {
  const deadlineMs = Date.now() + TOTAL_TIMEOUT_MS;
  const texts: string[] = [];
  const notices: Intent[] = [];
  for (const [index, attachment] of attachments.entries()) {
    const timeoutMs = Math.max(
      1,
      Math.floor((deadlineMs - Date.now()) / (attachments.length - index)),
    );
    const result = await extractText(attachment, timeoutMs, signal);
    if ('text' in result) texts.push(result.text);
    const fileName =
      attachments.length > 1 ? `attachment ${index + 1}` : `this ${getFileNoun(attachment)}`;
    notices.push(...listNotices(result, fileName));
  }
  return { texts, notices };
}
