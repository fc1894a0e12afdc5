import { createId, getDueDate, getDueTime, truncateText, type DueFields } from '@dayleaf/core';
import type { CompanionCard, ItemDraft, ItemSummary } from './card-schemas';

const DEFAULT_ALARM_TIME = '09:00';

export function createNoticeCard(title: string, message: string): CompanionCard {
  return { id: createId(), kind: 'notice', title, message };
}

/** Returns no card for an empty list. */
export function createListCards(
  title: string,
  page: { items: ItemSummary[]; totalCount: number },
): CompanionCard[] {
  return page.totalCount > 0 ? [{ id: createId(), kind: 'itemList', title, ...page }] : [];
}

/** A reminder needs a time at which to ring. */
export function createItemCard(item: ItemDraft): CompanionCard {
  const dueTime = item.dueTime ?? (item.hasAlarm ? DEFAULT_ALARM_TIME : null);
  const routineRule = item.routineRule && { ...item.routineRule, time: dueTime };
  return { id: createId(), kind: 'createItem', item: { ...item, dueTime, routineRule } };
}

export function createItemDraft(
  fields: Pick<ItemDraft, 'type' | 'title'> & Partial<ItemDraft>,
): ItemDraft {
  return {
    body: null,
    priority: 'none',
    tags: [],
    routineRule: null,
    dueDate: null,
    dueTime: null,
    hasUnresolvedDate: false,
    hasAlarm: fields.type === 'reminder',
    ...fields,
    title: truncateText(fields.title),
  };
}

export function createItemSummary(
  item: Omit<ItemSummary, 'dueDate' | 'dueTime'> & DueFields,
  timeZone: string,
): ItemSummary {
  const { id, type, title, status, priority } = item;
  return {
    id,
    type,
    title,
    status,
    priority,
    dueDate: getDueDate(item, timeZone),
    dueTime: getDueTime(item, timeZone),
  };
}
