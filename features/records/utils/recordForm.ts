import type { CalendarDate } from '@dayleaf/core';
import {
  formatDuration,
  getDecimalSeparator,
  parseDuration,
  parseNumber,
} from '@dayleaf/core/records';
import { z } from 'zod';
import type { RecordRow } from '@/repositories/records';
import type { RecordChanges } from '@/services/commands/records';
import type { RecordField } from '@/shared/api/generated';

const MAX_TEXT_LENGTH = 2000;

/** What the record form opens on. Without `record` it adds one. */
export interface RecordTarget {
  date: CalendarDate;
  record?: RecordRow;
  focusedFieldId?: string;
}

export interface RecordFormValues {
  date: CalendarDate;
  /** As typed, by field id. A field that synced in after the form opened has none. */
  texts: Record<string, string | undefined>;
}

type ValueResult = { value: number | string | null } | { error: string };

function parseValue(kind: RecordField['kind'], text: string, locale: string): ValueResult {
  if (text === '') return { value: null };
  if (kind === 'text')
    return text.length <= MAX_TEXT_LENGTH
      ? { value: text }
      : { error: `Use at most ${MAX_TEXT_LENGTH} characters.` };

  const value = kind === 'duration' ? parseDuration(text, locale) : parseNumber(text, locale);
  if (value !== null) return { value };
  if (/^\d+$/.test(text)) return { error: 'That number is too large.' };
  return kind === 'duration'
    ? { error: 'Enter a time like 90, 1:30 or 1h 30m.' }
    : { error: `Enter a number like 12 or 4${getDecimalSeparator(locale)}5.` };
}

function formatInput(field: RecordField, record: RecordRow | undefined, locale: string): string {
  const value = record?.values[field.id] ?? '';
  if (typeof value === 'string') return value;
  return field.kind === 'duration'
    ? formatDuration(value)
    : String(value).replace('.', getDecimalSeparator(locale));
}

export function createFormValues(
  { date, record }: RecordTarget,
  fields: RecordField[],
  locale: string,
): RecordFormValues {
  const entries = fields.map((field) => [field.id, formatInput(field, record, locale)]);
  return { date, texts: Object.fromEntries(entries) };
}

/**
 * The output holds only what differs from `initialValues`, so that saving never overwrites what
 * another device wrote while the form was open.
 */
export function createRecordSchema(
  fields: RecordField[],
  initialValues: RecordFormValues,
  locale: string,
): z.ZodType<RecordChanges, RecordFormValues> {
  return z
    .object({ date: z.string(), texts: z.record(z.string(), z.string().trim().optional()) })
    .refine(({ texts }) => fields.some((field) => texts[field.id]), {
      path: ['texts', fields[0]?.id ?? ''],
      error: 'Fill in at least one field.',
    })
    .transform(({ date, texts }, context) => {
      const values: RecordChanges['values'] = {};
      for (const { id, kind } of fields) {
        const text = texts[id] ?? '';
        if (text === (initialValues.texts[id] ?? '')) continue;
        const result = parseValue(kind, text, locale);
        if ('value' in result) values[id] = result.value;
        else context.addIssue({ code: 'custom', path: ['texts', id], message: result.error });
      }
      return { date: date === initialValues.date ? undefined : date, values };
    });
}
