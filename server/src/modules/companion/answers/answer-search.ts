import { formatCount } from '@dayleaf/core';
import { formatDay } from '../../retrospectives/markdown';
import type { ItemDraft, ItemSummary } from '../card-schemas';
import { createItemCard, createListCards } from '../cards';
import type { CompanionReply } from '../engines/engine';
import { searchItems, type ItemPage } from '../item-repository';
import type { AnswerContext } from './answer-context';
import { listSearchStems } from './match-items';

/** Answers "when is the dentist?" and "did I call the landlord?" in words. */
function describeItem(
  { title, type, status, dueDate }: ItemSummary,
  { today, locale }: AnswerContext,
): string {
  if (status === 'done') return `“${title}” is done.`;
  if (status === 'letGo') return `You let go of “${title}”.`;
  if (status === 'archived' || !dueDate || type === 'routine') return `I found “${title}”.`;
  const day = dueDate === today ? 'today' : `on ${formatDay(dueDate, locale)}`;
  return type === 'event'
    ? `“${title}” is on your timeline ${day}.`
    : `“${title}” is open, and due ${day}.`;
}

function describeMatches({ items: [item], totalCount }: ItemPage, context: AnswerContext): string {
  return item && totalCount === 1
    ? describeItem(item, context)
    : `I found ${formatCount(totalCount, 'match', 'matches')}.`;
}

export async function answerSearch(
  context: AnswerContext,
  query: string,
  fallbackItem?: ItemDraft,
): Promise<CompanionReply> {
  const notFoundText = `I couldn't find “${query}” in your items.`;
  const stems = listSearchStems(query);
  if (stems.length === 0) return { text: notFoundText, cards: [] };

  const page = await searchItems(context, stems);
  if (page.totalCount > 0)
    return {
      text: describeMatches(page, context),
      cards: createListCards(`Matches for “${query}”`, page),
    };
  if (fallbackItem)
    return {
      text: `${notFoundText} I can add it as a to-do instead.`,
      cards: [createItemCard(fallbackItem)],
    };

  // The last word often only says what kind of thing it is: "the kimchi recipe".
  const cards =
    stems.length > 1
      ? createListCards('Close matches', await searchItems(context, stems.slice(0, -1)))
      : [];
  return {
    text: cards.length > 0 ? `${notFoundText} This is the closest I have.` : notFoundText,
    cards,
  };
}
