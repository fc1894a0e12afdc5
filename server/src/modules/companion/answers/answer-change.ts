import type { CompanionCard, ItemSummary } from '../card-schemas';
import { createItemCard, createListCards } from '../cards';
import type { CompanionReply } from '../engines/engine';
import type { ChangeIntent, ItemFilter, RequestedChange } from '../intents/intent';
import { splitWords } from '../intents/word-stems';
import { listItems } from '../item-repository';
import type { AnswerContext } from './answer-context';
import { answerPronounChange } from './answer-pronoun-change';
import {
  ANY_ITEM,
  canTakeChange,
  createChangeCards,
  ELIGIBILITY_BY_ACTION,
  explainIneligibility,
  proposeChange,
} from './change-proposals';
import { matchItems, matchMistypedItems } from './match-items';
import { parsePronoun } from './pronouns';

const MAX_NAME_COUNT = 5;
const REMOVAL_VERB = /^(?:cancel|drop|scrap|remove|trash|erase|discard|get rid)\b/i;
const NAME_SEPARATOR = /,? and |, /i;

async function answerBulkChange(
  context: AnswerContext,
  filter: ItemFilter,
  change: RequestedChange,
): Promise<CompanionReply> {
  const { state, ...restrictions } = filter;
  if (state === 'open' && !Object.values(restrictions).some(Boolean)) {
    const text =
      'That would change everything you have open. Tell me which, like “everything overdue” or “everything due today”.';
    return { text, cards: [] };
  }
  const { items, totalCount } = await listItems(context, filter);
  const cards = createChangeCards(
    context,
    items.filter((item) => canTakeChange(item, change)),
    change,
  );
  if (cards.length === 0)
    return { text: 'Nothing matches that, so there is nothing to change.', cards };
  return {
    text: totalCount > items.length ? `${totalCount} items match, so ask again for the rest.` : '',
    cards,
  };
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

/** "Cancel the trial" repeats the to-do "Cancel the trial", and does not ask to let go of it. */
function isRestatement({ change, fallbackItem }: ChangeIntent, { title }: ItemSummary): boolean {
  const isRemoval = change.action === 'letGo' || change.action === 'delete';
  return (
    isRemoval &&
    fallbackItem !== undefined &&
    REMOVAL_VERB.test(title) &&
    splitWords(title)[0] === splitWords(fallbackItem.title)[0]
  );
}

/** `earlierCards` answer the previous request of the same message, if there is one. */
export async function answerChange(
  context: AnswerContext,
  intent: ChangeIntent,
  earlierCards?: CompanionCard[],
): Promise<CompanionReply> {
  const { target, change, fallbackItem } = intent;
  if (typeof target !== 'string') return answerBulkChange(context, target, change);
  const pronoun = parsePronoun(target);
  if (pronoun !== undefined) return answerPronounChange(context, pronoun, change, earlierCards);

  const eligibility = ELIGIBILITY_BY_ACTION[change.action];
  const items = await matchItems(context, target, eligibility, fallbackItem !== undefined);
  const restatedItem = items.find((item) => isRestatement(intent, item));
  if (restatedItem) {
    return {
      text: `“${restatedItem.title}” is already on your list. You can tell me to mark it done or to let it go.`,
      cards: createListCards('On your list', { items: [restatedItem], totalCount: 1 }),
    };
  }
  if (items.length > 0) return proposeChange(context, items, change, target);
  if (fallbackItem) return { text: '', cards: [createItemCard(fallbackItem)] };

  const names = target.split(NAME_SEPARATOR);
  if (names.length > 1 && names.length <= MAX_NAME_COUNT)
    return answerEachName(context, names, change);
  const [ineligibleItem] = await matchItems(context, target, ANY_ITEM, true);
  if (ineligibleItem) return { text: explainIneligibility(ineligibleItem), cards: [] };
  const similarItems = await matchMistypedItems(context, target, eligibility);
  if (similarItems.length > 0) return proposeChange(context, similarItems, change, target);
  return { text: `I couldn't find “${target}”. Try a word or two from its title.`, cards: [] };
}
