import { countJsonBytes, findExceededDocumentLimit, MAX_DOCUMENT_BYTES } from '@dayleaf/core';
import { Extension } from '@tiptap/core';
import type { Node as EditorNode } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

type DocumentLimit = 'size' | 'depth';

interface BlockMeasurement {
  byteCount: number;
  isTooDeep: boolean;
}

const EMPTY_DOCUMENT_BYTES = countJsonBytes({ type: 'doc', content: [] });

// Nodes are immutable, so a keystroke measures only the block that it changed.
const measurementsByBlock = new WeakMap<EditorNode, BlockMeasurement>();

function measureBlock(block: EditorNode): BlockMeasurement {
  const cachedMeasurement = measurementsByBlock.get(block);
  if (cachedMeasurement) return cachedMeasurement;
  const json: unknown = block.toJSON();
  const measurement = {
    byteCount: countJsonBytes(json) + ','.length,
    isTooDeep: findExceededDocumentLimit({ type: 'doc', content: [json] }) === 'depth',
  };
  measurementsByBlock.set(block, measurement);
  return measurement;
}

export function findExceededLimit(document: EditorNode): DocumentLimit | null {
  const measurements = document.children.map(measureBlock);
  if (measurements.some(({ isTooDeep }) => isTooDeep)) return 'depth';
  const totalBytes = measurements.reduce(
    (sum, { byteCount }) => sum + byteCount,
    EMPTY_DOCUMENT_BYTES,
  );
  return totalBytes > MAX_DOCUMENT_BYTES ? 'size' : null;
}

/** Refuses an edit that the server would reject, so that whatever is on screen can be saved. */
export function createDocumentLimit(onExceeded: (limit: DocumentLimit) => void): Extension {
  const plugin = new Plugin({
    filterTransaction: ({ docChanged, doc, before }) => {
      const limit = docChanged && doc.nodeSize >= before.nodeSize ? findExceededLimit(doc) : null;
      if (limit) onExceeded(limit);
      return limit === null;
    },
  });
  return Extension.create({ name: 'documentLimit', addProseMirrorPlugins: () => [plugin] });
}
