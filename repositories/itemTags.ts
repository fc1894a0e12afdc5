import type { Database } from './database';

/** Returns the tags of items outside Trash in lower case, the most used first. */
export async function listTagsByUsage(database: Database): Promise<string[]> {
  // The subquery reads only the `items_tags` index, and leaves each distinct list to be parsed once.
  const rows = await database.runStatement(
    `select tag.value
     from (
       select tags, count(*) as item_count from items
       where deleted_at is null and tags <> '[]' group by tags
     ) as tag_lists, json_each(tag_lists.tags) as tag
     group by tag.value order by sum(item_count) desc, tag.value`,
    [],
  );
  // SQLite's lower() folds only ASCII.
  return [...new Set(rows.map(([tag]) => String(tag).toLowerCase()))];
}
