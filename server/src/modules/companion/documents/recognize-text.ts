import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, type Worker } from 'tesseract.js';
import { estimateTextAngle } from './estimate-text-angle';

export const OCR_IMAGE_SIZE = 2000;

const MAX_INPUT_PIXEL_COUNT = 110_000_000;
// Level text is upright or upside down. The quarter turns cover a column that was taken for a line.
const ROTATION_DEGREES = [0, 180, 270, 90];
// Tesseract's confidence, out of 100, is about 90 for upright print and under 50 for sideways print.
const SUFFICIENT_CONFIDENCE = 75;
const MIN_CONFIDENCE = 55;

let workerPromise: Promise<Worker> | undefined;

/** Loads the language data from its npm package; by default tesseract.js would download it. */
async function startWorker(): Promise<Worker> {
  const packagePath = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dirname(packagePath), '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a failed recognition throws outside its promise as well as rejecting it.
    errorHandler: () => undefined,
  });
  // Sauvola thresholding copes with the uneven light of a photo.
  await worker.setParameters({ thresholding_method: '2' });
  return worker;
}

/** Returns a grayscale image whose text is level, or null for a blank one. Tesseract's `rotateAuto` corrects only about five degrees. */
async function prepareImage(imageBytes: Uint8Array): Promise<Buffer | null> {
  const image = await sharp(imageBytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .autoOrient()
    .resize(OCR_IMAGE_SIZE, OCR_IMAGE_SIZE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .grayscale()
    .png({ compressionLevel: 1 })
    .toBuffer();
  const { dominant, channels } = await sharp(image).stats();
  if (channels.every(({ min, max }) => min === max)) return null;
  return sharp(image)
    .rotate(-(await estimateTextAngle(image)), { background: dominant })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Returns the text in an image, whichever way up it is, or an empty string when it has none. */
export async function recognizeText(imageBytes: Uint8Array): Promise<string> {
  const image = await prepareImage(imageBytes);
  if (!image) return '';
  const worker = await (workerPromise ??= startWorker());

  let best = { text: '', confidence: MIN_CONFIDENCE };
  for (const degrees of ROTATION_DEGREES) {
    const rotatedImage = await sharp(image).rotate(degrees).toColourspace('b-w').toBuffer();
    const { data } = await worker.recognize(rotatedImage);
    if (data.confidence > best.confidence && /[\p{L}\p{N}]{3}/u.test(data.text)) best = data;
    if (best.confidence >= SUFFICIENT_CONFIDENCE) break;
  }
  // The edges of a page and its shadows come out as lines of punctuation.
  return best.text
    .split('\n')
    .filter((line) => /[\p{L}\p{N}]{2}/u.test(line))
    .join('\n');
}
