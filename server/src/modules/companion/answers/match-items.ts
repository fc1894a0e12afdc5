import { findDue, removeSpans, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { ItemSummary } from '../card-schemas';
import { findTypeWording } from '../intents/parse-item-filter';
import { findTypo } from '../intents/typos';
import { getWordStem, listWordStems, splitWords } from '../intents/word-stems';
import { findItemsByTitle, type ItemEligibility } from '../item-repository';
import { narrowCandidates } from '../narrow-candidates';
import type { AnswerContext } from './answer-context';

const MAX_STEM_COUNT = 12;
// Shorter words are one edit away from too many others.
const MIN_MISTYPED_LENGTH = 6;
const MISTYPED_PREFIX_LENGTH = 2;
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

  return narrowCandidates(candidates, [
    ...readings.map(createWholeWordTest),
    ({ dueDate }) => due.date !== null && dueDate === due.date,
    ({ type }) => type === findTypeWording(name),
    ({ status }) => status === 'open',
    ({ title }) => readings.slice(-2).some((stems) => stems.join() === listNameStems(title).join()),
  ]);
}

/** Returns the items whose titles have the words of `name`, allowing one typo after the second letter of each. */
export async function matchMistypedItems(
  context: AnswerContext,
  name: string,
  eligibility: ItemEligibility,
): Promise<ItemSummary[]> {
  const stems = listSearchStems(name);
  const words = splitWords(name).filter((word) => stems.includes(getWordStem(word)));
  if (words.length === 0) return [];
  const prefixes = stems.map((stem) => [...stem].slice(0, MISTYPED_PREFIX_LENGTH).join(''));
  const { items } = await findItemsByTitle(context, prefixes, eligibility);
  const isSimilar = (word: string, titleWord: string): boolean =>
    getWordStem(word) === getWordStem(titleWord) ||
    (word.length >= MIN_MISTYPED_LENGTH && findTypo(word, titleWord) !== undefined);
  return items.filter(({ title }) =>
    words.every((word) => splitWords(title).some((titleWord) => isSimilar(word, titleWord))),
  );
}
