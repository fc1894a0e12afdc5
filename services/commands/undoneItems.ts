// Undoing a new card must not leave its item in Trash. A purged id can never be used again, so
// redoing the card creates it under a new id.
import { createId, ENTITY_DEFINITIONS } from '@dayleaf/core';
import { collectDependents } from '@dayleaf/core/trash';
import type { Database, EntityEdit } from '@/repositories/database';
import { findEntities } from '@/repositories/entities';
import { listChildIds } from '@/repositories/trash';
import type { EntityType } from '@/shared/api/entities';
import type { BoardElement, Item } from '@/shared/api/generated';
import { selectChangedFields } from './changedFields';
import { createEntities, purgeEntities } from './entities';

export interface PurgedRows {
  items: Item[];
  cards: BoardElement[];
}

const NO_ROWS: PurgedRows = { items: [], cards: [] };

function getCreationsById(step: EntityEdit[], entityType: EntityType): Map<string, EntityEdit> {
  const creations = step.filter(
    (edit) => edit.entityType === entityType && edit.previousFields === null,
  );
  return new Map(creations.map((edit) => [edit.entityId, edit]));
}

function isEditedSinceCreation(item: Item, creation: EntityEdit | undefined): boolean {
  const initialFields = { ...ENTITY_DEFINITIONS.item.defaults, ...creation?.changedFields };
  return Object.keys(selectChangedFields('item', item, initialFields)).length > 0;
}

/**
 * Purges the items that `revertedStep` created, with their cards. They stay in Trash if any was
 * edited, logged or put on another sheet since, because Redo could not bring that back.
 */
export async function purgeUndoneItems(
  database: Database,
  revertedStep: EntityEdit[],
): Promise<PurgedRows> {
  const itemCreations = getCreationsById(revertedStep, 'item');
  if (itemCreations.size === 0) return NO_ROWS;
  const itemIds = [...itemCreations.keys()];
  const items = await findEntities(database, 'item', itemIds);
  if (items.some((item) => isEditedSinceCreation(item, itemCreations.get(item.id)))) return NO_ROWS;

  const dependents = await collectDependents(
    [{ entityType: 'item', entityIds: itemIds }],
    (relation, parentIds) => listChildIds(database, relation, parentIds),
  );
  const dependentIds = dependents.flatMap((batch) => batch.entityIds);
  const elementCreations = getCreationsById(revertedStep, 'boardElement');
  if (!dependentIds.every((id) => elementCreations.has(id))) return NO_ROWS;

  const cards = await findEntities(database, 'boardElement', dependentIds);
  await purgeEntities(database, 'boardElement', dependentIds);
  await purgeEntities(database, 'item', itemIds);
  return { items, cards };
}

/** Returns `steps`, which are JSON data, with a new id in place of each purged one. */
export function replacePurgedIds<Step>(steps: Step[], { items, cards }: PurgedRows): Step[] {
  if (items.length === 0) return steps;
  const newIds = new Map<unknown, string>([...items, ...cards].map(({ id }) => [id, createId()]));
  return JSON.parse(JSON.stringify(steps), (_key, value: unknown) => newIds.get(value) ?? value);
}

function getCreationFields<Row extends Item | BoardElement>({
  ownerId: _ownerId,
  revision: _revision,
  updatedAt: _updatedAt,
  deletedAt: _deletedAt,
  ...fields
}: Row): Omit<Row, 'ownerId' | 'revision' | 'updatedAt' | 'deletedAt'> {
  return fields;
}

export async function recreatePurgedRows(
  database: Database,
  { items, cards }: PurgedRows,
): Promise<void> {
  if (items.length === 0) return;
  await createEntities(database, 'item', items.map(getCreationFields));
  await createEntities(database, 'boardElement', cards.map(getCreationFields));
}
