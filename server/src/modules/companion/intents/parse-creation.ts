import { createDocument, MAX_TITLE_LENGTH, parseItemPhrase, truncateText } from '@dayleaf/core';
import { capitalizeTitle, parseLeadIn, removeQuotationMarks } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../card-schemas';
import { createItemDraft } from '../cards';
import type { IntentContext } from './intent';

const MAX_MEMO_TITLE_LENGTH = 80;

/** Returns a memo that holds all of `text`, titled by its first line or sentence. */
export function createMemoDraft(text: string): ItemDraft {
  const [opening = ''] = text.split(/\n|(?<=\w{3}[.!?]) /, 1);
  const title = truncateText(opening.trim(), MAX_MEMO_TITLE_LENGTH);
  const isWholeLine = title === text.split('\n', 1)[0]?.trim();
  const bodyText = isWholeLine ? text.slice(opening.length).trim() : text;
  return createItemDraft({
    type: 'memo',
    title: capitalizeTitle(title),
    body: bodyText ? createDocument(bodyText) : null,
  });
}

/** Returns undefined when `text` has no subject, as in "tomorrow". A title that is too long is kept whole in the body. */
export function parseItemDraft(text: string, context: IntentContext): ItemDraft | undefined {
  const { titleWithDateText, hasUnsupportedRecurrence, ...phrase } = parseItemPhrase(text, context);
  const isAlarm = phrase.type === 'reminder' && phrase.dueTime !== null;
  const title = removeQuotationMarks(phrase.title) || (isAlarm ? 'Alarm' : '');
  if (!/[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(title)) return undefined;
  return createItemDraft({
    ...phrase,
    title,
    body: title.length > MAX_TITLE_LENGTH ? createDocument(title) : null,
    hasAlarm: phrase.type === 'reminder' || parseLeadIn(text).type === 'reminder',
    // A reminder is of no use without a date to ring on.
    hasUnresolvedDate: phrase.hasUnresolvedDate || (phrase.type === 'reminder' && !phrase.dueDate),
  });
}
