import {
  getUtcDate,
  MAX_LET_GO_REASON_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@dayleaf/core';
import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema, wallClockTimeSchema } from '../../../schemas';
import { keySchema, richTextSchema, syncedEntitySchema, titleSchema } from './common';

export const itemTypeSchema = z
  .enum(['todo', 'routine', 'memo', 'reminder', 'event'])
  .meta({ id: 'ItemType' });
export const itemStatusSchema = z
  .enum(['open', 'done', 'letGo', 'archived'])
  .meta({ id: 'ItemStatus' });
export const prioritySchema = z.enum(['none', 'low', 'medium', 'high']).meta({ id: 'Priority' });

const routineRuleSchema = z
  .object({
    freq: z.enum(['daily', 'weekly', 'monthly']),
    days: z
      .array(z.int().min(0).max(31))
      .max(31)
      .describe('Weekdays (0 is Sunday) or days of the month'),
    interval: z.int().min(1).max(999),
    startDate: dateSchema,
    time: wallClockTimeSchema.nullable(),
  })
  .meta({ id: 'RoutineRule' });

/** A pushed rule needs only `freq`. */
export const pushedRoutineRuleSchema = routineRuleSchema.extend({
  days: routineRuleSchema.shape.days.default([]),
  interval: routineRuleSchema.shape.interval.default(1),
  startDate: dateSchema.default(() => getUtcDate(new Date())),
  time: routineRuleSchema.shape.time.default(null),
});

const placeSchema = z
  .object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    label: z.string().max(MAX_TITLE_LENGTH),
  })
  .meta({ id: 'Place' });

export const itemSchema = syncedEntitySchema
  .extend({
    type: itemTypeSchema,
    title: titleSchema,
    body: richTextSchema.nullable(),
    status: itemStatusSchema,
    statusBeforeArchive: itemStatusSchema.nullable(),
    columnStatusId: keySchema.nullable(),
    priority: prioritySchema,
    dueAt: timestampSchema
      .nullable()
      .describe('Midnight UTC of the calendar date when allDay is true'),
    allDay: z.boolean(),
    letGoReason: z.string().max(MAX_LET_GO_REASON_LENGTH).nullable(),
    closedAt: timestampSchema.nullable(),
    tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
    linkedItemIds: z.array(idSchema).describe('Stored on one item and shown on both'),
    routineRule: routineRuleSchema.nullable(),
    routineRuleHistory: z.array(routineRuleSchema.extend({ endDate: dateSchema })),
    alarmAt: timestampSchema
      .nullable()
      .describe("On a routine, any value turns on an alarm at the rule's time"),
    place: placeSchema.nullable(),
    photos: z.array(idSchema).describe('Attachment ids of the photos in body'),
  })
  .meta({ id: 'Item' });

export const routineLogSchema = syncedEntitySchema
  .extend({ itemId: idSchema, date: dateSchema, done: z.boolean(), skipped: z.boolean() })
  .meta({ id: 'RoutineLog' });

export const dayCloseSchema = syncedEntitySchema
  .extend({
    date: dateSchema,
    mood: z.int().min(1).max(5),
    note: z.string(),
    closedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DayClose' });

export type Item = z.infer<typeof itemSchema>;
