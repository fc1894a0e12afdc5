import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../limits';
import { getMatchSpan, MASK_CHARACTER, type Span } from './spans';
import { endsClause, followsDeterminer, getSurroundings } from './vocabulary/context';
import { createPattern, createWordPattern, findAllMatches } from './vocabulary/pattern';

export type PhrasePriority = 'none' | 'low' | 'medium' | 'high';

const TAG = createPattern`(?<![^ (])#([^ #,.;:!?()${MASK_CHARACTER}]+)`;
const LEVEL = '(?:highest|high|hi|top|urgent|medium|med|mid|normal|lowest|low)';
const COPULA = "(?:(?:it's|it is|this is|is|with|as) )?";
const PRIORITY_LABEL = createWordPattern`${COPULA}(?:an? )?(?:${LEVEL}[- ]pri(?:o|ority)?|pri(?:o|ority)?[:=]? ?(?:${LEVEL}|[1-3]))|asap|as soon as possible|urgently|^urgent(?! care)`;
const PRIORITY_SYMBOL = createPattern`(?<!\S)(?:!(?:${LEVEL}|[1-3])|!!)(?!\S)|!!!(?!\S)`;
// These also occur as ordinary words: "urgent care", "an important letter".
const PRIORITY_WORD = createWordPattern`${COPULA}(?:(?:very|really|super|not) )?(?:urgent|important)|no (?:rush|hurry)|p[1-3]`;

/** Finds each `#tag`. A number after `#`, as in "issue #42", is not a tag. */
export function findTags(text: string): { tags: string[]; spans: Span[] } {
  const matches = findAllMatches(text, TAG)
    .filter(([, tag = '']) => !/^\d+$/.test(tag) && tag.length <= MAX_TAG_LENGTH)
    .slice(0, MAX_TAG_COUNT);
  const tagsByKey = new Map<string, string>();
  for (const [, tag = ''] of matches) {
    if (!tagsByKey.has(tag.toLowerCase())) tagsByKey.set(tag.toLowerCase(), tag);
  }
  return { tags: [...tagsByKey.values()], spans: matches.map(getMatchSpan) };
}

function parsePriority(text: string): PhrasePriority {
  if (/low|3|\bnot?\b/i.test(text)) return 'low';
  return /med|mid|normal|2|^!!$/i.test(text) ? 'medium' : 'high';
}

export function findPriority(text: string): { priority: PhrasePriority; spans: Span[] } {
  const standaloneWords = findAllMatches(text, PRIORITY_WORD).filter((match) => {
    const { start, end } = getMatchSpan(match);
    const surroundings = getSurroundings(text, start, end);
    const isComplement = /\b(?:something|anything|what|what's|most|how) $/i.test(
      surroundings.before,
    );
    return endsClause(surroundings) && !followsDeterminer(surroundings) && !isComplement;
  });
  const matches = [
    ...findAllMatches(text, PRIORITY_LABEL),
    ...findAllMatches(text, PRIORITY_SYMBOL),
    ...standaloneWords,
  ];
  return {
    priority: matches[0] ? parsePriority(matches[0][0]) : 'none',
    spans: matches.map(getMatchSpan),
  };
}
