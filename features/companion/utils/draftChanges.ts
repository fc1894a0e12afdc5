// The rules by which one edit of a proposed item affects its other fields.
import type { CalendarDate } from '@dayleaf/core';
import type { DueSelection } from '@/features/items/utils/dueSelection';
import { createDailyRule } from '@/services/commands/routineRules';
import type { ItemDraft, ItemType } from '@/shared/api/generated';

export function getDraftDueChanges(
  { routineRule }: ItemDraft,
  { date, time }: DueSelection,
): Partial<ItemDraft> {
  return {
    dueDate: date,
    dueTime: time,
    hasUnresolvedDate: false,
    routineRule: routineRule && { ...routineRule, startDate: date ?? routineRule.startDate, time },
  };
}

export function getDraftTypeChanges(
  draft: ItemDraft,
  type: ItemType,
  today: CalendarDate,
): Partial<ItemDraft> {
  if (type === draft.type) return {};
  const changes = { type, routineRule: null, hasAlarm: type === 'reminder' };
  if (type === 'memo')
    return { ...changes, dueDate: null, dueTime: null, hasUnresolvedDate: false };
  const date = draft.dueDate ?? today;
  if (type === 'routine')
    return { type, routineRule: { ...createDailyRule(date), time: draft.dueTime } };
  return { ...changes, dueDate: draft.hasUnresolvedDate ? null : date };
}
