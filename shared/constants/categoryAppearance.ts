import { ITEM_TYPE_APPEARANCE } from './itemAppearance';

/** How lists that mix every kind of content, as Search and Trash do, present each kind. */
export const CATEGORY_APPEARANCE = {
  ...ITEM_TYPE_APPEARANCE,
  page: { label: 'Page', pluralLabel: 'Pages', icon: 'book-open', color: 'warning' },
  folder: { label: 'Folder', pluralLabel: 'Folders', icon: 'folder', color: 'accent' },
  project: { label: 'Project', pluralLabel: 'Projects', icon: 'briefcase', color: 'accent' },
  sheet: { label: 'Sheet', pluralLabel: 'Sheets', icon: 'columns', color: 'accent' },
  boardElement: {
    label: 'Board note',
    pluralLabel: 'Board notes',
    icon: 'layout',
    color: 'eventAccent',
  },
  record: { label: 'Record', pluralLabel: 'Records', icon: 'bar-chart-2', color: 'info' },
  dayClose: { label: 'Day note', pluralLabel: 'Day notes', icon: 'moon', color: 'accent' },
} satisfies Record<string, typeof ITEM_TYPE_APPEARANCE.todo>;

export type Category = keyof typeof CATEGORY_APPEARANCE;
