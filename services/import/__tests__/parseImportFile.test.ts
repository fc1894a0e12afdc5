import { findExceededDocumentLimit, getPlainText, MAX_IMPORT_FILE_BYTES } from '@dayleaf/core';
import fc from 'fast-check';
import { zItem, zSheet } from '@/shared/api/generated/schemas/zod.gen';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { readImportText } from '../readImportText';
import {
  createCalendar,
  createComponent,
  createTickTickCsv,
  createTodoistCsv,
  createTrelloJson,
  parseFirstItem,
  parseText,
} from './importFixtures';

it.each([
  ['an empty file', ' \n', /is empty/],
  ['an unknown table', 'Name,Age\nJo,5', /needs the columns/],
  ['a table of two formats', 'TYPE,CONTENT,List Name,Title,INDENT', /both Todoist and TickTick/],
  ['a repeated column', 'TYPE,CONTENT,Content', /two columns named “Content”/],
  ['an unclosed quotation', 'TYPE,CONTENT\ntask,"Sow\ntask,Water', /Row 2 has a quotation mark/],
  ['a header alone', 'TYPE,CONTENT', /no tasks/],
  ['other JSON', '{"tasks":[]}', /isn't a Trello board/],
  ['truncated JSON', '{"cards":[', /incomplete or damaged/],
  ['a truncated calendar', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMM', /calendar is incomplete/],
  ['UTF-16 text', 'T\0Y\0P\0E\0', /isn't UTF-8/],
])('names the cause for %s', (_name, text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

it('refuses an oversized file without reading it', async () => {
  await expect(
    readImportText({ fileName: 'a.csv', byteCount: MAX_IMPORT_FILE_BYTES + 1 }),
  ).rejects.toThrow(/limit is 20 MB/);
});

it('refuses bytes that are not UTF-8', async () => {
  const file = {
    fileName: 'a.csv',
    byteCount: 4,
    readBytes: async () => Uint8Array.from([99, 97, 0xe9, 33]),
  };

  await expect(readImportText(file)).rejects.toThrow(/isn't UTF-8/);
});

it('keeps the whole of a long title in the body', () => {
  const name = 'a'.repeat(201);

  expect(parseFirstItem(createTrelloJson([{ name }]))).toMatchObject({
    title: `${'a'.repeat(199)}…`,
    bodyText: name,
    warningKinds: ['longTitle'],
  });
});

it('keeps the tags past the limit in the body', () => {
  const labels = Array.from({ length: 101 }, (_, index) => ({ name: `tag${index}` }));

  expect(parseFirstItem(createTrelloJson([{ labels }]))).toMatchObject({
    bodyText: 'Tag: tag100',
    warningKinds: ['excessTags'],
  });
});

it('continues an oversized body in memos without losing text', () => {
  const desc = Array.from({ length: 1500 }, () => 'a'.repeat(1000)).join('\n');

  const bodies = parseText(createTrelloJson([{ desc }])).items.map(({ body }) => body);

  expect(bodies.map(findExceededDocumentLimit)).toEqual([null, null]);
  expect(bodies.map(getPlainText).join('\n')).toBe(desc);
});

it('answers any damaged file with a message or with rows that the server accepts', () => {
  const validFile = fc.constantFrom(
    createTodoistCsv(
      { TYPE: 'section' },
      { DATE: 'every 2 weeks at 9am', TIMEZONE: 'Asia/Seoul' },
      { INDENT: 2, DATE: '3 Mar 2027' },
    ),
    createTickTickCsv({
      'Due Date': '2027-02-01T09:00:00+0000',
      Reminder: '-PT5M',
      Repeat: 'FREQ=MONTHLY;INTERVAL=2;BYMONTHDAY=15',
      Tags: 'a,b',
    }),
    createTrelloJson([
      {
        desc: '> - **a** [b](https://example.com)',
        due: '2027-03-01T12:00:00.000Z',
        dueReminder: 5,
      },
    ]),
    createCalendar(
      'VEVENT',
      'DTSTART;TZID=Europe/Lisbon:20260704T090000',
      'DURATION:PT1H',
      'GEO:38.7;-9.1',
      'RRULE:FREQ=WEEKLY;INTERVAL=2;UNTIL=20290101T000000Z',
      createComponent('VALARM', 'TRIGGER:-P1D'),
    ),
  );
  const edit = fc.record({
    position: fc.nat(),
    deletedLength: fc.nat(4),
    insertedText: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.constantFrom(...'09-:;,"\n', '999999', ''),
    ),
  });
  const itemSchema = zItem.omit({ id: true, linkedItemIds: true }).partial();

  fc.assert(
    fc.property(validFile, fc.array(edit, { maxLength: 4 }), (validText, edits) => {
      let text = validText;
      for (const { position, deletedLength, insertedText } of edits) {
        const index = position % text.length;
        text = text.slice(0, index) + insertedText + text.slice(index + deletedLength);
      }
      try {
        const { items, projects } = parseText(text);
        for (const item of items) itemSchema.parse(item);
        for (const { columns } of projects) zSheet.shape.columns.parse(columns);
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
      }
    }),
    { seed: 9, numRuns: 1000 },
  );
});
