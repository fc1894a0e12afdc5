import type { DocumentNode } from '@dayleaf/core';

const LEAF_BLOCK_TYPES = new Set(['paragraph', 'heading', 'codeBlock', 'photo', 'drawing']);

export type ListMarker = { text: string } | { isChecked: boolean };

/** A text or media block, with what its enclosing lists add to it. */
export interface PreviewRow {
  block: DocumentNode;
  listDepth: number;
  marker: ListMarker | null;
}

function getListMarker(list: DocumentNode, entry: DocumentNode, index: number): ListMarker | null {
  switch (list.type) {
    case 'bulletList':
      return { text: '•' };
    case 'orderedList':
      return { text: `${Number(list.attrs?.start ?? 1) + index}.` };
    case 'taskList':
      return { isChecked: entry.attrs?.checked === true };
    default:
      return null;
  }
}

/** Flattens the start of `document` into at most `maxRowCount` rows. */
export function listPreviewRows(document: DocumentNode, maxRowCount: number): PreviewRow[] {
  const rows: PreviewRow[] = [];

  function visitNode(node: DocumentNode, listDepth: number, marker: ListMarker | null): void {
    if (rows.length >= maxRowCount) return;
    if (LEAF_BLOCK_TYPES.has(node.type)) {
      rows.push({ block: node, listDepth, marker });
      return;
    }
    node.content?.forEach((child, index) => {
      const entryMarker = getListMarker(node, child, index);
      if (entryMarker) visitNode(child, listDepth + 1, entryMarker);
      else visitNode(child, listDepth, index === 0 ? marker : null);
    });
  }

  visitNode(document, 0, null);
  return rows;
}
