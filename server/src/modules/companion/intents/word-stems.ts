import { normalizeSearchText } from '@dayleaf/core';

const BASE_FORMS_BY_PAST_TENSE = new Map(
  Object.entries({
    ate: 'eat',
    bought: 'buy',
    brought: 'bring',
    did: 'do',
    drank: 'drink',
    drove: 'drive',
    fed: 'feed',
    flew: 'fly',
    found: 'find',
    gave: 'give',
    got: 'get',
    had: 'have',
    made: 'make',
    met: 'meet',
    paid: 'pay',
    ran: 'run',
    rang: 'ring',
    rode: 'ride',
    saw: 'see',
    sent: 'send',
    slept: 'sleep',
    sold: 'sell',
    spent: 'spend',
    spoke: 'speak',
    swam: 'swim',
    told: 'tell',
    took: 'take',
    went: 'go',
    wrote: 'write',
  }),
);

export function splitWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/['’]s\b/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

export function isIrregularPastTense(word: string): boolean {
  return BASE_FORMS_BY_PAST_TENSE.has(word);
}

export function isPastTense(word: string): boolean {
  return isIrregularPastTense(word) || /^(?!shred|embed)[a-z]{2,}[^e]ed$/.test(word);
}

/** Reduces "ran", "runs" and "running" to "run". The stem of a regular word is a prefix of it. */
export function getWordStem(word: string): string {
  return (BASE_FORMS_BY_PAST_TENSE.get(word) ?? word)
    .replace(/(?<=[a-z]{3})(?:ings?|ions?|ie[sd]|e[sd]|(?<!s)s|e|y)$/, '')
    .replace(/(?<=[a-z]{2})([bdgmnpt])\1$/, '$1')
    .replace(/(?<=[a-z]{3}el)l$/, '');
}

export function listWordStems(text: string): string[] {
  return splitWords(text).map(getWordStem);
}
