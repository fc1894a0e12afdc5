import type { ItemStatus, ItemType, Priority } from '@/shared/api/generated';
import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from './colors';

export const ITEM_TYPES: ItemType[] = ['todo', 'routine', 'memo', 'reminder', 'event'];

export const ITEM_TYPE_APPEARANCE: Record<
  ItemType,
  { label: string; pluralLabel: string; icon: IconName; color: ColorName }
> = {
  todo: { label: 'To-do', pluralLabel: 'To-dos', icon: 'check-circle', color: 'info' },
  routine: { label: 'Routine', pluralLabel: 'Routines', icon: 'repeat', color: 'accent' },
  memo: { label: 'Memo', pluralLabel: 'Memos', icon: 'file-text', color: 'textSecondary' },
  reminder: { label: 'Reminder', pluralLabel: 'Reminders', icon: 'bell', color: 'warning' },
  event: { label: 'Event', pluralLabel: 'Events', icon: 'map-pin', color: 'eventAccent' },
};

export const PRIORITIES: Priority[] = ['high', 'medium', 'low', 'none'];

export const PRIORITY_APPEARANCE: Record<Priority, { label: string; color: ColorName }> = {
  high: { label: 'High', color: 'danger' },
  medium: { label: 'Medium', color: 'warning' },
  low: { label: 'Low', color: 'info' },
  none: { label: 'None', color: 'textSecondary' },
};

export const STATUS_LABELS: Record<ItemStatus, string> = {
  open: 'Open',
  done: 'Done',
  letGo: 'Let go',
  archived: 'Archived',
};
