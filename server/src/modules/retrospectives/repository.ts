import type { Period } from '@dayleaf/core/companion';
import { and, between, countDistinct, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import {
  matchClosedStatus,
  matchDueInPeriod,
  matchInstantInPeriod,
  matchLiveRows,
} from '../../db/item-conditions';
import {
  boardElements,
  dayCloses,
  items,
  pages,
  projects,
  recordFields,
  records,
  retrospectives,
  routineLogs,
  sheets,
} from '../../db/tables/entities';
import type { EntityByType } from '../sync/entities';
import type { Retrospective } from '../sync/entities/companion';
import type { Item } from '../sync/entities/item';
import type { RecordEntry, RecordField } from '../sync/entities/notebook';

export interface PeriodQuery {
  ownerId: string;
  period: Period;
  timeZone: string;
}

const PERIOD_ITEM_COLUMNS = {
  title: items.title,
  priority: items.priority,
  tags: items.tags,
  dueAt: items.dueAt,
  allDay: items.allDay,
  closedAt: items.closedAt,
  letGoReason: items.letGoReason,
  place: items.place,
};

export type PeriodItem = Pick<Item, keyof typeof PERIOD_ITEM_COLUMNS>;

interface ItemActivity {
  finishedItems: PeriodItem[];
  letGoItems: PeriodItem[];
  openItems: PeriodItem[];
  events: PeriodItem[];
  memos: PeriodItem[];
  /** Finished to-dos by project, most first. */
  projectCounts: { title: string; count: number }[];
}

/** What an account did in a period. Rows are in chronological order. */
export interface PeriodActivity extends ItemActivity {
  pages: { title: string }[];
  routineLogs: Pick<EntityByType['routineLog'], 'itemId' | 'date' | 'done' | 'skipped'>[];
  dayCloses: Pick<EntityByType['dayClose'], 'date' | 'mood' | 'note'>[];
  records: Pick<RecordEntry, 'date' | 'values'>[];
}

export async function findRetrospective(
  executor: Executor,
  ownerId: string,
  retrospectiveId: string,
): Promise<Retrospective | undefined> {
  const [retrospective] = await executor
    .select()
    .from(retrospectives)
    .where(and(matchLiveRows(retrospectives, ownerId), eq(retrospectives.id, retrospectiveId)));
  return retrospective;
}

export function listRoutines(executor: Executor, ownerId: string): Promise<Item[]> {
  return executor
    .select()
    .from(items)
    .where(and(matchLiveRows(items, ownerId), eq(items.type, 'routine')))
    .orderBy(items.title);
}

export function listRoutineLogs(
  executor: Executor,
  ownerId: string,
  { from, to }: Period,
): Promise<PeriodActivity['routineLogs']> {
  return executor
    .select({
      itemId: routineLogs.itemId,
      date: routineLogs.date,
      done: routineLogs.done,
      skipped: routineLogs.skipped,
    })
    .from(routineLogs)
    .where(and(matchLiveRows(routineLogs, ownerId), between(routineLogs.date, from, to)))
    .orderBy(routineLogs.date);
}

export function listRecordFields(executor: Executor, ownerId: string): Promise<RecordField[]> {
  return executor
    .select()
    .from(recordFields)
    .where(matchLiveRows(recordFields, ownerId))
    .orderBy(recordFields.order, recordFields.id);
}

export function listRecords(
  executor: Executor,
  ownerId: string,
  { from, to }: Period,
): Promise<PeriodActivity['records']> {
  return executor
    .select({ date: records.date, values: records.values })
    .from(records)
    .where(and(matchLiveRows(records, ownerId), between(records.date, from, to)))
    .orderBy(records.date);
}

function countItemsByProject(
  executor: Executor,
  ownerId: string,
  itemCondition: SQL | undefined,
): Promise<PeriodActivity['projectCounts']> {
  const count = countDistinct(items.id);
  return executor
    .select({ title: projects.title, count })
    .from(boardElements)
    .innerJoin(items, and(matchLiveRows(items, ownerId), eq(items.id, boardElements.itemId)))
    .innerJoin(sheets, and(matchLiveRows(sheets, ownerId), eq(sheets.id, boardElements.sheetId)))
    .innerJoin(projects, and(matchLiveRows(projects, ownerId), eq(projects.id, sheets.projectId)))
    .where(and(matchLiveRows(boardElements, ownerId), itemCondition))
    .groupBy(projects.id, projects.title)
    .orderBy(desc(count), projects.title);
}

/** Reads every list of items in one scan of the table. */
async function loadItemActivity(
  executor: Executor,
  { ownerId, period, timeZone }: PeriodQuery,
): Promise<ItemActivity> {
  const isClosed = matchInstantInPeriod(items.closedAt, period, timeZone);
  const isDue = matchDueInPeriod(period, timeZone);
  const isFinished = and(isClosed, matchClosedStatus('done'));
  const listName = sql<keyof ItemActivity>`case
    when ${isFinished} then 'finishedItems'
    when ${and(isClosed, matchClosedStatus('letGo'))} then 'letGoItems'
    when ${isDue} and ${items.status} = 'open' and ${items.type} in ('todo', 'reminder') then 'openItems'
    when ${isDue} and ${items.type} = 'event' then 'events'
    when ${matchInstantInPeriod(items.createdAt, period, timeZone)} and ${items.type} = 'memo' then 'memos'
    end`;
  const rows = await executor
    .select({ ...PERIOD_ITEM_COLUMNS, listName })
    .from(items)
    .where(and(matchLiveRows(items, ownerId), isNotNull(listName)))
    .orderBy(items.closedAt, items.dueAt, items.createdAt, items.id);
  const selectList = (name: keyof ItemActivity): PeriodItem[] =>
    rows.filter((row) => row.listName === name);

  return {
    finishedItems: selectList('finishedItems'),
    letGoItems: selectList('letGoItems'),
    openItems: selectList('openItems'),
    events: selectList('events'),
    memos: selectList('memos'),
    projectCounts: await countItemsByProject(executor, ownerId, isFinished),
  };
}

/** The queries run one after another, so that a retrospective holds one pooled connection at a time. */
export async function loadPeriodActivity(
  executor: Executor,
  { ownerId, period, timeZone }: PeriodQuery,
): Promise<PeriodActivity> {
  const { from, to } = period;
  return {
    ...(await loadItemActivity(executor, { ownerId, period, timeZone })),
    pages: await executor
      .select({ title: pages.title })
      .from(pages)
      .where(
        and(matchLiveRows(pages, ownerId), matchInstantInPeriod(pages.createdAt, period, timeZone)),
      )
      .orderBy(pages.createdAt),
    routineLogs: await listRoutineLogs(executor, ownerId, period),
    dayCloses: await executor
      .select({ date: dayCloses.date, mood: dayCloses.mood, note: dayCloses.note })
      .from(dayCloses)
      .where(and(matchLiveRows(dayCloses, ownerId), between(dayCloses.date, from, to)))
      .orderBy(dayCloses.date),
    records: await listRecords(executor, ownerId, period),
  };
}
