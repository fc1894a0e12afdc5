import { findDue, removeSpans, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { CompanionCard, ItemSummary } from '../card-schemas';
import { findTypeWording } from '../intents/parse-item-filter';
import { getWordStem, listWordStems, splitWords } from '../intents/word-stems';
import { findItemsById, findItemsByTitle, type ItemEligibility } from '../item-repository';
import { listLatestCards } from '../repository';
import type { AnswerContext } from './answer-context';

const MAX_STEM_COUNT = 12;
const PRONOUN = /^(?:it|that|this)(?: one)?$/i;
const GRAMMAR_WORDS = new Set(
  splitWords('a an the my our that this to of for about with on in at and do did any all'),
);
// People add these to a name, whether or not the title has them: "the dentist appointment".
const DESCRIPTIVE_STEMS = new Set(
  listWordStems(
    'todo task item reminder memo note event routine habit appointment appt meeting thing one titled named',
  ),
);

function listNameStems(name: string): string[] {
  const words = splitWords(name);
  const contentWords = words.filter((word) => !GRAMMAR_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).slice(0, MAX_STEM_COUNT).map(getWordStem);
}

function omitDescriptiveStems(stems: string[]): string[] {
  return stems.filter((stem) => !DESCRIPTIVE_STEMS.has(stem));
}

export function listSearchStems(query: string): string[] {
  const stems = listNameStems(query);
  const subjectStems = omitDescriptiveStems(stems);
  return subjectStems.length > 0 ? subjectStems : stems;
}

function listCardItemIds(card: CompanionCard): string[] {
  if (card.kind === 'changeItem') return [card.item.id];
  if (card.kind === 'chooseItem') return card.options.map(({ item }) => item.id);
  return card.kind === 'itemList' ? card.items.map(({ id }) => id) : [card.id];
}

/** Applies each preference in turn, unless it would leave no item. */
function narrowItems(
  items: ItemSummary[],
  preferences: ((item: ItemSummary) => boolean)[],
): ItemSummary[] {
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    items,
  );
}

/**
 * Returns the items that `name` may mean, trying its words from the most exact reading to the
 * loosest. With `isStrict`, only whole words match and the verb has to match too.
 */
export async function matchItems(
  context: AnswerContext,
  name: string,
  eligibility: ItemEligibility,
  isStrict: boolean,
): Promise<ItemSummary[]> {
  if (PRONOUN.test(name)) {
    const cards = await listLatestCards(context.executor, context.ownerId);
    return (await findItemsById(context, cards.flatMap(listCardItemIds), eligibility)).items;
  }

  const text = name.replace(/'s\b/g, '');
  const due = findDue(text, context);
  const undatedName = removeSpans(text, due.spans);
  const nouns = splitWords(undatedName).filter(
    (word) => !startsWithTaskVerb(word) && !/ing$/.test(word),
  );
  const readings = [
    listNameStems(name),
    listSearchStems(undatedName),
    isStrict
      ? []
      : omitDescriptiveStems(nouns.filter((word) => !GRAMMAR_WORDS.has(word)).map(getWordStem)),
  ];

  for (const [index, stems] of readings.entries()) {
    if (stems.length === 0 || stems.length === readings[index - 1]?.length) continue;
    const hasWholeWords = ({ title }: ItemSummary): boolean =>
      stems.every((stem) => listWordStems(title).includes(stem));
    const { items } = await findItemsByTitle(context, stems, eligibility);
    const candidates = isStrict ? items.filter(hasWholeWords) : items;
    if (candidates.length === 0) continue;
    return narrowItems(candidates, [
      hasWholeWords,
      ({ dueDate }) => due.date !== null && dueDate === due.date,
      ({ type }) => type === findTypeWording(name),
      ({ status }) => status === 'open',
      ({ title }) => listNameStems(title).length === stems.length,
    ]);
  }
  return [];
}
