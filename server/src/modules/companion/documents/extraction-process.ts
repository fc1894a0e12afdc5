// The entry point of the child process that parses one untrusted file. `extractText` starts and ends it.
import {
  MAX_LINE_COUNT,
  MAX_TEXT_LENGTH,
  type ExtractionRequest,
  type ExtractionResult,
} from './extraction';
import { readPdf } from './read-pdf';
import { recognizeText } from './recognize-text';

async function runExtraction(request: ExtractionRequest): Promise<ExtractionResult> {
  try {
    const extracted =
      request.contentType === 'application/pdf'
        ? await readPdf(request)
        : { text: await recognizeText(request.bytes), excessPageCount: 0, skippedScanCount: 0 };
    if (extracted.text.trim() === '') return { failure: 'noText' };
    const text = extracted.text.slice(0, MAX_TEXT_LENGTH).split('\n', MAX_LINE_COUNT).join('\n');
    return { ...extracted, text, isTruncated: text.length < extracted.text.length };
  } catch (error) {
    return {
      failure:
        error instanceof Error && error.name === 'PasswordException' ? 'encrypted' : 'corrupt',
    };
  }
}

process.once('message', async (request: ExtractionRequest) =>
  process.send?.(await runExtraction(request)),
);
// The OCR worker thread would otherwise outlive a server that was killed.
process.once('disconnect', () => process.exit());
