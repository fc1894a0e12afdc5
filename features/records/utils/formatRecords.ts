import type { CalendarDate } from '@dayleaf/core';
import { formatRecordValue, sumFieldValues } from '@dayleaf/core/records';
import type { RecordRow } from '@/repositories/records';
import type { FieldDefinition } from '@/services/commands/records';
import type { RecordField } from '@/shared/api/generated';
import { getDeviceLocale } from '@/shared/utils/deviceLocale';
import { formatDate } from '@/shared/utils/formatDate';

/** Returns "Week of Jan 4", with the year when it is not the year of `today`. */
export function formatWeek(weekStart: CalendarDate, today: CalendarDate): string {
  const isCurrentYear = weekStart.slice(0, 4) === today.slice(0, 4);
  return `Week of ${formatDate(weekStart, isCurrentYear ? 'monthDay' : 'monthDayYear')}`;
}

/** Empty except for a number: a duration shows its units in each value, and text has none. */
export function getFieldUnit({ kind, unit }: FieldDefinition): string {
  return kind === 'number' ? unit : '';
}

export function selectRecordsWithValue(records: RecordRow[], fields: RecordField[]): RecordRow[] {
  return records.filter((record) => fields.some((field) => field.id in record.values));
}

/** Returns the sum of `field` in `records` without its unit, or their text; empty when they have no value. */
export function formatCell(field: RecordField, records: RecordRow[]): string {
  const values = records.map((record) => record.values[field.id]);
  // Both types can occur, when a device changed the field's kind while another wrote to it offline.
  const parts = values.filter((value) => typeof value === 'string');
  if (values.some((value) => typeof value === 'number')) {
    const sum = sumFieldValues(records, field.id);
    parts.unshift(formatRecordValue({ kind: field.kind, unit: '' }, sum, getDeviceLocale()));
  }
  return parts.join(' · ');
}

/** Returns a line such as "Reading: 12 pages" for each of `fields` that `record` has a value for. */
export function formatRecordLines(record: RecordRow, fields: RecordField[]): string[] {
  return fields.flatMap((field) => {
    const value = record.values[field.id];
    if (value === undefined) return [];
    return `${field.name}: ${formatRecordValue(field, value, getDeviceLocale())}`;
  });
}
