import { createIsomorphicCanvasFactory, getDocumentProxy, renderPageAsImage } from 'unpdf';
import {
  MAX_PDF_PAGE_COUNT,
  MAX_SCANNED_PAGE_COUNT,
  type ExtractedText,
  type ExtractionRequest,
} from './extraction';
import { OCR_IMAGE_SIZE, recognizeText } from './recognize-text';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

// A scanned page can still carry a page number or a scanner's stamp as text.
const MIN_TEXT_LAYER_LENGTH = 30;

// PDF.js calls this Node 21 method for each font. Without it, a second page with that font never renders.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, byteLength?: number): ArrayBuffer {
      return this.slice(0, byteLength);
    },
  });
}

const canvasImport = (): Promise<typeof import('@napi-rs/canvas')> => import('@napi-rs/canvas');

async function readTextLayer(pdf: Pdf, pageNumber: number): Promise<string> {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  return items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('')
    .trim();
}

async function readScannedPage(pdf: Pdf, pageNumber: number): Promise<string> {
  const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
  const scale = OCR_IMAGE_SIZE / Math.max(width, height);
  return recognizeText(
    new Uint8Array(await renderPageAsImage(pdf, pageNumber, { canvasImport, scale })),
  );
}

export async function readPdf({ bytes, deadlineMs }: ExtractionRequest): Promise<ExtractedText> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), {
    CanvasFactory: await createIsomorphicCanvasFactory(canvasImport),
  });
  const pageCount = Math.min(pdf.numPages, MAX_PDF_PAGE_COUNT);
  const pageTexts: string[] = [];
  let scanCount = 0;
  let skippedScanCount = 0;

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    let text = await readTextLayer(pdf, pageNumber);
    const canScan = scanCount < MAX_SCANNED_PAGE_COUNT && Date.now() < deadlineMs;
    if (text.length < MIN_TEXT_LAYER_LENGTH && canScan) {
      scanCount += 1;
      text = (await readScannedPage(pdf, pageNumber)) || text;
    } else if (text === '') {
      skippedScanCount += 1;
    }
    pageTexts.push(text);
  }
  return {
    text: pageTexts.join('\n'),
    excessPageCount: pdf.numPages - pageCount,
    skippedScanCount,
  };
}
