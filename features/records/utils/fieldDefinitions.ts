import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import type { FieldDefinition } from '@/services/commands/records';
import type { IconName } from '@/shared/components/Icon';

const MAX_UNIT_LENGTH = 20;

export const FIELD_KINDS: Record<
  FieldDefinition['kind'],
  { label: string; icon: IconName; description: string }
> = {
  number: { label: 'Number', icon: 'hash', description: 'Added up each week and charted.' },
  duration: {
    label: 'Duration',
    icon: 'clock',
    description: 'Hours and minutes, added up each week and charted.',
  },
  text: { label: 'Text', icon: 'type', description: 'A few words. Searchable, but not charted.' },
};

export const fieldKindSchema = z.enum(['number', 'duration', 'text']);

const STARTER_FIELDS: FieldDefinition[] = [
  { name: 'Running', kind: 'duration', unit: 'min' },
  { name: 'Reading', kind: 'number', unit: 'pages' },
  { name: 'Sleep', kind: 'duration', unit: 'min' },
  { name: 'Water', kind: 'number', unit: 'glasses' },
  { name: 'Spending', kind: 'number', unit: '' },
  { name: 'Highlight', kind: 'text', unit: '' },
];

function isNameTaken(name: string, fields: FieldDefinition[]): boolean {
  return fields.some((field) => field.name.toLowerCase() === name.toLowerCase());
}

export function listStarterFields(existingFields: FieldDefinition[]): FieldDefinition[] {
  return STARTER_FIELDS.filter(({ name }) => !isNameTaken(name, existingFields));
}

/** Only a number keeps a typed unit: durations are minutes, and text has none. */
export function createFieldSchema(
  otherFields: FieldDefinition[],
): z.ZodType<FieldDefinition, FieldDefinition> {
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Give the field a name.')
        .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`)
        .refine(
          (name) => !isNameTaken(name, otherFields),
          'You already have a field with this name.',
        ),
      kind: fieldKindSchema,
      unit: z.string().trim(),
    })
    .refine(({ kind, unit }) => kind !== 'number' || unit.length <= MAX_UNIT_LENGTH, {
      path: ['unit'],
      error: `Use at most ${MAX_UNIT_LENGTH} characters.`,
    })
    .transform(({ name, kind, unit }) => ({
      name,
      kind,
      unit: { number: unit, duration: 'min', text: '' }[kind],
    }));
}
