import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { attachments } from './schema/local';
import { isAnyOf, upsertRows } from './tableRows';

export type LocalAttachment = typeof attachments.$inferSelect;

export async function findAttachment(
  { orm }: Database,
  attachmentId: string,
): Promise<LocalAttachment | null> {
  const [attachment] = await orm.select().from(attachments).where(eq(attachments.id, attachmentId));
  return attachment ?? null;
}

export function listAttachments(
  { orm }: Database,
  uploadState: LocalAttachment['uploadState'],
): Promise<LocalAttachment[]> {
  return orm
    .select()
    .from(attachments)
    .where(eq(attachments.uploadState, uploadState))
    .orderBy(attachments.createdAt);
}

export function saveAttachments(database: Database, rows: LocalAttachment[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertRows(transaction, attachments, rows);
    transaction.changedTopics.add('attachment');
  });
}

/** Puts every attachment that is in `uploadState` back in the upload queue. */
export function requeueAttachments(
  database: Database,
  uploadState: 'uploaded' | 'rejected',
): Promise<void> {
  return database.runTransaction(async ({ orm, changedTopics }) => {
    await orm
      .update(attachments)
      .set({ uploadState: 'pending' })
      .where(eq(attachments.uploadState, uploadState));
    changedTopics.add('attachment');
  });
}

export function deleteAttachmentRows(database: Database, attachmentIds: string[]): Promise<void> {
  return database.runTransaction(async ({ orm, changedTopics }) => {
    await orm.delete(attachments).where(isAnyOf(attachments.id, attachmentIds));
    changedTopics.add('attachment');
  });
}
