// Parenthesized subqueries for the ids that Trash hides, directly or through an ancestor. Use
// them as in sql`${projects.id} not in ${TRASHED_PROJECT_IDS}`. SQLite runs each once per statement.
import { sql } from 'drizzle-orm';

// `union` drops rows that were already visited, which ends the recursion on a cycle of folders.
export const TRASHED_FOLDER_IDS = sql`(
  with recursive trashed_folders (id) as (
    select id from folders where deleted_at is not null
    union
    select folders.id from folders join trashed_folders on folders.parent_id = trashed_folders.id)
  select id from trashed_folders)`;

export const TRASHED_PROJECT_IDS = sql`(
  select id from projects where deleted_at is not null or folder_id in ${TRASHED_FOLDER_IDS})`;
