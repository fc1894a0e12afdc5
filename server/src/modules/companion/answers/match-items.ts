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

/** Returns ever larger sets of the stems in `name`: its nouns, then its subject, then all of it. */
function listReadings(name: string, undatedName: string, isStrict: boolean): string[][] {
  const nouns = splitWords(undatedName).filter(
    (word) => !GRAMMAR_WORDS.has(word) && !startsWithTaskVerb(word) && !word.endsWith('ing'),
  );
  const nounStems = isStrict ? [] : omitDescriptiveStems(nouns.map(getWordStem));
  return [nounStems, listSearchStems(undatedName), listNameStems(name)].filter(
    (stems, index, readings) => stems.length > (readings[index - 1]?.length ?? 0),
  );
}

function createWholeWordTest(stems: string[]): (item: ItemSummary) => boolean {
  return ({ title }) => {
    const titleStems = listWordStems(title);
    return stems.every((stem) => titleStems.includes(stem));
  };
}

/** Returns the items that `name` may mean. With `isStrict`, only whole words match, and the verb has to match too. */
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
  const readings = listReadings(name, removeSpans(text, due.spans), isStrict);

  // The loosest reading matches all that the others do, so they are queried only when it matches too much.
  let candidates: ItemSummary[] = [];
  for (const stems of readings) {
    const { items, totalCount } = await findItemsByTitle(context, stems, eligibility);
    if (totalCount > 0) candidates = isStrict ? items.filter(createWholeWordTest(stems)) : items;
    if (totalCount === items.length) break;
  }

  return narrowItems(candidates, [
    ...readings.map(createWholeWordTest),
    ({ dueDate }) => due.date !== null && dueDate === due.date,
    ({ type }) => type === findTypeWording(name),
    ({ status }) => status === 'open',
    ({ title }) => readings.slice(-2).some((stems) => stems.join() === listNameStems(title).join()),
  ]);
}
