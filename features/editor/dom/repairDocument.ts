import {
  createDocument,
  createParagraph,
  findNodes,
  getPlainText,
  type DocumentNode,
} from '@dayleaf/core';
import type { Schema } from '@tiptap/pm/model';

function isValidBlock(schema: Schema, block: DocumentNode): boolean {
  try {
    schema.nodeFromJSON({ type: 'doc', content: [block] }).check();
    return true;
  } catch {
    return false;
  }
}

function simplifyBlock(block: DocumentNode): DocumentNode[] {
  const mediaBlocks = findNodes(block, ['photo', 'drawing']).map(({ type, attrs }) => ({
    type,
    attrs,
  }));
  return [...(createDocument(getPlainText(block)).content ?? []), ...mediaBlocks];
}

/**
 * Returns a document that fits `schema` and ends in a paragraph. Tiptap opens a document with one
 * unknown node as empty, and the next keystroke would then overwrite all of it.
 */
export function repairDocument(schema: Schema, document: DocumentNode | null): DocumentNode {
  const blocks = (document?.content ?? []).flatMap((block) =>
    isValidBlock(schema, block) ? [block] : simplifyBlock(block),
  );
  const endsInParagraph = blocks.at(-1)?.type === 'paragraph';
  return { type: 'doc', content: endsInParagraph ? blocks : [...blocks, createParagraph('')] };
}
