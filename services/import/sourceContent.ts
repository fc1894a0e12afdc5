// What a format's reader returns: the file's content, before Dayleaf's limits and board rules apply.
import type { CalendarDate, DocumentNode } from '@dayleaf/core';
import type { Place, Priority, RoutineRule } from '@/shared/api/generated';
import type { ImportFormat } from './types';
import type { ImportWarning, WarningKind } from './warnings';

export interface SourceDate {
  dueAt: string;
  allDay: boolean;
  /** The date in the source's time zone, in which its recurrence rule is written. */
  date: CalendarDate;
  /** Returns the instant of the same time of day on another `date`; midnight when `allDay`. */
  getInstantOn(date: CalendarDate): Date;
}

export interface SourceItem {
  /** Need not be unique: equal ids are numbered in file order. */
  id: string;
  type: 'todo' | 'memo' | 'event';
  title: string;
  blocks: DocumentNode[];
  /** Lines that end the body, for values that have no field in Dayleaf. */
  details: string[];
  warningKinds: WarningKind[];
  status: 'open' | 'done' | 'letGo';
  tags: string[];
  alarmTimes: string[];
  priority?: Priority;
  isArchived?: boolean;
  due?: SourceDate | null;
  routineRule?: RoutineRule;
  place?: Place;
  createdAt?: string | null;
  closedAt?: string | null;
  projectId?: string;
  columnId?: string;
  parent?: SourceItem;
}

export interface SourceProject {
  id: string;
  title: string;
  folderName?: string;
  isArchived?: boolean;
  columns: { id: string; name: string }[];
}

export interface SourceContent {
  format: ImportFormat;
  projects: SourceProject[];
  items: SourceItem[];
  warnings: ImportWarning[];
}

export function createSourceItem(
  fields: Partial<SourceItem> & Pick<SourceItem, 'id' | 'title'>,
): SourceItem {
  return {
    type: 'todo',
    status: 'open',
    blocks: [],
    details: [],
    warningKinds: [],
    tags: [],
    alarmTimes: [],
    ...fields,
  };
}

/** Returns the memo that holds a project's own description, for which a project has no field. */
export function createProjectMemo(project: SourceProject, blocks: DocumentNode[]): SourceItem {
  return createSourceItem({
    id: `${project.id}:about`,
    type: 'memo',
    title: `About ${project.title}`,
    projectId: project.id,
    blocks,
  });
}

/** Keeps `value` in the body of `item`, and reports `warningKind`. Does nothing when `value` is empty. */
export function addDetail(
  item: SourceItem,
  label: string,
  value: string,
  warningKind?: WarningKind,
): void {
  if (value === '') return;
  item.details.push(`${label}: ${value}`);
  if (warningKind) item.warningKinds.push(warningKind);
}

export function setParent(item: SourceItem, parent: SourceItem | undefined): void {
  if (parent === item) return;
  item.parent = parent;
  item.warningKinds.push(parent ? 'subtask' : 'missingParent');
}

/** Sets `place`, or keeps its label in the body when a coordinate is NaN or out of range. */
export function setPlace(item: SourceItem, place: Place): void {
  if (Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180) item.place = place;
  else addDetail(item, 'Location', place.label, 'placeWithoutCoordinates');
}
