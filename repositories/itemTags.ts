import type { Database } from './database';

/** Returns the tags of items outside Trash in lower case, the most used first. */
export async function listTagsByUsage(database: Database): Promise<string[]> {
  const rows = await database.runStatement(
    `select tag.value from items, json_each(items.tags) as tag
     where items.deleted_at is null and items.tags <> '[]'
     group by tag.value order by count(*) desc, tag.value`,
    [],
  );
  // SQLite's lower() folds only ASCII.
  return [...new Set(rows.map(([tag]) => String(tag).toLowerCase()))];
}
