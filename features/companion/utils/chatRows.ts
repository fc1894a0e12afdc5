import { getCalendarDate, type CalendarDate } from '@dayleaf/core';
import type { ChatRequest } from '@/repositories/companion';
import { listUnresolvedCards } from '@/services/companion/proposals';
import type { CompanionCard } from '@/shared/api/generated';

const MIN_ACCEPT_ALL_COUNT = 3;

/** Each card is a row of its own, so that a reply with a hundred of them is virtualised too. */
export type ChatRow = { key: string; request: ChatRequest } & (
  | { kind: 'message'; headingDate: CalendarDate | null }
  | { kind: 'reply' | 'acceptAll' }
  | { kind: 'card'; card: CompanionCard }
);

export function listReplyRows(request: ChatRequest): ChatRow[] {
  const { id, state, replyText, resultCards } = request;
  const rows: ChatRow[] = resultCards.map((card) => ({
    kind: 'card',
    key: card.id,
    request,
    card,
  }));
  if (state !== 'done' || replyText !== '')
    rows.unshift({ kind: 'reply', key: `${id}:reply`, request });
  if (listUnresolvedCards(request).length >= MIN_ACCEPT_ALL_COUNT)
    rows.push({ kind: 'acceptAll', key: `${id}:acceptAll`, request });
  return rows;
}

/** Takes `requests` newest first, and returns their rows oldest first. */
export function listChatRows(requests: ChatRequest[], timeZone: string): ChatRow[] {
  const rows: ChatRow[] = [];
  let previousDate: CalendarDate | undefined;
  for (const request of [...requests].reverse()) {
    const date = getCalendarDate(request.createdAt, timeZone);
    const headingDate = date === previousDate ? null : date;
    rows.push(
      { kind: 'message', key: request.id, request, headingDate },
      ...listReplyRows(request),
    );
    previousDate = date;
  }
  return rows;
}
