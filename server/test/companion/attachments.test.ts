import { expect, it } from 'vitest';
import { extractText } from '../../src/modules/companion/documents/extract-text';
import { MAX_SCANNED_PAGE_COUNT } from '../../src/modules/companion/documents/extraction';
import { createTestAccount } from '../helpers/test-app';
import { createEncryptedPdf, createPhoto, createScannedPdf, createTextPdf } from './files';
import { askCompanion, createListeningApp, uploadFile } from './requests';

const PDF = 'application/pdf';
const BOOKING_LINES = [
  'Booking confirmation',
  'Hotel Miradouro',
  'Check-in: March 12, 2027 at 3:00 PM',
];
const BOOKING_EVENT = {
  type: 'event',
  title: 'Hotel Miradouro',
  dueDate: '2027-03-12',
  dueTime: '15:00',
};
const BILL_LINES = ['Northside Water', 'Amount due: $84.20', 'Due date: January 25, 2027'];
const BILL_REMINDER = {
  type: 'reminder',
  title: 'Pay Northside Water ($84.20)',
  dueDate: '2027-01-25',
};

const app = await createListeningApp();

async function readFileCards(contentType: string, bytes: Buffer, input = '') {
  const account = await createTestAccount(app);
  const attachments = [await uploadFile(account, contentType, bytes)];
  return (await askCompanion(account, input, { attachments })).resultCards;
}

it('turns a booking PDF into a dated event', async () => {
  const cards = await readFileCards(PDF, createTextPdf(BOOKING_LINES), 'Read this');

  expect(cards).toMatchObject([{ item: BOOKING_EVENT }]);
});

it('reads a scanned PDF', async () => {
  const cards = await readFileCards(PDF, await createScannedPdf(BOOKING_LINES));

  expect(cards).toMatchObject([{ item: BOOKING_EVENT }]);
});

it('reads a photo that is rotated by its EXIF orientation', async () => {
  const photo = (await createPhoto(BILL_LINES)).rotate(270).withMetadata({ orientation: 6 });

  const cards = await readFileCards('image/jpeg', await photo.jpeg().toBuffer());

  expect(cards).toMatchObject([{ item: BILL_REMINDER }]);
});

it.each([7, 78, 180])('reads a photo whose pixels are rotated by %i degrees', async (degrees) => {
  const photo = (await createPhoto(BILL_LINES)).rotate(degrees, { background: '#6b5138' });

  const cards = await readFileCards('image/jpeg', await photo.jpeg().toBuffer());

  expect(cards).toMatchObject([{ item: BILL_REMINDER }]);
});

it.each([
  ['an encrypted PDF', PDF, createEncryptedPdf(), 'password'],
  ['a corrupt PDF', PDF, Buffer.from('%PDF-1.4 truncated'), 'damaged'],
  ['a corrupt photo', 'image/jpeg', Buffer.from('not a JPEG'), 'damaged'],
  ['a photo without text', 'image/png', await (await createPhoto([])).toBuffer(), 'no text'],
])('says why it cannot read %s', async (_name, contentType, bytes, expectedReason) => {
  const cards = await readFileCards(contentType, bytes);

  expect(cards).toMatchObject([
    { kind: 'notice', message: expect.stringContaining(expectedReason) },
  ]);
});

it('says how many pages of a long PDF it skipped', async () => {
  const cards = await readFileCards(PDF, createTextPdf(BOOKING_LINES, { pageCount: 103 }));

  expect(cards.at(-1)).toMatchObject({ message: 'I read the first 100 pages and skipped 3 more.' });
});

it('says how many pages without a text layer it skipped', async () => {
  const pdf = createTextPdf(BOOKING_LINES, { blankPageCount: MAX_SCANNED_PAGE_COUNT + 2 });

  const cards = await readFileCards(PDF, pdf);

  expect(cards.at(-1)).toMatchObject({
    message: 'I skipped 2 scanned pages, as I can read at most 10 at a time.',
  });
});

it('renders pages that share a font when their text layer is too short to trust', async () => {
  const cards = await readFileCards(PDF, createTextPdf(['Scanned copy'], { pageCount: 2 }));

  expect(cards).toMatchObject([{ item: { type: 'memo', title: 'Scanned copy' } }]);
});

it('ends an extraction that exceeds its timeout', async () => {
  const attachment = { contentType: PDF, bytes: createTextPdf(BOOKING_LINES) };

  const result = await extractText(attachment, 1, new AbortController().signal);

  expect(result).toEqual({ failure: 'tooComplex' });
});

it('reads no file while readAttachments is off', async () => {
  const account = await createTestAccount(app);
  await account.saveEntity('companionPermissions', { id: account.id, readAttachments: false });
  const attachments = [await uploadFile(account, PDF, createTextPdf(BOOKING_LINES))];

  const request = await askCompanion(account, '', { attachments });

  expect(request.resultCards).toMatchObject([
    { kind: 'notice', title: 'Reading attachments is off' },
  ]);
});

it("does not read another account's file", async () => {
  const attachments = [
    await uploadFile(await createTestAccount(app), PDF, createTextPdf(BOOKING_LINES)),
  ];

  const request = await askCompanion(await createTestAccount(app), '', { attachments });

  expect(request.resultCards).toMatchObject([{ kind: 'notice', title: "A file didn't arrive" }]);
});
