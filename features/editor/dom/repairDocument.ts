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

/** Drops the marks that `schema` lacks, and replaces the nodes that it lacks with their content. */
function removeUnknownTypes(schema: Schema, node: DocumentNode, isInline: boolean): DocumentNode[] {
  const nodeType = schema.nodes[node.type];
  const hasInlineContent = nodeType?.inlineContent ?? isInline;
  const content = node.content?.flatMap((child) =>
    removeUnknownTypes(schema, child, hasInlineContent),
  );
  const marks = node.marks?.filter((mark) => mark.type in schema.marks);
  if (node.text !== undefined)
    return node.text === '' ? [] : [{ type: 'text', text: node.text, marks }];
  if (nodeType) return [{ ...node, marks, content }];
  const needsParagraph = !isInline && content?.some((child) => child.type === 'text');
  return needsParagraph ? [{ type: 'paragraph', content }] : (content ?? []);
}

function convertToPlainBlocks(block: DocumentNode): DocumentNode[] {
  const mediaBlocks = findNodes(block, ['photo', 'drawing']).map(({ type, attrs }) => ({
    type,
    attrs,
  }));
  return [...(createDocument(getPlainText(block)).content ?? []), ...mediaBlocks];
}

/**
 * Returns a document that fits `schema` and ends in a paragraph, with all text, photos and drawings.
 * Tiptap opens a document with one unknown node or mark as empty, and the next keystroke would then
 * overwrite all of it.
 */
export function repairDocument(schema: Schema, document: DocumentNode | null): DocumentNode {
  const blocks = (document?.content ?? [])
    .flatMap((block) => removeUnknownTypes(schema, block, false))
    .flatMap((block) => (isValidBlock(schema, block) ? [block] : convertToPlainBlocks(block)));
  const endsInParagraph = blocks.at(-1)?.type === 'paragraph';
  return { type: 'doc', content: endsInParagraph ? blocks : [...blocks, createParagraph('')] };
}
