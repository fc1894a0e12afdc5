import { getPlainText } from '@dayleaf/core';
import Papa from 'papaparse';
import { parseImportFile } from '../parseImportFile';

/** Parses on Friday, January 8, 2027, at 10:00 in New York. */
export function parseText(text: string, fileName = 'Garden.csv') {
  return parseImportFile({
    fileName,
    text,
    timeZone: 'America/New_York',
    referenceTime: '2027-01-08T15:00:00Z',
  });
}

export function parseFirstItem(text: string) {
  const { items, warnings } = parseText(text);
  return {
    ...items[0],
    bodyText: getPlainText(items[0].body),
    warningKinds: warnings.map(({ kind }) => kind),
  };
}

export function createTodoistCsv(...rows: object[]) {
  const columns = [
    'TYPE',
    'CONTENT',
    'DESCRIPTION',
    'PRIORITY',
    'INDENT',
    'AUTHOR',
    'DATE',
    'DATE_LANG',
    'TIMEZONE',
    'DEADLINE',
  ];
  return Papa.unparse(
    rows.map((row) => ({ TYPE: 'task', CONTENT: 'Sow peas', ...row })),
    { columns, newline: '\n' },
  );
}

export function createTickTickCsv(...rows: object[]) {
  const columns = [
    'Folder Name',
    'List Name',
    'Title',
    'Kind',
    'Tags',
    'Content',
    'Start Date',
    'Due Date',
    'Reminder',
    'Repeat',
    'Priority',
    'Status',
    'Completed Time',
    'Timezone',
    'Is All Day',
    'Is Floating',
    'Column Name',
    'Column Order',
    'taskId',
    'parentId',
  ];
  const defaults = { 'List Name': 'Garden', Title: 'Sow peas', Timezone: 'Europe/Lisbon' };
  return `"Version: 7.2"\n"Status: \n0 Normal"\n${Papa.unparse(
    rows.map((row) => ({ ...defaults, ...row })),
    { columns, newline: '\n' },
  )}`;
}

export function createTrelloJson(cards: object[], boardFields: object = {}) {
  return JSON.stringify({
    id: 'board',
    name: 'Garden',
    lists: [
      { id: 'growing', name: 'Growing', pos: 2 },
      { id: 'ideas', name: 'Ideas', pos: 1 },
    ],
    cards: cards.map((card, index) => ({
      id: `card${index}`,
      name: 'Sow peas',
      idList: 'ideas',
      ...card,
    })),
    ...boardFields,
  });
}

export function createComponent(name: string, ...lines: string[]) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function createCalendar(name: 'VEVENT' | 'VTODO', ...lines: string[]) {
  return createComponent('VCALENDAR', createComponent(name, 'SUMMARY:Sow peas', ...lines));
}
