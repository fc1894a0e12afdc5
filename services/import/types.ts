import type { CalendarDate } from '@dayleaf/core';
import type { Item, SheetColumn } from '@/shared/api/generated';
import type { ImportWarning } from './warnings';

export type ImportFormat = 'todoist' | 'ticktick' | 'trello' | 'icalendar';

export interface ImportContext {
  fileName: string;
  timeZone: string;
  /** An ISO instant. */
  referenceTime: string;
  today: CalendarDate;
}

export interface ImportedProject {
  /** Not an entity id: it names the project in its source, and is the same in every export. */
  id: string;
  title: string;
  folderName: string | null;
  isArchived: boolean;
  columns: SheetColumn[];
}

export interface ImportedItem extends Pick<
  Item,
  | 'type'
  | 'title'
  | 'body'
  | 'status'
  | 'statusBeforeArchive'
  | 'columnStatusId'
  | 'priority'
  | 'dueAt'
  | 'allDay'
  | 'closedAt'
  | 'tags'
  | 'linkedItemIds'
  | 'routineRule'
  | 'alarmAt'
  | 'place'
  | 'createdAt'
> {
  /** Names the item in its source, as do `projectId` and `linkedItemIds`. */
  id: string;
  projectId: string | null;
}

export interface ParsedImport {
  format: ImportFormat;
  projects: ImportedProject[];
  /** In board order. */
  items: ImportedItem[];
  warnings: ImportWarning[];
}
