/**
 * A node of a Tiptap document. Besides Tiptap's standard nodes there are `photo` and `drawing`
 * blocks, whose `attrs` hold `attachmentId`, `aspectRatio` and `widthRatio`.
 */
export interface DocumentNode {
  type: string;
  text?: string;
  attrs?: Record<string, unknown>;
  marks?: { type: string; attrs?: Record<string, unknown> }[];
  content?: DocumentNode[];
}

const TEXT_BLOCK_TYPES = new Set(['paragraph', 'heading', 'codeBlock']);

/** Returns the text of `node` with one line per block. */
export function getPlainText(node: DocumentNode | null): string {
  if (node === null) return '';
  if (node.type === 'hardBreak') return '\n';
  const separator = TEXT_BLOCK_TYPES.has(node.type) ? '' : '\n';
  return node.text ?? (node.content ?? []).map(getPlainText).join(separator);
}

export function createParagraph(text: string): DocumentNode {
  // Tiptap rejects empty text nodes.
  return text === ''
    ? { type: 'paragraph' }
    : { type: 'paragraph', content: [{ type: 'text', text }] };
}

/** Returns a document with one paragraph per line of `text`. */
export function createDocument(text: string): DocumentNode {
  return { type: 'doc', content: text.split(/\r?\n/).map(createParagraph) };
}

export function createChecklist(entries: { text: string; checked: boolean }[]): DocumentNode {
  return {
    type: 'taskList',
    content: entries.map(({ text, checked }) => ({
      type: 'taskItem',
      attrs: { checked },
      content: [createParagraph(text)],
    })),
  };
}

/** Returns `node` and its descendants whose type is in `types`, in document order. */
export function findNodes(node: DocumentNode | null, types: string[]): DocumentNode[] {
  if (node === null) return [];
  const descendants = (node.content ?? []).flatMap((child) => findNodes(child, types));
  return types.includes(node.type) ? [node, ...descendants] : descendants;
}

export function getChecklistProgress(document: DocumentNode | null): {
  checkedCount: number;
  totalCount: number;
} {
  const entries = findNodes(document, ['taskItem']);
  return {
    checkedCount: entries.filter((entry) => entry.attrs?.checked === true).length,
    totalCount: entries.length,
  };
}

export function listAttachmentIds(
  document: DocumentNode | null,
  types: ('photo' | 'drawing')[] = ['photo', 'drawing'],
): string[] {
  return findNodes(document, types)
    .map((node) => node.attrs?.attachmentId)
    .filter((attachmentId) => typeof attachmentId === 'string');
}

export function isDocumentEmpty(document: DocumentNode | null): boolean {
  return getPlainText(document).trim() === '' && listAttachmentIds(document).length === 0;
}
