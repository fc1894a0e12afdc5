import { formatCount, getRuleOnDate, isRoutineScheduled, type CalendarDate } from '@dayleaf/core';
import { capitalizeTitle } from '@dayleaf/core/phrases';
import { listRoutineLogs, listRoutines } from '../../retrospectives/repository';
import type { ItemSummary } from '../card-schemas';
import { createItemSummary, createListCards } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { ItemFilter } from '../intents/intent';
import { listItems, type ItemPage } from '../item-repository';
import type { AnswerContext } from './answer-context';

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
