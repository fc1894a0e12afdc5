import { deriveId } from '../ids';
import { MAX_TITLE_LENGTH } from '../limits';
import {
  createDocument,
  getPlainText,
  isDocumentEmpty,
  listAttachmentIds,
  type DocumentNode,
} from '../rich-text';
import { getElementText, truncateText } from '../text';
import type { EntityType, FieldValues } from './entity-definitions';
import type { FieldWrite, ResolvedMutation } from './types';

const ELEMENT_COPY_OFFSET = 24;

/** The text-bearing fields of items, pages, board elements and day closes. */
interface TextFields {
  title?: string;
  note?: string;
  body?: DocumentNode | null;
  content?: (DocumentNode & { rows?: string[][]; attachmentId?: string }) | null;
}

type CopyContent = Pick<ResolvedMutation, 'entityType' | 'changedFields'>;

function getTextDocument(
  entityType: EntityType,
  { body, content, note }: TextFields,
): DocumentNode | null {
  switch (entityType) {
    case 'item':
      return body ?? null;
    case 'page':
      return content ?? null;
    case 'dayClose':
      return createDocument(note ?? '');
    case 'boardElement':
      return content?.attachmentId
        ? {
            type: 'doc',
            content: [{ type: 'drawing', attrs: { attachmentId: content.attachmentId } }],
          }
        : createDocument(getElementText(content ?? {}));
    default:
      return null;
  }
}

/** A page is copied as a page. Other text becomes a memo, which is visible without any container. */
function createStandaloneCopy(
  entityType: EntityType,
  fields: TextFields,
  label: string,
): CopyContent {
  const document = getTextDocument(entityType, fields);
  const suffix = ` (${label})`;
  const baseTitle = fields.title || getPlainText(document).trim().split('\n')[0] || 'Untitled';
  const title = truncateText(baseTitle, MAX_TITLE_LENGTH - suffix.length) + suffix;
  const photos = listAttachmentIds(document, ['photo']);
  return entityType === 'page'
    ? { entityType, changedFields: { title, content: document, photos } }
    : { entityType: 'item', changedFields: { type: 'memo', title, body: document, photos } };
}

function createElementCopy({
  sheetId,
  kind,
  itemId,
  x,
  y,
  w,
  h,
  content,
  parentId,
  order,
}: FieldValues): CopyContent {
  const position = { x: Number(x) + ELEMENT_COPY_OFFSET, y: Number(y) + ELEMENT_COPY_OFFSET };
  return {
    entityType: 'boardElement',
    changedFields: { sheetId, kind, itemId, ...position, w, h, content, parentId, order },
  };
}

/**
 * Returns the mutation that keeps the text of `losingFields`, or undefined when it is empty.
 * Successive edits of one device that lose to the same `conflictingWrite` update a single copy.
 */
export function createConflictCopy(
  mutation: ResolvedMutation,
  conflictingWrite: FieldWrite,
  losingDeviceId: string,
  losingFields: FieldValues,
): ResolvedMutation | undefined {
  const { entityType, entityId } = mutation;
  if (isDocumentEmpty(getTextDocument(entityType, losingFields))) return undefined;
  return {
    ...mutation,
    ...(entityType === 'boardElement'
      ? createElementCopy(losingFields)
      : createStandaloneCopy(entityType, losingFields, 'conflict copy')),
    entityId: deriveId(entityId, `conflict:${losingDeviceId}:${conflictingWrite.revision}`),
    baseRevision: 0,
  };
}

/** Returns the mutation that keeps the text in `fields` of a purged entity, or undefined when there is none. */
export function createRecoveredCopy(
  mutation: ResolvedMutation,
  fields: TextFields,
): ResolvedMutation | undefined {
  const { entityType, entityId } = mutation;
  const hasTitle = (entityType === 'item' || entityType === 'page') && Boolean(fields.title);
  if (!hasTitle && isDocumentEmpty(getTextDocument(entityType, fields))) return undefined;
  const content = createStandaloneCopy(entityType, fields, 'recovered');
  return {
    ...mutation,
    ...content,
    // The id depends on the text, so two devices that recover the same text make one copy.
    entityId: deriveId(entityId, JSON.stringify(content.changedFields)),
    operation: 'upsert',
    baseRevision: 0,
  };
}
