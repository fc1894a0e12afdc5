import { createId, findExceededDocumentLimit, listAttachmentIds } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntity, findPurgedIds } from '@/repositories/entities';
import type { Page } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { createEntity, updateEntity, type EntityFields } from './entities';

export type PageDraft = Pick<Page, 'title' | 'themeId' | 'content'>;

interface PageSave {
  pageId: string;
  draft: PageDraft;
  /** The part of `draft` that the user edited. Writing only this keeps another device's edits of the rest. */
  changes: Partial<PageDraft>;
  /** The page's `revision` when the editor loaded its content. */
  baseRevision: number;
}

export function isDraftBlank({ title, content }: PageDraft): boolean {
  return title.trim() === '' && content === null;
}

function toPageFields(changes: Partial<PageDraft>): EntityFields<'page'> {
  if (changes.content === undefined) return changes;
  if (findExceededDocumentLimit(changes.content))
    throw new UserFacingError('This page is over 1 MB. Move some of its text to a new page.');
  return { ...changes, photos: listAttachmentIds(changes.content, ['photo']) };
}

/**
 * Updates the page, or creates it once `draft` is not blank. Returns the page's id, which is a new
 * one if the page was deleted forever while it was being edited.
 */
export function savePage(
  database: Database,
  { pageId, draft, changes, baseRevision }: PageSave,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    if (await findEntity(transaction, 'page', pageId)) {
      await updateEntity(transaction, 'page', pageId, toPageFields(changes), { baseRevision });
      return pageId;
    }
    if (isDraftBlank(draft)) return pageId;
    const purgedIds = await findPurgedIds(transaction, 'page', [pageId]);
    const id = purgedIds.has(pageId) ? createId() : pageId;
    await createEntity(transaction, 'page', { id, ...toPageFields(draft) });
    return id;
  });
}
