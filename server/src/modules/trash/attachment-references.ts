import type { EntityType } from '@dayleaf/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { ENTITY_TABLES } from '../../db/tables/entities';
import { selectIds } from './repository';

const ATTACHMENT_ID_PATTERN = /(?<="attachmentId":")[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?=")/g;

function selectDocumentReferences(column: SQL): SQL {
  return sql`coalesce(jsonb_path_query_array(${column}, '$.**.attachmentId'), '[]')`;
}

/** The types that can reference attachments, each with an expression for the ids as a JSON array. */
const REFERENCE_ARRAYS: [EntityType, SQL][] = [
  ['item', sql`photos || ${selectDocumentReferences(sql`body`)}`],
  ['page', sql`photos || ${selectDocumentReferences(sql`content`)}`],
  ['boardElement', selectDocumentReferences(sql`content`)],
  ['companionRequest', sql`attachments`],
];

function selectReferences(ownerId: string, entityType: EntityType, referenceArray: SQL): SQL {
  return sql`
    select lower(jsonb_array_elements_text(${referenceArray})) as id
    from ${ENTITY_TABLES[entityType]} where owner_id = ${ownerId}`;
}

/** Returns the attachments that `entities` reference. Read them before the entities are purged. */
export async function listReferencedAttachmentIds(
  executor: Executor,
  ownerId: string,
  entities: { entityType: EntityType; entityId: string }[],
): Promise<string[]> {
  if (entities.length === 0) return [];
  const queries = REFERENCE_ARRAYS.map(([entityType, referenceArray]) => {
    const entityIds = entities
      .filter((entity) => entity.entityType === entityType)
      .map((entity) => entity.entityId);
    return sql`${selectReferences(ownerId, entityType, referenceArray)} and id = any(${sql.param(entityIds)}::uuid[])`;
  });
  return selectIds(executor, sql.join(queries, sql` union `));
}

export function listAttachmentIdsCreatedBefore(
  executor: Executor,
  ownerId: string,
  cutoff: string,
): Promise<string[]> {
  return selectIds(
    executor,
    sql`select id from attachments where owner_id = ${ownerId} and created_at < ${cutoff}`,
  );
}

/** Deletes those of `candidateIds` that no row references. A row in Trash is still a reference. */
export async function deleteUnreferencedAttachments(
  executor: Executor,
  ownerId: string,
  candidateIds: string[],
): Promise<void> {
  if (candidateIds.length === 0) return;
  const queries = REFERENCE_ARRAYS.map((source) => selectReferences(ownerId, ...source));
  // Ids are compared as text, because a document's attributes need not hold a valid UUID.
  await executor.execute(sql`
    delete from attachments where owner_id = ${ownerId} and id::text in (
      select unnest(${sql.param(candidateIds)}::text[]) except ${sql.join(queries, sql` except `)})`);
}

/**
 * Returns the attachments that `sources` reference and the server lacks. They may have been
 * purged while the device was offline, and the device uploads again those that it still has.
 */
export async function findMissingAttachmentIds(
  executor: Executor,
  ownerId: string,
  sources: object[],
): Promise<string[]> {
  const attachmentIds = JSON.stringify(sources).match(ATTACHMENT_ID_PATTERN);
  if (!attachmentIds) return [];
  const ids = sql`${sql.param(attachmentIds)}::uuid[]`;
  return selectIds(
    executor,
    sql`
      select unnest(${ids}) as id
      except select id from attachments where owner_id = ${ownerId} and id = any(${ids})`,
  );
}
