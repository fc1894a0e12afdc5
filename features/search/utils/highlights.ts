import { normalizeSearchText, truncateText } from '@dayleaf/core';

const SNIPPET_LENGTH = 160;
const SNIPPET_LEAD_LENGTH = 28;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Maps an index in the normalized form of `text` back to `text`, whose length can differ ("ß",
 * combining accents). Returns the length of the longest prefix that normalizes to at most `normalizedIndex` units.
 */
function findSourceIndex(text: string, normalizedText: string, normalizedIndex: number): number {
  if (text.length === normalizedText.length) return normalizedIndex;
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length <= normalizedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Splits `text` into the parts that match one of the normalized `terms` and those between them. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const normalizedText = normalizeSearchText(text);
  const matchFlags = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    for (; index !== -1; index = normalizedText.indexOf(term, index + 1))
      matchFlags.fill(true, index, index + term.length);
  }

  const segments: TextSegment[] = [];
  let startIndex = 0;
  matchFlags.forEach((isMatch, index) => {
    if (isMatch === matchFlags[index + 1]) return;
    const endIndex = findSourceIndex(text, normalizedText, index + 1);
    segments.push({ text: text.slice(startIndex, endIndex), isMatch });
    startIndex = endIndex;
  });
  return segments;
}

/** Returns one line of `text` that starts shortly before its first match, or at its start without one. */
export function createSnippet(text: string, terms: string[]): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const normalizedLine = normalizeSearchText(line);
  const matchIndexes = terms
    .map((term) => normalizedLine.indexOf(term))
    .filter((index) => index !== -1);
  const matchIndex =
    matchIndexes.length > 0 ? findSourceIndex(line, normalizedLine, Math.min(...matchIndexes)) : 0;
  if (matchIndex <= SNIPPET_LEAD_LENGTH) return truncateText(line, SNIPPET_LENGTH);

  // The lead drops a partial first word, or else half of a surrogate pair.
  const lead = line
    .slice(matchIndex - SNIPPET_LEAD_LENGTH, matchIndex)
    .replace(/^(\S* |[\udc00-\udfff])/, '');
  return truncateText(`…${lead}${line.slice(matchIndex)}`, SNIPPET_LENGTH);
}
