import { MILLISECONDS_PER_DAY } from '../calendar-date';
import { TRASH_RETENTION_DAYS } from '../limits';
import { ENTITY_TYPES, type EntityType } from '../sync/entity-definitions';

/** How long an attachment may wait for the row that references it. */
const ATTACHMENT_GRACE_DAYS = 7;

/** Their ids are derived, so a tombstone would prevent ever writing that date or account again. */
const DERIVED_ID_TYPES: EntityType[] = ['routineLog', 'dayClose', 'companionPermissions'];

/** The types whose deleted rows are purged once the retention period has passed. */
export const EXPIRING_TYPES = ENTITY_TYPES.filter((type) => !DERIVED_ID_TYPES.includes(type));

export interface EntityBatch {
  entityType: EntityType;
  entityIds: string[];
}

export interface EntityRelation {
  parentType: EntityType;
  childType: EntityType;
  /** The child's field that holds the parent's id. */
  parentField: string;
  /** The child can move to the root, so one that is in Trash by itself outlives its parent. */
  isParentOptional?: boolean;
}

export const ENTITY_RELATIONS: EntityRelation[] = [
  { parentType: 'folder', childType: 'folder', parentField: 'parentId', isParentOptional: true },
  { parentType: 'folder', childType: 'project', parentField: 'folderId', isParentOptional: true },
  { parentType: 'project', childType: 'sheet', parentField: 'projectId' },
  { parentType: 'sheet', childType: 'boardElement', parentField: 'sheetId' },
  { parentType: 'item', childType: 'boardElement', parentField: 'itemId' },
  { parentType: 'item', childType: 'routineLog', parentField: 'itemId' },
];

function subtractDays(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) - dayCount * MILLISECONDS_PER_DAY).toISOString();
}

/** A row deleted before the returned time has expired at `timestamp`. */
export function getTrashCutoff(timestamp: string): string {
  return subtractDays(timestamp, TRASH_RETENTION_DAYS);
}

/** An unreferenced attachment created before the returned time is abandoned at `timestamp`. */
export function getAttachmentCutoff(timestamp: string): string {
  return subtractDays(timestamp, ATTACHMENT_GRACE_DAYS);
}

/** Returns the rows that are purged together with `roots`, parents before their children. */
export async function collectDependents(
  roots: EntityBatch[],
  listChildIds: (relation: EntityRelation, parentIds: string[]) => Promise<string[]>,
): Promise<EntityBatch[]> {
  // Two devices can each move a folder into the other, so the relations may form a cycle.
  const visitedIds = new Set(roots.flatMap((batch) => batch.entityIds));
  const queue = [...roots];
  for (const { entityType, entityIds } of queue) {
    for (const relation of ENTITY_RELATIONS) {
      if (relation.parentType !== entityType || entityIds.length === 0) continue;
      const childIds = (await listChildIds(relation, entityIds)).filter(
        (id) => !visitedIds.has(id),
      );
      childIds.forEach((id) => visitedIds.add(id));
      if (childIds.length > 0) queue.push({ entityType: relation.childType, entityIds: childIds });
    }
  }
  return queue.slice(roots.length);
}
