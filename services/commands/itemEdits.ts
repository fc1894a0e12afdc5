import { createId } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntities, findEntity, findPurgedIds } from '@/repositories/entities';
import { getItemDraft, saveItemDraft, type ItemValues } from '@/repositories/itemDrafts';
import { listBacklinkIds } from '@/repositories/itemLinks';
import type { Item } from '@/shared/api/generated';
import {
  completeItem,
  createItem,
  letGoOfItem,
  reopenItem,
  setItemArchived,
  updateItem,
} from './items';
import {
  EMPTY_ITEM_VALUES,
  getItemValues,
  listChangedFieldNames,
  selectFields,
} from './itemValues';

/** The state of an editor. Only the fields in which `values` differs from `baseValues` are saved. */
export interface ItemEdits {
  itemId: string;
  /** No item with `itemId` was stored when the editor opened. */
  isNew: boolean;
  baseValues: ItemValues;
  baseRevision: number;
  values: ItemValues;
}

export function createNewItemEdits(
  itemId: string,
  values: ItemValues,
  baseValues = EMPTY_ITEM_VALUES,
): ItemEdits {
  return { itemId, isNew: true, baseValues, baseRevision: 0, values };
}

/** Returns the stored item under its draft, or null when there is neither. */
export async function loadItemEdits(database: Database, itemId: string): Promise<ItemEdits | null> {
  const [item, draft, backlinkIds] = await Promise.all([
    findEntity(database, 'item', itemId),
    getItemDraft(database, itemId),
    listBacklinkIds(database, itemId),
  ]);
  if (!item) return draft && createNewItemEdits(itemId, draft.values);

  const baseValues = getItemValues(item, backlinkIds);
  const values = {
    ...baseValues,
    ...(draft && selectFields(draft.values, draft.changedFieldNames)),
  };
  return {
    itemId,
    isNew: false,
    baseValues,
    baseRevision: draft?.baseRevision ?? item.revision,
    values,
  };
}

/** Keeps `edits` on this device until they are saved. Edits that change nothing remove the draft. */
export function saveEditsAsDraft(
  database: Database,
  { itemId, baseValues, baseRevision, values }: ItemEdits,
): Promise<void> {
  const changedFieldNames = listChangedFieldNames(baseValues, values);
  const draft = changedFieldNames.length > 0 ? { values, changedFieldNames, baseRevision } : null;
  return saveItemDraft(database, itemId, draft);
}

function saveStatus(
  database: Database,
  itemId: string,
  { status, letGoReason }: ItemValues,
): Promise<Item> {
  switch (status) {
    case 'open':
      return reopenItem(database, itemId);
    case 'done':
      return completeItem(database, itemId);
    case 'letGo':
      return letGoOfItem(database, itemId, letGoReason ?? '');
    case 'archived':
      return setItemArchived(database, itemId, true);
  }
}

/** An added link is stored on `item`. A removed one is taken from whichever item stores it. */
async function saveLinks(
  database: Database,
  item: Item,
  baseIds: string[],
  newIds: string[],
): Promise<void> {
  const removedIds = baseIds.filter((id) => !newIds.includes(id));
  const addedIds = newIds.filter((id) => !baseIds.includes(id));
  const keptIds = item.linkedItemIds.filter((id) => !removedIds.includes(id));
  await updateItem(database, item.id, { linkedItemIds: [...new Set([...keptIds, ...addedIds])] });
  for (const { id, linkedItemIds } of await findEntities(database, 'item', removedIds))
    await updateItem(database, id, {
      linkedItemIds: linkedItemIds.filter((linkedId) => linkedId !== item.id),
    });
}

async function createFromEdits(database: Database, { itemId, values }: ItemEdits): Promise<string> {
  const purgedIds = await findPurgedIds(database, 'item', [itemId]);
  const id = purgedIds.has(itemId) ? createId() : itemId;
  await createItem(database, { ...values, id, status: 'open' });
  await saveStatus(database, id, values);
  return id;
}

async function updateFromEdits(
  database: Database,
  item: Item,
  { baseValues, baseRevision, values }: ItemEdits,
  timeZone: string,
): Promise<void> {
  const changedFieldNames = listChangedFieldNames(baseValues, values);
  const { status, letGoReason, linkedItemIds, ...fields } = selectFields(values, changedFieldNames);
  await updateItem(database, item.id, { ...fields, deletedAt: null }, { baseRevision, timeZone });
  if (status !== undefined || letGoReason !== undefined)
    await saveStatus(database, item.id, values);
  if (linkedItemIds) await saveLinks(database, item, baseValues.linkedItemIds, linkedItemIds);
}

/**
 * Saves `edits`, removes their draft and returns the item's id. An item that went to Trash in the
 * meantime is restored, and one that was purged is created again under a new id.
 */
export function saveItemEdits(
  database: Database,
  edits: ItemEdits,
  timeZone: string,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    await saveItemDraft(transaction, edits.itemId, null);
    const item = await findEntity(transaction, 'item', edits.itemId);
    if (!item) return createFromEdits(transaction, edits);
    await updateFromEdits(transaction, item, edits, timeZone);
    return item.id;
  });
}
