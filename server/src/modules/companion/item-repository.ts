import { addCalendarDays, type CalendarDate } from '@dayleaf/core';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import {
  matchClosedStatus,
  matchDueInPeriod,
  matchInstantInPeriod,
  matchLiveRows,
} from '../../db/item-conditions';
import { items } from '../../db/tables/entities';
import type { Item } from '../sync/entities/item';
import type { ItemSummary } from './card-schemas';
import { createItemSummary } from './cards';
import type { ItemFilter } from './intents/intent';

const MAX_ROW_COUNT = 50;
const EARLIEST_DATE = '1900-01-01';
const LATIN_LETTERS = Array.from({ length: 0x1f00 }, (_, codePoint) =>
  String.fromCodePoint(codePoint),
).filter((character) => /^[a-z]\p{M}*$/iu.test(character.normalize('NFD')));

export interface ItemScope {
  executor: Executor;
  ownerId: string;
  timeZone: string;
  today: CalendarDate;
}

/** The first matches, and how many there are in all. */
export interface ItemPage {
  items: ItemSummary[];
  totalCount: number;
}

export interface ItemEligibility {
  types: readonly Item['type'][];
  statuses: readonly Item['status'][];
}

async function queryItems(
  { executor, ownerId, timeZone }: ItemScope,
  conditions: (SQL | undefined)[],
  order: SQL[],
): Promise<ItemPage> {
  const { id, type, title, status, priority, dueAt, allDay } = items;
  const rows = await executor
    .select({
      id,
      type,
      title,
      status,
      priority,
      dueAt,
      allDay,
      totalCount: sql<number>`count(*) over ()::int`,
    })
    .from(items)
    .where(and(matchLiveRows(items, ownerId), ...conditions))
    .orderBy(...order, id)
    .limit(MAX_ROW_COUNT);
  return {
    items: rows.map((row) => createItemSummary(row, timeZone)),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}

function matchState(
  { timeZone, today }: ItemScope,
  { state, period, type }: ItemFilter,
): SQL | undefined {
  if (state === 'done' || state === 'letGo')
    return and(
      matchClosedStatus(state),
      period && matchInstantInPeriod(items.closedAt, period, timeZone),
    );

  const includesEvents = state === 'open' && period !== undefined;
  const defaultTypes: Item['type'][] = includesEvents
    ? ['todo', 'reminder', 'event']
    : ['todo', 'reminder'];
  const pastDays = { from: EARLIEST_DATE, to: addCalendarDays(today, -1) };
  return and(
    sql`${items.status} = 'open'`,
    type ? undefined : inArray(items.type, defaultTypes),
    state === 'overdue' ? matchDueInPeriod(pastDays, timeZone) : undefined,
    period && matchDueInPeriod(period, timeZone),
  );
}

export function listItems(scope: ItemScope, filter: ItemFilter): Promise<ItemPage> {
  const { type, priority, tag } = filter;
  const hasTag = sql`exists (select from jsonb_array_elements_text(${items.tags}) as tag where lower(tag) = lower(${tag}))`;
  return queryItems(
    scope,
    [
      matchState(scope, filter),
      type && eq(items.type, type),
      priority && eq(items.priority, priority),
      tag ? hasTag : undefined,
    ],
    [sql`${items.closedAt} desc nulls last`, sql`${items.dueAt}`, desc(items.updatedAt)],
  );
}

/** Returns a PostgreSQL pattern for a word that starts with `stem`, in any case and with any accents. */
function createStemPattern(stem: string): string {
  const characterClasses = [...stem].map((character) => {
    const variants = LATIN_LETTERS.filter((letter) =>
      letter.normalize('NFD').toLowerCase().startsWith(character),
    );
    return `[${variants.join('') || character + character.toUpperCase()}]`;
  });
  // Scripts that are written without spaces have no word boundaries to match.
  return (/^[a-z\d]/.test(stem) ? '\\m' : '') + characterClasses.join('');
}

/** `stems` hold only letters and digits. */
function matchStems(text: SQL, stems: string[]): SQL {
  return sql`${text} ~ all(${sql.param(stems.map(createStemPattern))}::text[])`;
}

function matchEligibility({ types, statuses }: ItemEligibility): SQL | undefined {
  return and(inArray(items.type, types), inArray(items.status, statuses));
}

const OPEN_FIRST = sql`${items.status} <> 'open'`;

/** Returns the shortest titles first, since they have the fewest words besides `stems`. */
export function findItemsByTitle(
  scope: ItemScope,
  stems: string[],
  eligibility: ItemEligibility,
): Promise<ItemPage> {
  return queryItems(
    scope,
    [matchEligibility(eligibility), matchStems(sql`${items.title}`, stems)],
    [OPEN_FIRST, sql`length(${items.title})`, sql`${items.dueAt}`],
  );
}

export function findItemsById(
  scope: ItemScope,
  itemIds: string[],
  eligibility: ItemEligibility,
): Promise<ItemPage> {
  return queryItems(
    scope,
    [matchEligibility(eligibility), inArray(items.id, itemIds)],
    [sql`${items.dueAt}`],
  );
}

/** Searches titles, tags and places. Bodies cost several times as much, and are read only when those have no match. */
export async function searchItems(scope: ItemScope, stems: string[]): Promise<ItemPage> {
  const order = [OPEN_FIRST, desc(items.updatedAt)];
  const labels = sql`concat_ws(' ', ${items.title}, ${items.tags}, ${items.place} ->> 'label')`;
  const page = await queryItems(scope, [matchStems(labels, stems)], order);
  if (page.totalCount > 0) return page;
  const fullText = sql`(${items.title} || jsonb_path_query_array(${items.body}, 'strict $.**.text')::text)`;
  return queryItems(scope, [matchStems(fullText, stems)], order);
}
