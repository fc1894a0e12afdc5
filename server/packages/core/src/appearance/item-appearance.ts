/** Icons are names of the Feather set. */
export const ITEM_TYPE_APPEARANCE = {
  todo: { label: 'To-do', pluralLabel: 'To-dos', icon: 'check-circle', color: 'info' },
  routine: { label: 'Routine', pluralLabel: 'Routines', icon: 'repeat', color: 'accent' },
  memo: { label: 'Memo', pluralLabel: 'Memos', icon: 'file-text', color: 'textSecondary' },
  reminder: { label: 'Reminder', pluralLabel: 'Reminders', icon: 'bell', color: 'warning' },
  event: { label: 'Event', pluralLabel: 'Events', icon: 'map-pin', color: 'eventAccent' },
} as const;

export const PRIORITY_APPEARANCE = {
  high: { label: 'High', color: 'danger' },
  medium: { label: 'Medium', color: 'warning' },
  low: { label: 'Low', color: 'info' },
  none: { label: 'None', color: 'textSecondary' },
} as const;

export const STATUS_LABELS = { open: 'Open', done: 'Done', letGo: 'Let go', archived: 'Archived' };
