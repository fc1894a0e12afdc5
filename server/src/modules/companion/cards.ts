import { createId, truncateText } from '@dayleaf/core';
import type { CompanionCard, ItemDraft } from './card-schemas';

export function createNoticeCard(title: string, message: string): CompanionCard {
  return { id: createId(), kind: 'notice', title, message };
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
