import { dequal } from 'dequal';
import type { ItemValues } from '@/repositories/itemDrafts';

export const EMPTY_ITEM_VALUES: ItemValues = {
  type: 'todo',
  title: '',
  body: null,
  status: 'open',
  columnStatusId: null,
  letGoReason: null,
  priority: 'none',
  dueAt: null,
  allDay: false,
  alarmAt: null,
  tags: [],
  linkedItemIds: [],
  routineRule: null,
  place: null,
};

// Object.keys widens its result to string[].
const FIELD_NAMES = Object.keys(EMPTY_ITEM_VALUES) as (keyof ItemValues)[];

export function selectFields(
  values: ItemValues,
  fieldNames: (keyof ItemValues)[],
): Partial<ItemValues> {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, values[fieldName]]));
}

/** Returns the editable fields of `item`, without its metadata. */
export function getItemValues(item: ItemValues, backlinkIds: string[]): ItemValues {
  const linkedItemIds = [...new Set([...item.linkedItemIds, ...backlinkIds])];
  return { ...EMPTY_ITEM_VALUES, ...selectFields(item, FIELD_NAMES), linkedItemIds };
}

export function listChangedFieldNames(
  baseValues: ItemValues,
  values: ItemValues,
): (keyof ItemValues)[] {
  const fieldNames = FIELD_NAMES.filter(
    (fieldName) => !dequal(baseValues[fieldName], values[fieldName]),
  );
  const isDueChanged = fieldNames.includes('dueAt') || fieldNames.includes('allDay');
  // These three are only consistent together.
  return isDueChanged
    ? [...new Set([...fieldNames, 'dueAt', 'allDay', 'alarmAt'] as const)]
    : fieldNames;
}
