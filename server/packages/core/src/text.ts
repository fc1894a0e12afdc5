import { MAX_TITLE_LENGTH } from './limits';

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Folds case, accents and Unicode form. Hangul and kana are recomposed, so syllables stay whole. */
export function normalizeSearchText(text: string): string {
  // Uppercasing first folds "ß" to "ss"; a final sigma would otherwise depend on its position.
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replaceAll('ς', 'σ')
    .normalize('NFC');
}

/** Shortens `text` to `maxLength` UTF-16 units with an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number = MAX_TITLE_LENGTH): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns the text of a board element's `content`, with one line per table row. */
export function getElementText(content: { text?: string; rows?: string[][] }): string {
  const rowLines = (content.rows ?? []).map((cells) => cells.join('\t'));
  return [content.text ?? '', ...rowLines].join('\n').trim();
}

/** Returns "1 page" or "3 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
