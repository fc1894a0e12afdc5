import { createId } from '@dayleaf/core';
import { itemStatusSchema, itemTypeSchema } from '../../sync/entities/item';
import type { CompanionCard, ItemSummary, ProposedChange } from '../card-schemas';
import { createItemCard } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { ChangeIntent, ItemFilter, RequestedChange } from '../intents/intent';
import { listItems, type ItemEligibility } from '../item-repository';
import type { AnswerContext } from './answer-context';
import { matchItems } from './match-items';
import { resolveChange } from './resolve-change';

const MAX_OPTION_COUNT = 8;
const MAX_NAME_COUNT = 5;
const NAME_SEPARATOR = /,? and |, /i;

const ANY_ITEM: ItemEligibility = {
  types: itemTypeSchema.options,
  statuses: itemStatusSchema.options,
};
const DATED_ITEM: ItemEligibility = { types: ['todo', 'reminder', 'event'], statuses: ['open'] };

const ELIGIBILITY_BY_ACTION: Record<RequestedChange['action'], ItemEligibility> = {
  complete: { types: ['todo', 'reminder', 'routine'], statuses: ['open'] },
  letGo: { types: ['todo', 'reminder', 'routine', 'event'], statuses: ['open'] },
  reopen: { types: ['todo', 'reminder'], statuses: ['done', 'letGo'] },
  reschedule: DATED_ITEM,
  shift: DATED_ITEM,
  unschedule: DATED_ITEM,
  reprioritize: { ...ANY_ITEM, statuses: ['open'] },
  rename: ANY_ITEM,
  delete: ANY_ITEM,
};

function createChangeCard(proposal: ProposedChange): CompanionCard {
  return { id: createId(), kind: 'changeItem', ...proposal };
}

async function answerBulkChange(
  context: AnswerContext,
  filter: ItemFilter,
  change: RequestedChange,
): Promise<CompanionReply> {
  const { types, statuses } = ELIGIBILITY_BY_ACTION[change.action];
  const { items, totalCount } = await listItems(context, filter);
  const cards = items
    .filter(({ type, status }) => types.includes(type) && statuses.includes(status))
    .map((item) => createChangeCard({ item, change: resolveChange(item, change, context) }));
  if (cards.length === 0)
    return { text: 'Nothing matches that, so there is nothing to change.', cards };
  return {
    text: totalCount > items.length ? `${totalCount} items match, so ask again for the rest.` : '',
    cards,
  };
}

/** Says why `item`, which has the right name, cannot take the change. */
function explainIneligibility({ title, type, status }: ItemSummary): string {
  if (status === 'done') return `“${title}” is already done.`;
  if (status === 'letGo') return `You already let go of “${title}”.`;
  if (status === 'archived') return `“${title}” is archived.`;
  if (type === 'routine')
    return `“${title}” is a routine. Open it to change its schedule, or ask me to skip a day.`;
  if (type === 'memo' || type === 'event')
    return `That doesn’t apply to “${title}”, which isn’t a to-do.`;
  return `“${title}” is still open.`;
}

/** "Delete the milk and the passport" names two items, unless one title has all of those words. */
async function answerEachName(
  context: AnswerContext,
  names: string[],
  change: RequestedChange,
): Promise<CompanionReply> {
  const replies: CompanionReply[] = [];
  for (const target of names)
    replies.push(await answerChange(context, { kind: 'change', target, change }));
  return {
    text: replies.flatMap(({ text }) => text || []).join(' '),
    cards: replies.flatMap(({ cards }) => cards),
  };
}

export async function answerChange(
  context: AnswerContext,
  { target, change, fallbackItem }: ChangeIntent,
): Promise<CompanionReply> {
  if (typeof target !== 'string') return answerBulkChange(context, target, change);

  const items = await matchItems(
    context,
    target,
    ELIGIBILITY_BY_ACTION[change.action],
    fallbackItem !== undefined,
  );
  const options = items
    .slice(0, MAX_OPTION_COUNT)
    .map((item) => ({ item, change: resolveChange(item, change, context) }));
  if (options.length === 1) return { text: '', cards: options.map(createChangeCard) };
  if (options.length > 1) {
    const hint =
      items.length > options.length ? ' If it isn’t here, give me more of its title.' : '';
    return {
      text: `More than one item matches “${target}”. Which do you mean?${hint}`,
      cards: [{ id: createId(), kind: 'chooseItem', options }],
    };
  }

  if (fallbackItem) return { text: '', cards: [createItemCard(fallbackItem)] };
  const names = target.split(NAME_SEPARATOR);
  if (names.length > 1 && names.length <= MAX_NAME_COUNT)
    return answerEachName(context, names, change);

  const [namesake] = await matchItems(context, target, ANY_ITEM, true);
  const text = namesake
    ? explainIneligibility(namesake)
    : `I couldn’t find “${target}”. Try a word or two from its title.`;
  return { text, cards: [] };
}
