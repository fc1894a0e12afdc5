import { normalizeTableRows, type Size } from '@dayleaf/core/board';
import type { Database } from '@/repositories/database';
import type { BoardElement, ElementContent } from '@/shared/api/generated';
import { getEntity, updateEntities, updateEntity } from './entities';

/** New values for one element. `content` holds only the keys that change. */
export type ElementChange = Pick<BoardElement, 'id'> &
  Partial<
    Pick<BoardElement, 'x' | 'y' | 'w' | 'h' | 'parentId' | 'order' | 'collapsed' | 'content'>
  >;

export interface TableCell {
  rowIndex: number;
  columnIndex: number;
}

interface TextChange {
  elementId: string;
  /** Absent for the text or title of the element itself. */
  cell?: TableCell;
  text: string;
  /** The text and the element's `revision` when editing began. */
  baseText: string;
  baseRevision?: number;
}

interface DrawingChange {
  elementId: string;
  attachmentId: string;
  size: Size;
  /** The element's `revision` when the drawing editor opened. */
  baseRevision?: number;
}

export function getContentText(content: ElementContent, cell?: TableCell): string {
  return (cell ? content.rows?.[cell.rowIndex]?.[cell.columnIndex] : content.text) ?? '';
}

/** Extends a table to reach `cell`, whose row or column another device may have removed. */
export function setContentText(
  content: ElementContent,
  text: string,
  cell?: TableCell,
): ElementContent {
  if (!cell) return { ...content, text };
  const rows = normalizeTableRows(content.rows);
  const cells = rows[cell.rowIndex] ?? [];
  cells[cell.columnIndex] = text;
  if (cell.rowIndex >= rows.length) rows.push(cells);
  return { ...content, rows: normalizeTableRows(rows) };
}

/** Several of `changes` may name one element, and then apply in order. */
export function updateElements(database: Database, changes: ElementChange[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const fieldsById = new Map<string, Omit<ElementChange, 'id'>>();
    for (const { id, content, ...otherFields } of changes) {
      const fields = { ...fieldsById.get(id), ...otherFields };
      if (content) {
        const baseContent =
          fields.content ?? (await getEntity(transaction, 'boardElement', id)).content;
        fields.content = { ...baseContent, ...content };
      }
      fieldsById.set(id, fields);
    }
    const updates = Array.from(fieldsById, ([entityId, fields]) => ({ entityId, fields }));
    await updateEntities(transaction, 'boardElement', updates);
  });
}

/**
 * Writes `text` into the stored content, so another device's colour or other cells are kept. If
 * that device changed the same text, the server keeps both; if it deleted the element, this restores it.
 */
export function saveElementText(
  database: Database,
  { elementId, cell, text, baseText, baseRevision }: TextChange,
): Promise<BoardElement> {
  return database.runTransaction(async (transaction) => {
    const { content } = await getEntity(transaction, 'boardElement', elementId);
    const hasConflict = getContentText(content, cell) !== baseText;
    return updateEntity(
      transaction,
      'boardElement',
      elementId,
      { content: setContentText(content, text, cell), deletedAt: null },
      hasConflict ? { baseRevision } : {},
    );
  });
}

/** Like `saveElementText`, keeps the drawing although another device has redrawn or deleted the element. */
export function saveElementDrawing(
  database: Database,
  { elementId, attachmentId, size, baseRevision }: DrawingChange,
): Promise<BoardElement> {
  const fields = { ...size, content: { attachmentId }, deletedAt: null };
  return updateEntity(database, 'boardElement', elementId, fields, { baseRevision });
}
