import type { CalendarDate } from '@dayleaf/core';
import type { Proposal } from '@/services/companion/proposals';
import type { ItemChange, ItemSummary, ItemType } from '@/shared/api/generated';
import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';
import { ITEM_TYPE_APPEARANCE, STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { formatDateAndTime } from '@/shared/utils/formatDate';

/** The coloured line at the top of a card, which says what kind of card it is. */
export interface CardCaption {
  label: string;
  icon: IconName;
  color: ColorName;
}

const ACTION_LABELS: Record<
  ItemChange['action'],
  { verb: string; icon: IconName; result: string }
> = {
  complete: { verb: 'Complete', icon: 'check', result: 'Marked as done' },
  completeRoutineDay: { verb: 'Tick off', icon: 'check', result: 'Marked as done' },
  skipRoutineDay: { verb: 'Skip', icon: 'skip-forward', result: 'Day skipped' },
  reopen: { verb: 'Reopen', icon: 'rotate-ccw', result: 'Reopened' },
  reschedule: { verb: 'Reschedule', icon: 'edit-3', result: 'Rescheduled' },
  rename: { verb: 'Rename', icon: 'type', result: 'Renamed' },
  reprioritize: { verb: 'Reprioritise', icon: 'flag', result: 'Priority changed' },
  letGo: { verb: 'Let go of', icon: 'wind', result: 'You let it go' },
  delete: { verb: 'Delete', icon: 'trash-2', result: 'Moved to Trash' },
};

export function getCreationCaption(type: ItemType): CardCaption {
  const { label, icon, color } = ITEM_TYPE_APPEARANCE[type];
  return { label: `Create ${label.toLowerCase()}`, icon, color };
}

/** `type` is undefined until one of several items is chosen. */
export function getChangeCaption(action: ItemChange['action'], type?: ItemType): CardCaption {
  const { verb, icon } = ACTION_LABELS[action];
  const appearance = type && ITEM_TYPE_APPEARANCE[type];
  return {
    label: `${verb} ${appearance?.label.toLowerCase() ?? 'one of these'}`,
    icon,
    color: action === 'delete' ? 'danger' : (appearance?.color ?? 'info'),
  };
}

export function describeAcceptance([proposal, ...otherProposals]: Proposal[]): string {
  if (!proposal || otherProposals.length > 0) return `${otherProposals.length + 1} changes made`;
  if (proposal.kind === 'changeItem') return ACTION_LABELS[proposal.change.action].result;
  if (proposal.kind === 'createRecord') return 'Record added';
  return `${ITEM_TYPE_APPEARANCE[proposal.item.type].label} added`;
}

/** Returns text such as "To-do · Fri, Jan 15 · Done". */
export function describeItem(
  { type, status, dueDate, dueTime }: ItemSummary,
  today: CalendarDate,
): string {
  return [
    ITEM_TYPE_APPEARANCE[type].label,
    dueDate && formatDateAndTime(dueDate, dueTime, today),
    status !== 'open' && STATUS_LABELS[status],
  ]
    .filter(Boolean)
    .join(' · ');
}
