import { findExceededDocumentLimit, MAX_TITLE_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import type { ItemValues } from '@/repositories/itemDrafts';
import { tagsSchema } from './tags';

const DOCUMENT_LIMIT_MESSAGES = {
  size: 'These notes are over 1 MB. Move some of the text to another memo, then save.',
  depth: 'These lists are nested too deeply to save. Move some lines further out.',
};

const titleSchema = z
  .string()
  .trim()
  .min(1, 'Add a title first.')
  .max(MAX_TITLE_LENGTH, {
    error: ({ input }) =>
      `A title can have up to ${MAX_TITLE_LENGTH} characters. This one has ${String(input).length}.`,
  });

const bodySchema = z.custom<ItemValues['body']>().superRefine((body, context) => {
  const exceededLimit = findExceededDocumentLimit(body);
  if (exceededLimit)
    context.addIssue({ code: 'custom', message: DOCUMENT_LIMIT_MESSAGES[exceededLimit] });
});

/** Validates the editor and quick capture. Pickers offer only valid values, so theirs are just typed. */
export const itemSchema = z.object({
  title: titleSchema,
  body: bodySchema,
  tags: tagsSchema,
  dueAt: z.iso.datetime('That date is too far away.').nullable(),
  allDay: z.boolean(),
  alarmAt: z.string().nullable(),
  columnStatusId: z.string().nullable(),
  letGoReason: z.string().nullable(),
  linkedItemIds: z.array(z.string()),
  type: z.custom<ItemValues['type']>(),
  status: z.custom<ItemValues['status']>(),
  priority: z.custom<ItemValues['priority']>(),
  routineRule: z.custom<ItemValues['routineRule']>(),
  place: z.custom<ItemValues['place']>(),
}) satisfies z.ZodType<ItemValues>;
