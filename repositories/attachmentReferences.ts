import { and, eq, sql } from 'drizzle-orm';
import type { LocalAttachment } from './attachments';
import type { Database } from './database';
import { attachments } from './schema/local';
import { isAnyOf } from './tableRows';

// `instr` spares SQLite from parsing the many documents that have no attachment. Drafts and
// unsent mutations have no fixed shape, so any string in them counts as a reference.
const REFERENCED_IDS = sql`(select atom from (
  select atom from items, json_tree(body) where instr(body, 'attachmentId') and key = 'attachmentId'
  union all
  select atom from items, json_each(photos) where photos <> '[]'
  union all
  select atom from pages, json_tree(content) where instr(content, 'attachmentId') and key = 'attachmentId'
  union all
  select atom from pages, json_each(photos)
  union all
  select content ->> 'attachmentId' from board_elements where instr(content, 'attachmentId')
  union all
  select atom from companion_requests, json_each(companion_requests.attachments)
  union all
  select atom from preferences, json_tree(preferences.value)
  union all
  select atom from outbox, json_tree(changed_fields)
) where typeof(atom) = 'text')`;

/** Returns the local attachments that no row (in Trash or not), draft or unsent mutation references. */
export function listUnreferencedAttachments({ orm }: Database): Promise<LocalAttachment[]> {
  return orm
    .select()
    .from(attachments)
    .where(sql`${attachments.id} not in ${REFERENCED_IDS}`);
}

/** Queues another upload of those of `attachmentIds` that this device has and took for uploaded. */
export async function requeueMissingAttachments(
  database: Database,
  attachmentIds: string[],
): Promise<void> {
  if (attachmentIds.length === 0) return;
  await database.runTransaction(async ({ orm, changedTopics }) => {
    await orm
      .update(attachments)
      .set({ uploadState: 'pending' })
      .where(and(isAnyOf(attachments.id, attachmentIds), eq(attachments.uploadState, 'uploaded')));
    changedTopics.add('attachment');
  });
}
