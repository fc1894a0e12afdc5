import { createId } from '@dayleaf/core';
import { itemStatusSchema, itemTypeSchema } from '../../sync/entities/item';
import type { CompanionCard, ItemSummary } from '../card-schemas';
import type { CompanionReply } from '../engines/engine';
import type { RequestedChange } from '../intents/intent';
import type { ItemEligibility } from '../item-repository';
import type { AnswerContext } from './answer-context';
import { resolveChange } from './resolve-change';

const MAX_OPTION_COUNT = 8;

export const ANY_ITEM: ItemEligibility = {
  types: itemTypeSchema.options,
  statuses: itemStatusSchema.options,
};
const DATED_ITEM: ItemEligibility = { types: ['todo', 'reminder', 'event'], statuses: ['open'] };

export const ELIGIBILITY_BY_ACTION: Record<RequestedChange['action'], ItemEligibility> = {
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

export function canTakeChange({ type, status }: ItemSummary, change: RequestedChange): boolean {
  const { types, statuses } = ELIGIBILITY_BY_ACTION[change.action];
  return types.includes(type) && statuses.includes(status);
}

export function createChangeCards(
  context: AnswerContext,
  items: ItemSummary[],
  change: RequestedChange,
): CompanionCard[] {
  return items.map((item) => ({
    id: createId(),
    kind: 'changeItem',
    item,
    change: resolveChange(item, change, context),
  }));
}

/** Proposes `change` for the one item that `name` matched, or offers a choice among several. */
export function proposeChange(
  context: AnswerContext,
  items: ItemSummary[],
  change: RequestedChange,
  name: string,
): CompanionReply {
  if (items.length === 1) return { text: '', cards: createChangeCards(context, items, change) };
  const options = items
    .slice(0, MAX_OPTION_COUNT)
    .map((item) => ({ item, change: resolveChange(item, change, context) }));
  const hint = items.length > options.length ? " If it isn't here, give me more of its title." : '';
  return {
    text: `More than one item matches “${name}”. Which do you mean?${hint}`,
    cards: [{ id: createId(), kind: 'chooseItem', options }],
  };
}

/** Says why `item`, which has the right name, cannot take a change. */
export function explainIneligibility({ title, type, status }: ItemSummary): string {
  if (status === 'done') return `“${title}” is already done.`;
  if (status === 'letGo') return `You already let go of “${title}”.`;
  if (status === 'archived') return `“${title}” is archived.`;
  if (type === 'routine')
    return `“${title}” is a routine. Open it to change its schedule, or ask me to skip a day.`;
  if (type === 'memo' || type === 'event')
    return `That doesn't apply to “${title}”, which isn't a to-do.`;
  return `“${title}” is still open.`;
}
