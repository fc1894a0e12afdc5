import {
  createDocument,
  MAX_COMPANION_INPUT_LENGTH,
  MAX_LET_GO_REASON_LENGTH,
} from '@dayleaf/core';
import { z } from 'zod';
import { dateSchema, wallClockTimeSchema } from '../../../schemas';
import { titleSchema } from '../../sync/entities/common';
import {
  itemSchema,
  itemTypeSchema,
  prioritySchema,
  pushedRoutineRuleSchema,
} from '../../sync/entities/item';
import type { ItemDraft } from '../card-schemas';
import { createItemDraft } from '../cards';
import type { Intent, IntentContext, RequestedChange } from '../intents/intent';
import { labelPeriod } from '../intents/parse-period';

const date = dateSchema.nullish();
const time = wallClockTimeSchema.nullish().describe('24-hour HH:mm');

const createActionSchema = z.object({
  kind: z.literal('create'),
  type: itemTypeSchema,
  title: titleSchema,
  note: z.string().max(MAX_COMPANION_INPUT_LENGTH).nullish(),
  date,
  time,
  isDateUnclear: z.boolean().default(false),
  priority: prioritySchema.default('none'),
  tags: itemSchema.shape.tags.default([]),
  repeat: pushedRoutineRuleSchema.pick({ freq: true, days: true, interval: true }).nullish(),
});

const changeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('complete'), date }),
  z.object({
    action: z.literal('letGo'),
    date,
    reason: z.string().max(MAX_LET_GO_REASON_LENGTH).default(''),
  }),
  z.object({ action: z.literal('reschedule'), date, time }),
  z.object({ action: z.literal('rename'), title: titleSchema }),
  z.object({ action: z.literal('reprioritize'), priority: prioritySchema }),
  z.object({ action: z.literal('reopen') }),
  z.object({ action: z.literal('delete') }),
]);

/** What a model may ask for. It names items by words and never by id, and is not shown the user's items. */
export const modelActionSchema = z.discriminatedUnion('kind', [
  createActionSchema,
  z.object({
    kind: z.literal('record'),
    field: titleSchema.describe('The name of a record field'),
    value: z.union([z.number(), titleSchema]).describe('A duration is in minutes'),
    date,
  }),
  z.object({
    kind: z.literal('change'),
    target: titleSchema.describe("Words of the item's title"),
    change: changeSchema,
  }),
  z.object({
    kind: z.literal('list'),
    state: z.enum(['open', 'overdue', 'done', 'letGo']),
    from: date,
    to: date,
  }),
  z.object({ kind: z.literal('find'), query: titleSchema }),
  z.object({ kind: z.literal('retrospective'), from: dateSchema, to: dateSchema }),
]);

function toItemDraft(
  action: z.infer<typeof createActionSchema>,
  { today }: IntentContext,
): ItemDraft {
  const { type, title, priority, tags, note, isDateUnclear } = action;
  const [dueDate, dueTime] = [isDateUnclear ? null : (action.date ?? null), action.time ?? null];
  const repeat =
    action.repeat ??
    (type === 'routine' ? { freq: 'daily' as const, days: [], interval: 1 } : null);
  const routineRule = repeat && { ...repeat, startDate: dueDate ?? today, time: dueTime };
  const needsDate = !routineRule && (type === 'reminder' || dueTime !== null);
  return createItemDraft({
    type: routineRule ? 'routine' : type,
    title,
    body: note ? createDocument(note) : null,
    priority,
    tags,
    dueDate: routineRule?.startDate ?? dueDate,
    dueTime,
    routineRule,
    hasAlarm: type === 'reminder',
    hasUnresolvedDate: isDateUnclear || (needsDate && dueDate === null),
  });
}

function toRequestedChange(
  change: z.infer<typeof changeSchema>,
  { today }: IntentContext,
): RequestedChange {
  if (change.action === 'complete' || change.action === 'letGo')
    return { ...change, date: change.date ?? today };
  if (change.action !== 'reschedule') return change;
  return {
    ...change,
    date: change.date ?? null,
    time: change.time ?? null,
    isUnresolved: !change.date && !change.time,
  };
}

/** Returns undefined when `value` is not a valid action for this account. */
export function parseModelAction(value: unknown, context: IntentContext): Intent | undefined {
  const action = modelActionSchema.safeParse(value).data;
  switch (action?.kind) {
    case 'create':
      return { kind: 'create', item: toItemDraft(action, context) };
    case 'record': {
      const field = context.recordFields.find(
        ({ name }) => name.toLowerCase() === action.field.toLowerCase(),
      );
      if (!field || (field.kind === 'text') !== (typeof action.value === 'string'))
        return undefined;
      return {
        kind: 'record',
        date: action.date ?? context.today,
        values: [{ field, value: action.value }],
      };
    }
    case 'change':
      return { ...action, change: toRequestedChange(action.change, context) };
    case 'list': {
      const { state, from, to } = action;
      return {
        kind: 'list',
        filter: {
          state,
          period: from ? labelPeriod({ from, to: to ?? from }, context) : undefined,
        },
      };
    }
    case 'retrospective':
      return { kind: 'retrospective', period: action };
    default:
      return action;
  }
}
