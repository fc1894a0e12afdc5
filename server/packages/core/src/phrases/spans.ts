/** A range of a text in UTF-16 units; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** Stands for text that is already accounted for. It is a Unicode noncharacter, so no keyboard types it. */
export const MASK_CHARACTER = '\uffff';

const MASKED_RUN = new RegExp(`${MASK_CHARACTER}[${MASK_CHARACTER} ,]*`, 'g');
const BRACKETED_MASK = new RegExp(`[([] ?${MASK_CHARACTER}[)\\]]`, 'g');
const MASK_BEFORE_PUNCTUATION = new RegExp(`,? ?${MASK_CHARACTER}(?=[.;:!?)])`, 'g');

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Overwrites `spans` and keeps the length of `text`, so that later matches index the original. */
export function maskSpans(text: string, spans: Span[]): string {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill(MASK_CHARACTER, start, end);
  return characters.join('');
}

/** Removes `spans`, and the brackets and separators that they leave stranded. */
export function removeSpans(text: string, spans: Span[]): string {
  return maskSpans(text, spans)
    .replace(MASKED_RUN, MASK_CHARACTER)
    .replace(BRACKETED_MASK, MASK_CHARACTER)
    .replace(MASK_BEFORE_PUNCTUATION, '')
    .replaceAll(MASK_CHARACTER, ' ')
    .replace(/ +/g, ' ')
    .replace(/^(?:[ ,;:–—]|[-.] ){1,6}|[ ,;:–—-]{1,6}$/g, '');
}
