import { getCalendarDate, MAX_IMPORT_FILE_BYTES } from '@dayleaf/core';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { buildImport } from './buildImport';
import { findCsvHeader } from './csv/csvTable';
import { readCalendar } from './icalendar/readCalendar';
import { ENCODING_MESSAGE, OVERSIZED_FILE_MESSAGE } from './readImportText';
import type { SourceContent } from './sourceContent';
import { TICKTICK_LAYOUT } from './ticktick/readTask';
import { readTickTick } from './ticktick/readTickTick';
import { TODOIST_LAYOUT } from './todoist/readTask';
import { readTodoist } from './todoist/readTodoist';
import { readTrello } from './trello/readTrello';
import type { ImportContext, ParsedImport } from './types';
import { createWarning } from './warnings';

interface ImportFile {
  fileName: string;
  text: string;
  /** The device's zone, for floating times and routines. */
  timeZone: string;
  /** The present, from which phrases such as "tomorrow" and the start of routines count. */
  referenceTime: Date | string;
}

/** The content decides the format, because pickers and mail apps change names and extensions. */
function readSourceContent(text: string, context: ImportContext): SourceContent {
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return readCalendar(text.trimStart(), context);
  if (/^\s*(\{|\[\s*[{\]])/.test(text)) return readTrello(text, context);

  const todoistHeader = findCsvHeader(text, TODOIST_LAYOUT);
  const tickTickHeader = findCsvHeader(text, TICKTICK_LAYOUT);
  const todoistColumnCount = todoistHeader?.knownColumnCount ?? 0;
  const tickTickColumnCount = tickTickHeader?.knownColumnCount ?? 0;
  if (todoistHeader && todoistColumnCount > tickTickColumnCount)
    return readTodoist(text, todoistHeader, context);
  if (tickTickHeader && tickTickColumnCount > todoistColumnCount)
    return readTickTick(text, tickTickHeader, context);
  if (todoistHeader)
    throw new UserFacingError(
      "This file has the columns of both Todoist and TickTick, so Dayleaf can't tell which it is. Export it again from one of them.",
    );

  if (/^BEGIN:V(CALENDAR|EVENT|TODO|JOURNAL)/im.test(text)) return readCalendar(text, context);
  throw new UserFacingError(
    "This isn't a Todoist, TickTick, Trello or calendar file. A CSV file needs the columns TYPE and CONTENT (Todoist), or List Name and Title (TickTick).",
  );
}

/** Reads an export of another app. Throws a `UserFacingError` that names the cause when it cannot. */
export function parseImportFile({
  fileName,
  text,
  timeZone,
  referenceTime,
}: ImportFile): ParsedImport {
  if (text.length > MAX_IMPORT_FILE_BYTES) throw new UserFacingError(OVERSIZED_FILE_MESSAGE);
  // UTF-16 text of Latin letters is valid UTF-8, in which every other character is NUL.
  if (text.includes('\0')) throw new UserFacingError(ENCODING_MESSAGE);
  if (text.trim() === '') throw new UserFacingError('This file is empty.');

  const context: ImportContext = {
    fileName,
    timeZone,
    referenceTime: new Date(referenceTime).toISOString(),
    today: getCalendarDate(referenceTime, timeZone),
  };
  const content = readSourceContent(
    text.replace(/^\ufeff+/, '').replace(/\r{1,2}\n|\r/g, '\n'),
    context,
  );
  if (content.items.length + content.projects.length === 0)
    throw new UserFacingError('This file has no tasks, cards or events in it.');
  if (text.includes('\ufffd')) content.warnings.push(createWarning('damagedCharacters', fileName));
  return buildImport(content, context);
}
