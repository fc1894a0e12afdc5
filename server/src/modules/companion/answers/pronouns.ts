import { parseNumberPhrase } from '@dayleaf/core/phrases';

const SINGULAR = /^(?:it|that|this)(?: one)?$/i;
const PLURAL = /^(?:(?:all|both) (?:of )?)?(?:them|those|these)(?: all| both)?$|^both$/i;
const POSITION = /^the (first|second|third|fourth|fifth|\d+(?:st|nd|rd|th)|last)(?: one| item)?$/i;

/** Which of the items that were last mentioned a pronoun means. A number is an index, and -1 the last. */
export type Pronoun = 'one' | 'all' | number;

export function parsePronoun(name: string): Pronoun | undefined {
  if (SINGULAR.test(name)) return 'one';
  if (PLURAL.test(name)) return 'all';
  const position = POSITION.exec(name)?.[1];
  if (!position) return undefined;
  return /last/i.test(position) ? -1 : parseNumberPhrase(position) - 1;
}
