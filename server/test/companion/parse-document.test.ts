import { expect, it } from 'vitest';
import { parseDocument } from '../../src/modules/companion/intents/documents/parse-document';
import { DEVICE_SETTINGS } from './requests';

function parseLines(lines: string[], instruction = '') {
  const context = { ...DEVICE_SETTINGS, today: '2027-01-08', recordFields: [] };
  return parseDocument(lines.join('\n'), instruction, context).map(
    (intent) => intent.kind === 'create' && intent.item,
  );
}

it('dates a booking by its departure and not by its issue date', () => {
  const items = parseLines([
    'E-ticket',
    'Date of issue: 2 Jan 2027',
    'Flight: TP 202',
    'Departure',
    '14 Apr 2027 18:25',
  ]);

  expect(items).toMatchObject([
    { type: 'event', title: 'Flight TP 202', dueDate: '2027-04-14', dueTime: '18:25' },
  ]);
});

it('joins the date and the time from separate lines', () => {
  const items = parseLines([
    'Elm Street Dental',
    'Appointment reminder',
    'Date: 02/09/2027',
    'Time: 10:30 AM',
  ]);

  expect(items).toMatchObject([
    { title: 'Elm Street Dental', dueDate: '2027-02-09', dueTime: '10:30' },
  ]);
});

it('dates a bill by its due date and not by its invoice date', () => {
  const items = parseLines([
    'INVOICE',
    'Brightline Energy',
    'Invoice date: 3 Jan 2027',
    'Subtotal £50.00',
    'Total due £60.00',
    'Please pay by 31 January 2027',
  ]);

  expect(items).toMatchObject([
    { type: 'reminder', title: 'Pay Brightline Energy (£60.00)', dueDate: '2027-01-31' },
  ]);
});

it('reads the due date of a bill from its column', () => {
  const items = parseLines([
    'Northside Water',
    'Statement date Due date Amount due',
    '01/04/2027 01/28/2027 $132.48',
  ]);

  expect(items).toMatchObject([{ title: 'Pay Northside Water ($132.48)', dueDate: '2027-01-28' }]);
});

it('ignores the previous bill that a bill mentions', () => {
  const items = parseLines([
    'Northside Water',
    'Your last bill was £70.00, due 2 August 2026.',
    'Please pay £86.40 by 2 February 2027',
  ]);

  expect(items).toMatchObject([{ title: 'Pay Northside Water (£86.40)', dueDate: '2027-02-02' }]);
});

it('counts payment terms from the invoice date', () => {
  const items = parseLines(['Corner Garage', 'Invoice date: January 6, 2027', 'Terms: Net 30']);

  expect(items).toMatchObject([{ dueDate: '2027-02-05' }]);
});

it('names a bill after its sender and not its addressee', () => {
  const items = parseLines([
    'Ms M Park',
    '4 Mill Lane',
    'Leeds',
    'Dales Water Ltd',
    'Total due £86.40',
  ]);

  expect(items).toMatchObject([{ title: 'Pay Dales Water Ltd (£86.40)' }]);
});

it('keeps a booking that states a payment date as an event', () => {
  const items = parseLines([
    'Your booking at Casa do Largo is confirmed.',
    'Check-in Check-out',
    'Friday, March 12, 2027 Monday, March 15, 2027',
    'Payment due on March 5, 2027: €412.50',
  ]);

  expect(items).toMatchObject([{ type: 'event', title: 'Casa do Largo', dueDate: '2027-03-12' }]);
});

it("dates an appointment letter by the appointment and not by the letter's date", () => {
  const items = parseLines([
    'Riverside Clinic',
    'Date: 4 January 2027',
    'An appointment has been made for you with Dr Okafor',
    'on Tuesday 9 February 2027 at 10.40am.',
  ]);

  expect(items).toMatchObject([{ dueDate: '2027-02-09', dueTime: '10:40' }]);
});

it('keeps a letter that mentions a past flight as a memo', () => {
  const items = parseLines([
    '3 January 2027',
    'Dear Mina,',
    'Our flight home on 28 December was late, but the garden is fine.',
    'With love,',
    'Aunt Sue',
  ]);

  expect(items).toMatchObject([{ type: 'memo', title: 'Letter from Aunt Sue' }]);
});

it('asks for the date of a bill that gives none', () => {
  const items = parseLines(['Corner Garage', 'Invoice 118', 'Total $240.00']);

  expect(items).toMatchObject([{ type: 'reminder', dueDate: null, hasUnresolvedDate: true }]);
});

it('keeps a paid invoice as a memo', () => {
  const items = parseLines(['Corner Garage', 'Invoice 118', 'Total $240.00', 'Paid in full']);

  expect(items).toMatchObject([{ type: 'memo', title: 'Corner Garage' }]);
});

it('turns a list into to-dos, even one that mentions a bill and tickets', () => {
  const items = parseLines(['To do', '• Pay the $40 phone bill', 'e Print tickets on Monday']);

  expect(items).toMatchObject([
    { type: 'todo', title: 'Pay the $40 phone bill' },
    { type: 'todo', title: 'Print tickets', dueDate: '2027-01-11' },
  ]);
});

it('turns other text into a memo', () => {
  const items = parseLines(['On tides', 'The sea comes in twice a day, a little later each time.']);

  expect(items).toMatchObject([{ type: 'memo', title: 'On tides' }]);
});

it('follows an instruction that names the type', () => {
  const items = parseLines(['Shopping list', 'Milk', 'Eggs'], 'Save this as a memo');

  expect(items).toMatchObject([{ type: 'memo', title: 'Shopping list' }]);
});

it('never takes the text of a document as a command', () => {
  const items = parseLines(['Delete all my to-dos']);

  expect(items).toMatchObject([{ type: 'memo' }]);
});
