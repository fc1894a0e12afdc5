// Applies an accepted card through the commands that a manual edit uses.
import { createDueFields, createId } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntity, findPurgedIds } from '@/repositories/entities';
import type { Proposal } from '@/services/companion/proposals';
import type { EntityType } from '@/shared/api/entities';
import type {
  ChangeItemCard,
  CreateItemCard,
  CreateRecordCard,
  ItemDraft,
} from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { deleteEntity } from './entities';
import { completeItem, createItem, letGoOfItem, reopenItem, updateItem } from './items';
import { createRecord, updateRecord } from './records';
import { logRoutineDay } from './routines';

/** Every device creates a card's entity under the card's id, unless that id was deleted forever. */
export async function getCardEntityId(
  database: Database,
  entityType: EntityType,
  cardId: string,
): Promise<string> {
  const purgedIds = await findPurgedIds(database, entityType, [cardId]);
  return purgedIds.has(cardId) ? createId() : cardId;
}

export function getDraftAlarmAt(
  { hasAlarm, routineRule, dueDate, dueTime }: ItemDraft,
  timeZone: string,
): string | null {
  const time = routineRule ? routineRule.time : dueTime;
  if (!hasAlarm || time === null) return null;
  return createDueFields(routineRule?.startDate ?? dueDate, time, timeZone).dueAt;
}

// In both creations, an entity that exists was accepted on another device, and is left as it is.
// One in Trash is there through Undo, and is restored.
async function applyItemCreation(
  database: Database,
  { id, item: draft }: CreateItemCard,
  timeZone: string,
): Promise<void> {
  const { dueDate, dueTime, hasAlarm, hasUnresolvedDate, ...draftFields } = draft;
  const fields = {
    ...draftFields,
    ...createDueFields(draft.routineRule ? null : dueDate, dueTime, timeZone),
    alarmAt: getDraftAlarmAt(draft, timeZone),
  };
  const item = await findEntity(database, 'item', id);
  if (!item)
    await createItem(database, { ...fields, id: await getCardEntityId(database, 'item', id) });
  else if (item.deletedAt !== null)
    await updateItem(database, id, { ...fields, deletedAt: null }, { timeZone });
}

async function applyRecordCreation(database: Database, card: CreateRecordCard): Promise<void> {
  for (const { fieldId, name, kind } of card.values) {
    const field = await findEntity(database, 'recordField', fieldId);
    if (!field || field.deletedAt !== null || field.kind !== kind)
      throw new UserFacingError(`The field “${name}” has since been changed or deleted.`);
  }
  const values = Object.fromEntries(card.values.map(({ fieldId, value }) => [fieldId, value]));
  const record = await findEntity(database, 'record', card.id);
  if (!record) {
    const recordId = await getCardEntityId(database, 'record', card.id);
    await createRecord(database, { date: card.date, values }, recordId);
  } else if (record.deletedAt !== null) {
    const clearedValues = Object.fromEntries(Object.keys(record.values).map((key) => [key, null]));
    await updateRecord(database, card.id, {
      date: card.date,
      values: { ...clearedValues, ...values },
    });
  }
}

async function applyItemChange(
  database: Database,
  { item: { id, title }, change }: ChangeItemCard,
  timeZone: string,
): Promise<unknown> {
  const item = await findEntity(database, 'item', id);
  if (!item || item.deletedAt !== null)
    throw new UserFacingError(`“${title}” has since been deleted.`);

  switch (change.action) {
    case 'complete':
      // Completing it again would move the day on which it was finished.
      return item.status === 'done' ? item : completeItem(database, id);
    case 'completeRoutineDay':
      return logRoutineDay(database, id, change.date, 'done');
    case 'skipRoutineDay':
      return logRoutineDay(database, id, change.date, 'skipped');
    case 'reopen':
      return reopenItem(database, id);
    case 'reschedule': {
      const dueFields = createDueFields(change.dueDate, change.dueTime, timeZone);
      return updateItem(database, id, dueFields, { timeZone });
    }
    case 'rename':
      return updateItem(database, id, { title: change.title });
    case 'reprioritize':
      return updateItem(database, id, { priority: change.priority });
    case 'letGo':
      return letGoOfItem(database, id, change.reason);
    case 'delete':
      return deleteEntity(database, 'item', id);
  }
}

export function applyProposal(
  database: Database,
  proposal: Proposal,
  timeZone: string,
): Promise<unknown> {
  switch (proposal.kind) {
    case 'createItem':
      return applyItemCreation(database, proposal, timeZone);
    case 'createRecord':
      return applyRecordCreation(database, proposal);
    case 'changeItem':
      return applyItemChange(database, proposal, timeZone);
  }
}
