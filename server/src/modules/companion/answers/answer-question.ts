import {
  createId,
  formatCount,
  getRuleOnDate,
  isRoutineScheduled,
  type CalendarDate,
} from '@dayleaf/core';
import { getRetrospectivePeriodError, type Period } from '@dayleaf/core/companion';
import { capitalizeTitle } from '@dayleaf/core/phrases';
import { formatRecordValue, sumFieldValues } from '@dayleaf/core/records';
import { loadReport } from '../../retrospectives/report';
import { listRecords, listRoutineLogs, listRoutines } from '../../retrospectives/repository';
import { writeOpening } from '../../retrospectives/write-retrospective';
import type { RecordField } from '../../sync/entities/notebook';
import type { CompanionCard, ItemDraft, ItemSummary } from '../card-schemas';
import { createItemCard, createItemSummary, createNoticeCard } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { ItemFilter, LabeledPeriod } from '../intents/intent';
import { listItems, searchItems, type ItemPage } from '../item-repository';
import type { AnswerContext } from './answer-context';
import { listSearchStems } from './match-items';

function createListCards(title: string, page: ItemPage): CompanionCard[] {
  return page.totalCount > 0 ? [{ id: createId(), kind: 'itemList', title, ...page }] : [];
}

function describeList(
  { state, period, type, priority, tag }: ItemFilter,
  count: number,
): { title: string; text: string } {
  const priorityPrefix = priority ? `${priority === 'none' ? 'no' : priority}-priority ` : '';
  const noun = priorityPrefix + (type === 'todo' ? 'to-do' : (type ?? 'thing'));
  const subject =
    (count === 0 ? `no ${noun}s` : formatCount(count, noun)).replace('no things', 'nothing') +
    (tag ? ` tagged #${tag}` : '');
  const when = period ? ` ${period.label}` : '';
  if (state === 'done')
    return { title: `Finished${when}`, text: `You finished ${subject}${when}.` };
  if (state === 'letGo')
    return { title: `Let go${when}`, text: `You let go of ${subject}${when}.` };
  if (state === 'overdue') return { title: 'Overdue', text: `You have ${subject} overdue.` };
  if (period) return { title: `Due${when}`, text: `You have ${subject} due${when}.` };
  return type
    ? { title: capitalizeTitle(`${noun}s`), text: `You have ${subject}.` }
    : { title: 'Open', text: `You have ${subject} open.` };
}

/** Returns the routines that are scheduled on `date` and neither done nor skipped yet. */
async function listDueRoutines(
  { executor, ownerId, timeZone }: AnswerContext,
  date: CalendarDate,
): Promise<ItemSummary[]> {
  const logs = await listRoutineLogs(executor, ownerId, { from: date, to: date });
  const settledIds = new Set(
    logs.filter(({ done, skipped }) => done || skipped).map(({ itemId }) => itemId),
  );
  return (await listRoutines(executor, ownerId))
    .filter(
      (routine) =>
        routine.status === 'open' &&
        !settledIds.has(routine.id) &&
        isRoutineScheduled(routine, date),
    )
    .map((routine) => ({
      ...createItemSummary(routine, timeZone),
      dueDate: date,
      dueTime: getRuleOnDate(routine, date)?.time ?? null,
    }));
}

/** One day's agenda includes its routines, and today's also what is overdue, as All Today does. */
async function answerAgenda(
  context: AnswerContext,
  filter: ItemFilter,
  date: CalendarDate,
): Promise<CompanionReply> {
  const emptyPage: ItemPage = { items: [], totalCount: 0 };
  const page = filter.type === 'routine' ? emptyPage : await listItems(context, filter);
  const routines = await listDueRoutines(context, date);
  const items = [...page.items, ...routines].sort((left, right) =>
    (left.dueTime ?? '').localeCompare(right.dueTime ?? ''),
  );
  const totalCount = page.totalCount + routines.length;
  const overdue =
    date === context.today && !filter.type
      ? await listItems(context, { state: 'overdue' })
      : emptyPage;
  const { title, text } = describeList(filter, totalCount);
  return {
    text:
      overdue.totalCount > 0 ? text.replace(/\.$/, `, and ${overdue.totalCount} overdue.`) : text,
    cards: [
      ...createListCards(title, { items, totalCount }),
      ...createListCards('Overdue', overdue),
    ],
  };
}

export async function answerList(
  context: AnswerContext,
  filter: ItemFilter,
): Promise<CompanionReply> {
  const { state, period, type, priority, tag } = filter;
  const isAgenda = state === 'open' && (!type || type === 'routine') && !priority && !tag;
  if (isAgenda && period && period.from === period.to)
    return answerAgenda(context, filter, period.from);

  // Memos and routines have no due date, and nothing that is due from today on is overdue.
  const ignoresPeriod =
    type === 'memo' ||
    type === 'routine' ||
    (state === 'overdue' && period && period.to >= context.today);
  const effectiveFilter = ignoresPeriod ? { ...filter, period: undefined } : filter;
  const page = await listItems(context, effectiveFilter);
  const { title, text } = describeList(effectiveFilter, page.totalCount);
  return { text, cards: createListCards(title, page) };
}

export async function answerSearch(
  context: AnswerContext,
  query: string,
  fallbackItem?: ItemDraft,
): Promise<CompanionReply> {
  const stems = listSearchStems(query);
  const page = stems.length > 0 ? await searchItems(context, stems) : undefined;
  if (page && page.totalCount > 0) {
    return {
      text: `I found ${formatCount(page.totalCount, 'match', 'matches')}.`,
      cards: createListCards(`Matches for “${query}”`, page),
    };
  }
  const text = `I couldn’t find “${query}” in your items.`;
  if (!fallbackItem) return { text, cards: [] };
  return {
    text: `${text} I can add it as a to-do instead.`,
    cards: [createItemCard(fallbackItem)],
  };
}

export async function answerRecordTotal(
  { executor, ownerId, locale }: AnswerContext,
  fields: RecordField[],
  period: LabeledPeriod,
): Promise<CompanionReply> {
  const records = await listRecords(executor, ownerId, period);
  const sentences = fields.map(
    (field) =>
      `${field.name} adds up to ${formatRecordValue(field, sumFieldValues(records, field.id), locale)} ${period.label}.`,
  );
  return { text: sentences.join(' '), cards: [] };
}

export async function answerRetrospective(
  context: AnswerContext,
  { from, to }: Period,
): Promise<CompanionReply> {
  const { executor, ownerId, timeZone, locale } = context;
  const period = { from, to };
  const periodError = getRetrospectivePeriodError(period);
  if (periodError)
    return { text: '', cards: [createNoticeCard('Pick another period', periodError)] };
  return {
    text: writeOpening(await loadReport(executor, { ownerId, period, timeZone }, locale)),
    cards: [{ id: createId(), kind: 'retrospective', from, to }],
  };
}
