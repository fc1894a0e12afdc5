import type { CompanionCard, ItemDraft } from '../card-schemas';
import { createItemCard } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { RequestedChange } from '../intents/intent';
import { findItemsById } from '../item-repository';
import { listLatestCards } from '../repository';
import type { AnswerContext } from './answer-context';
import {
  ANY_ITEM,
  canTakeChange,
  createChangeCards,
  explainIneligibility,
  proposeChange,
} from './change-proposals';
import type { Pronoun } from './pronouns';
import { reviseDraft } from './resolve-change';

function listCardItemIds(card: CompanionCard): string[] {
  if (card.kind === 'changeItem') return [card.item.id];
  if (card.kind === 'chooseItem') return card.options.map(({ item }) => item.id);
  if (card.kind === 'itemList') return card.items.map(({ id }) => id);
  return card.kind === 'createItem' ? [card.id] : [];
}

/** An item that was proposed and not yet accepted is proposed again with the change. */
function answerDraftChange(
  context: AnswerContext,
  drafts: ItemDraft[],
  change: RequestedChange,
): CompanionReply {
  const cards = drafts
    .flatMap((draft) => reviseDraft(draft, change, context) ?? [])
    .map(createItemCard);
  const text =
    cards.length > 0
      ? 'Here it is with that change. Accept this in place of the earlier card.'
      : "That hasn't been added yet. Accept or discard its card first.";
  return { text, cards };
}

/** A pronoun refers to `earlierCards` of the same message, or else to the cards of the previous answer. */
export async function answerPronounChange(
  context: AnswerContext,
  pronoun: Pronoun,
  change: RequestedChange,
  earlierCards: CompanionCard[] | undefined,
): Promise<CompanionReply> {
  const cards = earlierCards ?? (await listLatestCards(context.executor, context.ownerId));
  const mentionedIds = cards.flatMap(listCardItemIds);
  const itemIds = mentionedIds.filter(
    (id) => typeof pronoun !== 'number' || id === mentionedIds.at(pronoun),
  );
  const { items } = await findItemsById(context, itemIds, ANY_ITEM);

  // A routine on tomorrow's agenda stands for tomorrow, so it must not be completed or skipped today.
  const listedItems = cards.flatMap((card) => (card.kind === 'itemList' ? card.items : []));
  const otherDayIds = listedItems
    .filter(
      ({ type, dueDate }) =>
        type === 'routine' && dueDate !== null && 'date' in change && dueDate !== change.date,
    )
    .map(({ id }) => id);
  const eligibleItems = items.filter(
    (item) => canTakeChange(item, change) && !otherDayIds.includes(item.id),
  );
  if (eligibleItems.length > 0) {
    return pronoun === 'all'
      ? { text: '', cards: createChangeCards(context, eligibleItems, change) }
      : proposeChange(context, eligibleItems, change, 'it');
  }
  if (items[0]) return { text: explainIneligibility(items[0]), cards: [] };

  const drafts = cards.flatMap((card) =>
    card.kind === 'createItem' && itemIds.includes(card.id) ? card.item : [],
  );
  return drafts.length === 1 || (drafts.length > 1 && pronoun === 'all')
    ? answerDraftChange(context, drafts, change)
    : {
        text: "I'm not sure which item you mean. Give me a word or two from its title.",
        cards: [],
      };
}
