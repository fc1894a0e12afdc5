import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Retrospective } from '@/shared/api/generated';
import type { Database } from './database';
import type { PageRequest } from './items';
import { retrospectives } from './schema/entities';

/** Returns a page of retrospectives, the most recently written first. */
export function listRetrospectives(
  { orm }: Database,
  { offset, limit }: PageRequest,
): Promise<Retrospective[]> {
  return orm
    .select()
    .from(retrospectives)
    .where(isNull(retrospectives.deletedAt))
    .orderBy(desc(retrospectives.createdAt), retrospectives.id)
    .limit(limit)
    .offset(offset);
}

export async function listPendingRetrospectiveIds({ orm }: Database): Promise<string[]> {
  const rows = await orm
    .select({ id: retrospectives.id })
    .from(retrospectives)
    .where(and(eq(retrospectives.status, 'pending'), isNull(retrospectives.deletedAt)));
  return rows.map((row) => row.id);
}
