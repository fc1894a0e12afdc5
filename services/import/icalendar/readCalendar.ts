import ICAL from 'ical.js';
import type { Priority } from '@/shared/api/generated';
import {
  addDetail,
  createSourceItem,
  setParent,
  type SourceContent,
  type SourceItem,
  type SourceProject,
} from '../sourceContent';
import type { ImportContext } from '../types';
import { createWarning, type ImportWarning } from '../warnings';
import { hasYearlyTransitions, readCalendarDate, type CalendarContext } from './calendarDates';
import {
  getParameter,
  getText,
  getValues,
  parseCalendar,
  type CalendarEntry,
} from './calendarEntries';
import { addEntryDetails, readDescription } from './entryDetails';
import { applySchedule } from './entrySchedule';

const ITEM_TYPES = new Map<string, SourceItem['type']>([
  ['vevent', 'event'],
  ['vtodo', 'todo'],
  ['vjournal', 'memo'],
]);
/** A shorter UID, such as "1", is likely to occur in other calendars too. */
const MIN_UNIQUE_UID_LENGTH = 16;

function getEntryId(component: ICAL.Component): string {
  const isUnique = getText(component, 'uid').length >= MIN_UNIQUE_UID_LENGTH;
  const propertyNames = isUnique ? ['uid', 'recurrence-id'] : ['uid', 'summary', 'dtstart', 'due'];
  return ['icalendar', ...propertyNames.map((name) => getText(component, name))].join(':');
}

function readPriority(component: ICAL.Component): Priority {
  const level = Number(getText(component, 'priority'));
  if (level > 5) return 'low';
  if (level === 5) return 'medium';
  return level >= 1 ? 'high' : 'none';
}

function applyStatus(item: SourceItem, component: ICAL.Component, context: CalendarContext): void {
  const status = getText(component, 'status').toUpperCase();
  if (item.type !== 'todo') {
    item.isArchived = status === 'CANCELLED';
    if (item.isArchived) item.warningKinds.push('cancelledEvent');
    return;
  }
  const hasCompletion =
    component.hasProperty('completed') || getText(component, 'percent-complete') === '100';
  if (status === 'CANCELLED') item.status = 'letGo';
  else if (status === 'COMPLETED' || (status === '' && hasCompletion)) item.status = 'done';
  else return;
  const propertyName = ['completed', 'last-modified'].find((name) => component.hasProperty(name));
  item.closedAt = readCalendarDate(item, component, propertyName ?? 'dtstamp', context)?.dueAt;
}

function readEntry(
  { component, unreadableLines }: CalendarEntry,
  type: SourceItem['type'],
  context: CalendarContext,
): SourceItem {
  const item = createSourceItem({
    id: getEntryId(component),
    type,
    title: getText(component, 'summary'),
    blocks: readDescription(component),
    priority: readPriority(component),
    tags: component.getAllProperties('categories').flatMap(getValues),
  });
  item.createdAt = readCalendarDate(item, component, 'created', context)?.dueAt;
  applyStatus(item, component, context);
  applySchedule(item, component, context);
  addEntryDetails(item, component);
  for (const line of unreadableLines) addDetail(item, 'Also in the file', line, 'unreadableValue');
  return item;
}

function readZones(entries: CalendarEntry[]): Map<string, ICAL.Timezone> {
  const definitions = entries
    .map(({ component }) => component)
    .filter(
      (component) => component.name === 'vtimezone' && component.getAllSubcomponents().length > 0,
    )
    .filter(hasYearlyTransitions);
  return new Map(
    definitions.map((component) => [getText(component, 'tzid'), new ICAL.Timezone(component)]),
  );
}

function linkSubtasks(itemsByComponent: Map<ICAL.Component, SourceItem>): void {
  const itemsByUid = new Map(
    Array.from(itemsByComponent, ([component, item]) => [getText(component, 'uid'), item]),
  );
  for (const [component, item] of itemsByComponent) {
    const relation = component
      .getAllProperties('related-to')
      .find((property) => /^(parent)?$/i.test(getParameter(property, 'reltype')));
    const [parentUid] = getValues(relation ?? null);
    if (parentUid && item.type === 'todo') setParent(item, itemsByUid.get(parentUid));
  }
}

/** The to-dos of a named calendar are a list, and so become a project. Events belong to none. */
function groupTodos(calendarName: string, items: SourceItem[]): SourceProject[] {
  const todos = items.filter((item) => item.type === 'todo');
  if (calendarName === '' || todos.length === 0) return [];
  const id = `icalendar:${calendarName}`;
  for (const todo of todos) todo.projectId = id;
  return [{ id, title: calendarName, columns: [] }];
}

export function readCalendar(text: string, context: ImportContext): SourceContent {
  const { name, entries } = parseCalendar(text);
  const calendarContext = { ...context, zonesById: readZones(entries) };
  const itemsByComponent = new Map<ICAL.Component, SourceItem>();
  const warnings: ImportWarning[] = [];
  for (const [index, entry] of entries.entries()) {
    const { component } = entry;
    const type = ITEM_TYPES.get(component.name);
    if (type) itemsByComponent.set(component, readEntry(entry, type, calendarContext));
    else if (component.name !== 'vtimezone')
      warnings.push(
        createWarning('skippedEntry', `Entry ${index + 1} (${component.name.toUpperCase()})`),
      );
  }
  linkSubtasks(itemsByComponent);
  const items = [...itemsByComponent.values()];
  return { format: 'icalendar', projects: groupTodos(name, items), items, warnings };
}
