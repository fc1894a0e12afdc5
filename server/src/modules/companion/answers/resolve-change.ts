import { getWallClockTime, toInstant } from '@dayleaf/core';
import { addDuration, addElapsedMinutes } from '@dayleaf/core/phrases';
import type { ItemChange, ItemDraft, ItemSummary } from '../card-schemas';
import type { IntentContext, RequestedChange } from '../intents/intent';

type Due = Pick<ItemSummary, 'dueDate' | 'dueTime'>;

function createReschedule(due: Due): ItemChange {
  return { action: 'reschedule', ...due, hasUnresolvedDate: due.dueDate === null };
}

/** An item that is overdue or undated shifts from now, so that postponing it never leaves it in the past. */
function shiftDue(
  { dueDate, dueTime }: Due,
  { months, days, minutes }: Extract<RequestedChange, { action: 'shift' }>,
  { today, referenceTime, timeZone }: IntentContext,
): Due {
  const isCurrent = dueDate !== null && dueDate >= today;
  const date = addDuration(isCurrent ? dueDate : today, { months, days, workdays: 0, minutes }, 1);
  if (date === null || minutes === 0) return { dueDate: date, dueTime };
  const time = (isCurrent && dueTime) || getWallClockTime(referenceTime, timeZone);
  const startMs = Math.max(toInstant(date, time, timeZone).getTime(), Date.parse(referenceTime));
  const due = addElapsedMinutes(new Date(startMs), minutes, timeZone);
  return { dueDate: due.date, dueTime: due.time };
}

/** Returns what `change` does to `item`. A new date keeps the item's time, and a new time its date. */
export function resolveChange(
  item: Due & Pick<ItemSummary, 'type'>,
  change: RequestedChange,
  context: IntentContext,
): ItemChange {
  switch (change.action) {
    case 'complete':
      return item.type === 'routine'
        ? { action: 'completeRoutineDay', date: change.date }
        : { action: 'complete' };
    case 'letGo':
      if (item.type === 'routine') return { action: 'skipRoutineDay', date: change.date };
      return item.type === 'event'
        ? { action: 'delete' }
        : { action: 'letGo', reason: change.reason };
    case 'reschedule': {
      const keptDate =
        item.dueDate !== null && item.dueDate > context.today ? item.dueDate : context.today;
      const dueDate = change.isUnresolved ? null : (change.date ?? keptDate);
      return createReschedule({ dueDate, dueTime: change.time ?? item.dueTime });
    }
    case 'shift':
      return createReschedule(shiftDue(item, change, context));
    case 'unschedule':
      return { action: 'reschedule', dueDate: null, dueTime: null, hasUnresolvedDate: false };
    default:
      return change;
  }
}

/** Returns undefined for a change that only a stored item can take. */
export function reviseDraft(
  draft: ItemDraft,
  requestedChange: RequestedChange,
  context: IntentContext,
): ItemDraft | undefined {
  const change = resolveChange(draft, requestedChange, context);
  if (change.action === 'rename') return { ...draft, title: change.title };
  if (change.action === 'reprioritize') return { ...draft, priority: change.priority };
  if (change.action !== 'reschedule' || draft.type === 'routine' || draft.type === 'memo')
    return undefined;
  const { dueDate, dueTime, hasUnresolvedDate } = change;
  return { ...draft, dueDate, dueTime, hasUnresolvedDate };
}
