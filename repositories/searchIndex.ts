import { getElementText, getPlainText, normalizeSearchText } from '@dayleaf/core';
import { and, eq } from 'drizzle-orm';
import type { Entity, EntityType } from '@/shared/api/entities';
import type { ItemStatus } from '@/shared/api/generated';
import type { Transaction } from './database';
import { searchEntries } from './schema/local';
import { isAnyOf, upsertRows } from './tableRows';

interface SearchableText {
  category?: string;
  status?: ItemStatus;
  title: string;
  details: string[];
}

/** An entity type becomes searchable by having an entry here. */
const TEXT_SELECTORS: { [Type in EntityType]?: (entity: Entity<Type>) => SearchableText } = {
  item: (item) => ({
    category: item.type,
    status: item.status,
    title: item.title,
    details: [
      getPlainText(item.body),
      ...item.tags.map((tag) => `#${tag}`),
      item.place?.label ?? '',
      item.letGoReason ?? '',
    ],
  }),
  page: (page) => ({ title: page.title, details: [getPlainText(page.content)] }),
  project: (project) => ({ title: project.title, details: [] }),
  boardElement: (element) => ({ title: '', details: [getElementText(element.content)] }),
  record: (record) => ({
    title: '',
    details: Object.values(record.values).filter((value) => typeof value === 'string'),
  }),
  dayClose: (dayClose) => ({ title: '', details: [dayClose.note] }),
};

/** Returns the indexed text of `entity` as the user wrote it. */
export function getSearchableText<Type extends EntityType>(
  entityType: Type,
  entity: Entity<Type>,
): SearchableText {
  return TEXT_SELECTORS[entityType]?.(entity) ?? { title: '', details: [] };
}

export async function deleteSearchEntries(
  { orm }: Transaction,
  entityType: EntityType,
  entityIds: string[],
): Promise<void> {
  if (entityIds.length === 0) return;
  await orm
    .delete(searchEntries)
    .where(
      and(eq(searchEntries.entityType, entityType), isAnyOf(searchEntries.entityId, entityIds)),
    );
}

/** Indexes the text of `entities`, and removes the entries of those that are deleted or have none. */
export async function saveSearchEntries<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  entities: Entity<Type>[],
): Promise<void> {
  const selectText = TEXT_SELECTORS[entityType];
  if (!selectText) return;

  const entries: (typeof searchEntries.$inferInsert)[] = [];
  const unsearchableIds: string[] = [];
  for (const entity of entities) {
    const { category = entityType, status, title, details } = selectText(entity);
    const text = normalizeSearchText([title, ...details].join('\n').trim());
    if (entity.deletedAt !== null || text === '') unsearchableIds.push(entity.id);
    else
      entries.push({
        entityId: entity.id,
        entityType,
        category,
        status,
        updatedAt: entity.updatedAt,
        title: normalizeSearchText(title),
        text,
      });
  }
  await upsertRows(transaction, searchEntries, entries);
  await deleteSearchEntries(transaction, entityType, unsearchableIds);
}
