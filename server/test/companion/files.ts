import sharp from 'sharp';

const [PHOTO_WIDTH, PHOTO_HEIGHT] = [1200, 800];
const BLANK_PAGE = '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 40] >>';

interface PdfOptions {
  pageCount?: number;
  /** Further pages at the end, which have no text layer. */
  blankPageCount?: number;
  trailer?: string;
}

/** Returns a sharp pipeline for a picture of printed `lines`. */
export async function createPhoto(lines: string[]) {
  const texts = lines.map((line, index) => `<text x="80" y="${140 + index * 80}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}" font-family="sans-serif" font-size="40">${texts.join('')}</svg>`;
  return sharp(await sharp(Buffer.from(svg)).flatten({ background: '#eeeae0' }).png().toBuffer());
}

function createStream(data: string, dictionary = '') {
  return `<< ${dictionary} /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

/** Returns a PDF whose pages all draw `content`, with `resource` available as /Resource. */
function createPdf(
  content: string,
  resource: string,
  { pageCount = 1, blankPageCount = 0, trailer = '' }: PdfOptions = {},
) {
  const page = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 400] /Contents 3 0 R /Resources << /Font << /Resource 4 0 R >> /XObject << /Resource 4 0 R >> >> >>`;
  const pages = [
    ...new Array<string>(pageCount).fill(page),
    ...new Array<string>(blankPageCount).fill(BLANK_PAGE),
  ];
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${index + 5} 0 R`).join(' ')}] >>`,
    createStream(content),
    resource,
    ...pages,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const ending = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + crossReferences + ending, 'latin1');
}

export function createTextPdf(lines: string[], options?: PdfOptions) {
  const content = `BT /Resource 12 Tf 20 TL 40 360 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  return createPdf(content, '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>', options);
}

export function createEncryptedPdf() {
  const hash = `<${'ab'.repeat(32)}>`;
  return createTextPdf(['Secret'], {
    trailer: `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`,
  });
}

export async function createScannedPdf(lines: string[]) {
  const jpeg = await (await createPhoto(lines)).jpeg().toBuffer();
  const dictionary = `/Subtype /Image /Width ${PHOTO_WIDTH} /Height ${PHOTO_HEIGHT} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
  return createPdf(
    '600 0 0 400 0 0 cm /Resource Do',
    createStream(jpeg.toString('latin1'), dictionary),
  );
}
