import { and, eq, isNull } from 'drizzle-orm';
import type { Sheet } from '@/shared/api/generated';
import type { Database } from './database';
import { sheets } from './schema/entities';

/** Returns a project's sheets in tab order, archived ones included. */
export function listProjectSheets({ orm }: Database, projectId: string): Promise<Sheet[]> {
  return orm
    .select()
    .from(sheets)
    .where(and(eq(sheets.projectId, projectId), isNull(sheets.deletedAt)))
    .orderBy(sheets.order, sheets.id);
}
