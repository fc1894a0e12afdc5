import type { CalendarDate } from '@dayleaf/core';
import { eq, sql } from 'drizzle-orm';
import type { Entity, EntityType } from '@/shared/api/entities';
import type { Item, ItemType, RecordEntry } from '@/shared/api/generated';
import { groupBy } from '@/shared/utils/collections';
import type { Database } from './database';
import { findEntities } from './entities';
import { projects, sheets } from './schema/entities';
import { getSearchableText } from './searchIndex';
import { isAnyOf } from './tableRows';

export type SearchCategory = ItemType | 'page' | 'project' | 'boardElement' | 'record' | 'dayClose';

interface BoardLocation {
  projectId: string;
  projectTitle: string;
  sheetId: string;
  sheetTitle: string;
}

export interface SearchResult {
  entityId: string;
  category: SearchCategory;
  title: string;
  /** The searchable text other than the title. */
  text: string;
  /** Set for an item. */
  item?: Item;
  /** Set for a record. */
  record?: RecordEntry;
  /** Set for a record or a day note. */
  date?: CalendarDate;
  /** Set for a board element. */
  board?: BoardLocation;
}

async function loadBoardLocations(
  { orm }: Database,
  entities: Entity[],
): Promise<Map<string, BoardLocation>> {
  const sheetIds = entities.flatMap((entity) => ('sheetId' in entity ? entity.sheetId : []));
  if (sheetIds.length === 0) return new Map();
  const locations = await orm
    .select({
      projectId: sheets.projectId,
      projectTitle: projects.title,
      sheetId: sheets.id,
      sheetTitle: sheets.title,
    })
    .from(sheets)
    .innerJoin(projects, eq(projects.id, sheets.projectId))
    .where(isAnyOf(sheets.id, sheetIds));
  return new Map(locations.map((location) => [location.sheetId, location]));
}

/** Returns the results for `rowIds` of `search_entries`, in the same order. */
export async function loadSearchResults(
  database: Database,
  rowIds: number[],
): Promise<SearchResult[]> {
  const entries = await database.orm.values<[string, EntityType, SearchCategory]>(sql`
    select entity_id, entity_type, category from json_each(${JSON.stringify(rowIds)}) as page
    join search_entries on search_entries.rowid = page.value order by page.key`);

  const entitiesById = new Map<string, Entity>();
  for (const [entityType, group] of groupBy(entries, ([, type]) => type)) {
    const entities = await findEntities(
      database,
      entityType,
      group.map(([entityId]) => entityId),
    );
    for (const entity of entities) entitiesById.set(entity.id, entity);
  }
  const locationsBySheetId = await loadBoardLocations(database, [...entitiesById.values()]);

  return entries.flatMap(([entityId, entityType, category]) => {
    const entity = entitiesById.get(entityId);
    if (!entity) return [];
    const { title, details } = getSearchableText(entityType, entity);
    return {
      entityId,
      category,
      title,
      text: details.join('\n'),
      item: 'priority' in entity ? entity : undefined,
      record: 'values' in entity ? entity : undefined,
      date: 'date' in entity ? entity.date : undefined,
      board: 'sheetId' in entity ? locationsBySheetId.get(entity.sheetId) : undefined,
    };
  });
}
