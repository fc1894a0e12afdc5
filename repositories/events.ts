import { addCalendarDays, getDueDate, listCalendarDates, type CalendarDate } from '@dayleaf/core';
import { and, desc, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Item, Place } from '@/shared/api/generated';
import { groupBy } from '@/shared/utils/collections';
import type { Database } from './database';
import { matchItems, type PageRequest } from './items';
import { items } from './schema/entities';
import { listSearchTerms, matchTerms } from './search';

// A subquery on these skips rows without loading them. Unprompted, SQLite picks `items_updated`.
const ITEMS_BY_DUE = sql`items indexed by items_due`;
const ROW_ID = sql<number>`items.rowid`;
const EVENT_SCOPES = ['current', 'undated', 'archived'] as const;

/** `current` is every event outside the archive, with or without a date. */
export type EventScope = (typeof EVENT_SCOPES)[number];

export interface EventTag {
  /** In lower case. */
  name: string;
  /** Each stored casing of the name, because SQLite's lower() folds only ASCII. */
  spellings: string[];
}

export interface EventFilter {
  scope: EventScope;
  tag: EventTag | null;
  searchText: string;
}

export interface EventFacets {
  /** The most used first. */
  tags: EventTag[];
  /** The scopes that have an event. */
  scopes: EventScope[];
}

export type PlacedEvent = Pick<Item, 'id' | 'title' | 'dueAt' | 'allDay'> & { place: Place };

function matchScope(scope: EventScope): SQL | undefined {
  return and(
    matchItems(['event'], scope === 'archived' ? ['archived'] : ['open', 'done', 'letGo']),
    scope === 'undated' ? isNull(items.dueAt) : undefined,
  );
}

function matchTag({ spellings }: EventTag): SQL {
  return sql`exists (select 1 from json_each(items.tags) where value in ${spellings})`;
}

function matchWords(words: string[]): SQL {
  return sql`exists (
    select 1 from search_entries where entity_id = items.id and entity_type = 'item'
    and ${matchTerms(sql`text`, words)})`;
}

function matchFilter({ scope, tag, searchText }: EventFilter): SQL | undefined {
  const words = listSearchTerms(searchText);
  return and(
    matchScope(scope),
    tag ? matchTag(tag) : undefined,
    words.length > 0 ? matchWords(words) : undefined,
  );
}

/** Returns a page of events by `dueAt`, latest first, then those without a date. */
export function listEvents(
  { orm }: Database,
  filter: EventFilter,
  { offset, limit }: PageRequest,
): Promise<Item[]> {
  const pageRowIds = orm
    .select({ rowId: ROW_ID })
    .from(ITEMS_BY_DUE)
    .where(matchFilter(filter))
    .orderBy(desc(items.dueAt), desc(ROW_ID))
    .limit(limit)
    .offset(offset);
  return orm.select().from(items).where(inArray(ROW_ID, pageRowIds)).orderBy(desc(items.dueAt));
}

/** Returns every matching event that has a place, latest first. */
export async function listPlacedEvents(
  { orm }: Database,
  filter: EventFilter,
): Promise<PlacedEvent[]> {
  const { id, title, dueAt, allDay, place } = items;
  const rows = await orm
    .select({ id, title, dueAt, allDay, place })
    .from(items)
    .where(and(isNotNull(place), matchFilter(filter)))
    .orderBy(desc(dueAt));
  return rows.filter((row): row is PlacedEvent => row.place !== null);
}

export async function getEventFacets({ orm }: Database): Promise<EventFacets> {
  const tagRows = await orm
    .select({ spelling: sql<string>`tag.value` })
    .from(items)
    .crossJoin(sql`json_each(items.tags) as tag`)
    .where(matchScope('current'))
    .groupBy(sql`tag.value`)
    .orderBy(sql`count(*) desc, tag.value`);
  const spellingsByName = groupBy(
    tagRows.map((row) => row.spelling),
    (spelling) => spelling.toLowerCase(),
  );

  const scopes: EventScope[] = [];
  for (const scope of EVENT_SCOPES) {
    const rows = await orm
      .select({ rowId: ROW_ID })
      .from(ITEMS_BY_DUE)
      .where(matchScope(scope))
      .limit(1);
    if (rows.length > 0) scopes.push(scope);
  }
  return { tags: [...spellingsByName].map(([name, spellings]) => ({ name, spellings })), scopes };
}

/** In a common year, the anniversary of February 29 is February 28. */
function isAnniversary(date: CalendarDate, today: CalendarDate): boolean {
  if (date.slice(0, 4) >= today.slice(0, 4)) return false;
  if (date.endsWith('02-29')) return addCalendarDays(today, 1).endsWith('03-01');
  return date.slice(5) === today.slice(5);
}

/** Returns the events on the month and day of `today` in earlier years, latest first. */
export async function listAnniversaryEvents(
  { orm }: Database,
  today: CalendarDate,
  timeZone: string,
): Promise<Item[]> {
  // A UTC date is within a day of the local one, or two when February 29 is counted between them.
  const leapYearDate = `2000${today.slice(4)}`;
  const nearbyMonthDays = listCalendarDates(
    addCalendarDays(leapYearDate, -2),
    addCalendarDays(leapYearDate, 2),
  ).map((date) => date.slice(5));
  const nearbyRowIds = orm
    .select({ rowId: ROW_ID })
    .from(ITEMS_BY_DUE)
    .where(and(matchScope('current'), inArray(sql`substr(${items.dueAt}, 6, 5)`, nearbyMonthDays)));
  const candidates = await orm
    .select()
    .from(items)
    .where(inArray(ROW_ID, nearbyRowIds))
    .orderBy(desc(items.dueAt));
  return candidates.filter((event) => isAnniversary(getDueDate(event, timeZone) ?? today, today));
}
