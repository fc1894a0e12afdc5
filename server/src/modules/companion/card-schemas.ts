import { MAX_LET_GO_REASON_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import { dateSchema, idSchema, wallClockTimeSchema } from '../../schemas';
import { titleSchema } from '../sync/entities/common';
import { itemSchema, prioritySchema } from '../sync/entities/item';
import { recordFieldSchema } from '../sync/entities/notebook';

// Dates and times are in the time zone of the request.
const dueShape = { dueDate: dateSchema.nullable(), dueTime: wallClockTimeSchema.nullable() };
const hasUnresolvedDate = z
  .boolean()
  .describe('The request names a date that cannot be resolved, so the user has to pick dueDate');

const itemDraftSchema = itemSchema
  .pick({ type: true, title: true, body: true, priority: true, tags: true, routineRule: true })
  .extend({
    ...dueShape,
    hasUnresolvedDate,
    hasAlarm: z.boolean().describe('An alarm rings at dueTime'),
  })
  .meta({ id: 'ItemDraft' });

const itemSummarySchema = itemSchema
  .pick({ id: true, type: true, title: true, status: true, priority: true })
  .extend(dueShape)
  .meta({ id: 'ItemSummary', description: 'An item as it was when the request ran' });

const itemChangeSchema = z
  .discriminatedUnion('action', [
    z.object({ action: z.literal('complete') }),
    z.object({ action: z.literal('completeRoutineDay'), date: dateSchema }),
    z.object({ action: z.literal('skipRoutineDay'), date: dateSchema }),
    z.object({ action: z.literal('reopen') }),
    z.object({ action: z.literal('reschedule'), ...dueShape, hasUnresolvedDate }),
    z.object({ action: z.literal('rename'), title: titleSchema }),
    z.object({ action: z.literal('reprioritize'), priority: prioritySchema }),
    z.object({ action: z.literal('letGo'), reason: z.string().max(MAX_LET_GO_REASON_LENGTH) }),
    z.object({ action: z.literal('delete') }),
  ])
  .meta({ id: 'ItemChange' });

const proposedChangeSchema = z
  .object({ item: itemSummarySchema, change: itemChangeSchema })
  .meta({ id: 'ProposedChange' });

const recordValueDraftSchema = recordFieldSchema
  .pick({ name: true, unit: true, kind: true })
  .extend({
    fieldId: idSchema,
    value: z.union([z.number(), z.string()]).describe('A duration is in minutes'),
  })
  .meta({ id: 'RecordValueDraft' });

const cardSchema = z.object({
  id: idSchema.describe('Also the id of the entity that the card creates'),
});

export const companionCardSchema = z
  .discriminatedUnion('kind', [
    cardSchema
      .extend({ kind: z.literal('createItem'), item: itemDraftSchema })
      .meta({ id: 'CreateItemCard' }),
    cardSchema
      .extend({
        kind: z.literal('createRecord'),
        date: dateSchema,
        values: z.array(recordValueDraftSchema),
      })
      .meta({ id: 'CreateRecordCard' }),
    cardSchema
      .extend({ kind: z.literal('changeItem'), ...proposedChangeSchema.shape })
      .meta({ id: 'ChangeItemCard' }),
    cardSchema
      .extend({ kind: z.literal('chooseItem'), options: z.array(proposedChangeSchema) })
      .meta({ id: 'ChooseItemCard' }),
    cardSchema
      .extend({
        kind: z.literal('itemList'),
        title: z.string(),
        items: z.array(itemSummarySchema),
        totalCount: z.int().describe('Exceeds the length of items when the list is cut short'),
      })
      .meta({ id: 'ItemListCard' }),
    cardSchema.extend({ kind: z.literal('retrospective'), from: dateSchema, to: dateSchema }).meta({
      id: 'RetrospectiveCard',
      description: 'Opening it posts id, from and to to /retrospectives',
    }),
    cardSchema
      .extend({ kind: z.literal('notice'), title: z.string(), message: z.string() })
      .meta({ id: 'NoticeCard' }),
  ])
  .meta({ id: 'CompanionCard' });

export type CompanionCard = z.infer<typeof companionCardSchema>;
export type ItemChange = z.infer<typeof itemChangeSchema>;
export type ItemDraft = z.infer<typeof itemDraftSchema>;
export type ItemSummary = z.infer<typeof itemSummarySchema>;
