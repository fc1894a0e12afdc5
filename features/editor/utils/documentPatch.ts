import type { DocumentNode } from '@dayleaf/core';
import type { Node as EditorNode } from '@tiptap/pm/model';
import type { DocumentPatch } from '@/services/platform/richEditor';

/**
 * Returns the patch that turns `previous` into `current`; without `previous` it replaces everything.
 * ProseMirror reuses unchanged nodes, so comparing references finds the edited block.
 */
export function createDocumentPatch(
  previous: EditorNode | null,
  current: EditorNode,
): DocumentPatch {
  const oldNodes = previous?.children ?? [];
  const newNodes = current.children;
  const maxSharedLength = Math.min(oldNodes.length, newNodes.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && oldNodes[prefixLength] === newNodes[prefixLength])
    prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    oldNodes.at(-1 - suffixLength) === newNodes.at(-1 - suffixLength)
  )
    suffixLength++;

  const changedNodes = newNodes.slice(prefixLength, newNodes.length - suffixLength);
  const [newChild] = changedNodes;
  const oldChild = oldNodes[prefixLength];
  const isOneChildChanged = changedNodes.length === 1 && oldNodes.length === newNodes.length;
  if (isOneChildChanged && oldChild && newChild?.sameMarkup(oldChild) && !newChild.isTextblock) {
    const childPatch = createDocumentPatch(oldChild, newChild);
    return { ...childPatch, path: [prefixLength, ...childPatch.path] };
  }
  // `toJSON` alone leaves each `attrs` without a prototype, and so unequal to its stored copy.
  return { path: [], prefixLength, suffixLength, nodes: JSON.parse(JSON.stringify(changedNodes)) };
}

export function applyDocumentPatch(node: DocumentNode, patch: DocumentPatch): DocumentNode {
  const children = node.content ?? [];
  const [childIndex, ...childPath] = patch.path;
  const content =
    childIndex === undefined
      ? [
          ...children.slice(0, patch.prefixLength),
          ...patch.nodes,
          ...children.slice(children.length - patch.suffixLength),
        ]
      : children.map((child, index) =>
          index === childIndex ? applyDocumentPatch(child, { ...patch, path: childPath }) : child,
        );
  return { ...node, content };
}
