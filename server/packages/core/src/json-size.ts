import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_DEPTH } from './limits';

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Objects and directly nested arrays count as levels; a node's `content` array does not. */
function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (remainingDepth === 0) return true;
  const isTooDeep = (child: unknown): boolean => exceedsDepth(child, remainingDepth - 1);
  return Object.values(value).some((child) =>
    Array.isArray(child) ? child.some(isTooDeep) : isTooDeep(child),
  );
}

/** Depth is checked first, because serializing or validating a very deep value overflows the stack. */
export function findExceededDocumentLimit(value: unknown): 'depth' | 'size' | null {
  if (exceedsDepth(value, MAX_DOCUMENT_DEPTH)) return 'depth';
  // A UTF-16 unit takes at most three bytes, so short values need no encoding.
  const mayExceedSize = JSON.stringify(value).length * 3 > MAX_DOCUMENT_BYTES;
  return mayExceedSize && countJsonBytes(value) > MAX_DOCUMENT_BYTES ? 'size' : null;
}
