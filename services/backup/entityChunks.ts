import type { Database } from '@/repositories/database';
import { findEntities, listEntityIds } from '@/repositories/entities';
import type { Entity, EntityType } from '@/shared/api/entities';
import { splitIntoChunks } from '@/shared/utils/collections';
import type { ReportProgress } from '@/shared/utils/progress';

/** Small, because one row can hold a megabyte of text. */
const CHUNK_SIZE = 100;

/** Yields every entity of `entityType`, those in Trash included. */
export async function* readEntityChunks<Type extends EntityType>(
  database: Database,
  entityType: Type,
  reportProgress?: ReportProgress,
): AsyncGenerator<Entity<Type>[]> {
  const chunks = splitIntoChunks(await listEntityIds(database, entityType), CHUNK_SIZE);
  for (const [index, entityIds] of chunks.entries()) {
    await reportProgress?.(index / chunks.length);
    yield await findEntities(database, entityType, entityIds);
  }
}
